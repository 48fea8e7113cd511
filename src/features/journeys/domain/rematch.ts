import type { Catalog } from '@/features/catalog/domain/catalog';
import { getFeedId } from '@/features/catalog/domain/identifiers';

import {
  createJourneyLeg,
  getAlightStop,
  getBoardStop,
  getStopCount,
  isLegInCatalog,
} from './journey-leg';
import { deriveLegFields } from './journey-list';
import {
  findLegMatches,
  hasSimilarRideTime,
  selectNearestLeg,
} from './leg-matches';
import type { Journey, JourneyLeg } from './models';

const REMATCH_RADIUS_METERS = 100;

/** Tells apart the visits of a stop that a route calls at twice. */
function getIndexShift(leg: JourneyLeg, savedLeg: JourneyLeg): number {
  return (
    Math.abs(leg.boardStopIndex - savedLeg.boardStopIndex) +
    Math.abs(leg.alightStopIndex - savedLeg.alightStopIndex) +
    Math.abs(getStopCount(leg) - getStopCount(savedLeg))
  );
}

function findCurrentLeg(
  catalog: Catalog,
  savedLeg: JourneyLeg
): JourneyLeg | undefined {
  const unmovedLeg = createJourneyLeg(catalog, savedLeg);
  if (unmovedLeg.isOk() && isLegInCatalog(catalog, savedLeg)) {
    return unmovedLeg.value;
  }

  const matches = findLegMatches(catalog, {
    routes: catalog.getRoutesByNumber(savedLeg.routeNumber),
    from: getBoardStop(savedLeg),
    to: getAlightStop(savedLeg),
    radiusMeters: REMATCH_RADIUS_METERS,
  })
    .filter(({ leg }) => hasSimilarRideTime(leg, savedLeg))
    .sort(
      (first, second) =>
        getIndexShift(first.leg, savedLeg) - getIndexShift(second.leg, savedLeg)
    );
  return (
    selectNearestLeg(
      matches.filter(({ leg }) => leg.routeId === savedLeg.routeId)
    ) ?? selectNearestLeg(matches)
  );
}

function hasOperatorData(catalog: Catalog, leg: JourneyLeg): boolean {
  return catalog.fetchedAtByFeed[getFeedId(leg.operatorId)] !== undefined;
}

/**
 * Updates each leg from `catalog`: by stop id, else by a stop within 100 m, on
 * its own route before the others of its number. An unmatched leg is kept.
 */
export function rematchLegs(
  catalog: Catalog,
  legs: readonly JourneyLeg[]
): JourneyLeg[] {
  return legs.map((leg, index) => {
    const currentLeg = hasOperatorData(catalog, leg)
      ? findCurrentLeg(catalog, leg)
      : undefined;
    return currentLeg ? { ...currentLeg, index } : leg;
  });
}

/** Returns `journey` itself if nothing has changed. */
export function rematchJourney(catalog: Catalog, journey: Journey): Journey {
  const legs = rematchLegs(catalog, journey.legs);
  return JSON.stringify(legs) === JSON.stringify(journey.legs)
    ? journey
    : { ...journey, ...deriveLegFields(legs) };
}

/**
 * Returns the index of the first leg that needs repair, or null. A catalog that
 * lacks the leg's operator is no evidence that the route has gone.
 */
export function findBrokenLegIndex(
  catalog: Catalog,
  legs: readonly JourneyLeg[]
): number | null {
  const legIndex = legs.findIndex(
    (leg) => hasOperatorData(catalog, leg) && !findCurrentLeg(catalog, leg)
  );
  return legIndex >= 0 ? legIndex : null;
}
