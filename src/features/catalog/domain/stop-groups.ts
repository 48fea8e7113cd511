import type { Catalog, StopDistance } from './catalog';
import { getFeedId } from './identifiers';
import { memoizeByKey } from './memoize';
import { FEED_IDS, type Stop, type StopGroup } from './models';

const GROUP_RADIUS_METERS = 40;
const MAX_HEADING_DIFFERENCE_DEGREES = 60;

export interface StopGroupDistance {
  readonly stopGroup: StopGroup;
  /** The distance to the group's nearest stop. */
  readonly distanceMeters: number;
}

interface StopGroupSource extends Pick<Catalog, 'findStops'> {
  /** Returns the direction of travel in degrees, or null if it is unknown. */
  readonly getHeading: (stopId: string) => number | null;
}

/**
 * A total order that a refresh does not change. A group takes the name of its
 * first stop, so the bus feeds, whose names are clearest, come first.
 */
function isOrderedBefore(first: Stop, second: Stop): boolean {
  if (first.operatorId === second.operatorId) return first.id < second.id;
  return (
    FEED_IDS.indexOf(getFeedId(first.operatorId)) <
    FEED_IDS.indexOf(getFeedId(second.operatorId))
  );
}

function isSameDirection(first: number | null, second: number | null): boolean {
  if (first === null || second === null) return false;
  const difference = Math.abs(first - second);
  return (
    Math.min(difference, 360 - difference) <= MAX_HEADING_DIFFERENCE_DEGREES
  );
}

/**
 * Creates the lookup of a stop's physical stop. A stop joins the nearest
 * preceding leader on its kerb, and otherwise leads a group. The rule reads
 * only a stop's surroundings, so the groups do not depend on the query, and
 * they cannot chain along a street.
 */
export function createStopGrouper({
  findStops,
  getHeading,
}: StopGroupSource): (stop: Stop) => StopGroup {
  const findKerbNeighbors = memoizeByKey((stop: Stop) => {
    const heading = getHeading(stop.id);
    return findStops(stop, GROUP_RADIUS_METERS)
      .map((neighbor) => neighbor.stop)
      .filter(
        (neighbor) =>
          neighbor !== stop && isSameDirection(heading, getHeading(neighbor.id))
      );
  });

  const findLeader: (stop: Stop) => Stop = memoizeByKey(
    (stop) =>
      findKerbNeighbors(stop).find(
        (neighbor) =>
          isOrderedBefore(neighbor, stop) && findLeader(neighbor) === neighbor
      ) ?? stop
  );

  const getLedGroup = memoizeByKey((leader: Stop): StopGroup => {
    const members = findKerbNeighbors(leader).filter(
      (neighbor) => findLeader(neighbor) === leader
    );
    const { id, name, lat, lng } = leader;
    return { id, name, lat, lng, stops: [leader, ...members] };
  });

  return (stop) => getLedGroup(findLeader(stop));
}

/**
 * Returns the physical stops of `stopDistances`, which must be nearest first.
 * A group is always whole, even if some of its stops are not in the list.
 */
export function groupStopDistances(
  catalog: Pick<Catalog, 'getStopGroup'>,
  stopDistances: readonly StopDistance[]
): StopGroupDistance[] {
  const groupsById = new Map<string, StopGroupDistance>();
  for (const { stop, distanceMeters } of stopDistances) {
    const stopGroup = catalog.getStopGroup(stop.id);
    if (stopGroup && !groupsById.has(stopGroup.id)) {
      groupsById.set(stopGroup.id, { stopGroup, distanceMeters });
    }
  }
  return [...groupsById.values()];
}
