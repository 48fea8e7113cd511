import { err, ok, type Result } from 'neverthrow';

import { getDistanceMeters } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';

import { getAlightStop, getBoardStop, reindexLegs } from './journey-leg';
import {
  findLegMatches,
  hasSimilarRideTime,
  selectNearestLeg,
} from './leg-matches';
import type { JourneyLeg } from './models';

/** One-way streets can put the return stop a few blocks away. */
const RETURN_STOP_RADIUS_METERS = 500;

/** Both ends of a short leg are within the radius of rides in either direction. */
function isReturnDirection(
  returnLeg: JourneyLeg,
  { boardStop }: JourneyLeg
): boolean {
  return (
    getDistanceMeters(returnLeg.alightStop, boardStop) <
    getDistanceMeters(returnLeg.boardStop, boardStop)
  );
}

function findReturnLeg(
  catalog: Catalog,
  leg: JourneyLeg
): JourneyLeg | undefined {
  // A circular route returns by the rest of its own loop.
  const returnGroup = catalog.getRoute(leg.routeId)?.isCircular
    ? catalog.getRouteGroup(leg.routeId)
    : catalog.getOppositeRouteGroup(leg.routeId);
  const matches = findLegMatches(catalog, {
    routes: returnGroup?.routes ?? [],
    from: getAlightStop(leg),
    to: getBoardStop(leg),
    radiusMeters: RETURN_STOP_RADIUS_METERS,
  }).filter(
    (match) =>
      hasSimilarRideTime(match.leg, leg) && isReturnDirection(match.leg, leg)
  );
  const regularMatches = matches.filter(
    (match) => match.leg.routeId === returnGroup?.primaryRoute.id
  );
  return selectNearestLeg(regularMatches) ?? selectNearestLeg(matches);
}

/** Returns the legs of the way back, or a leg that has no return route. */
export function reverseLegs(
  catalog: Catalog,
  legs: readonly JourneyLeg[]
): Result<JourneyLeg[], JourneyLeg> {
  const returnLegs: JourneyLeg[] = [];
  for (const leg of legs) {
    const returnLeg = findReturnLeg(catalog, leg);
    if (!returnLeg) return err(leg);
    returnLegs.unshift(returnLeg);
  }
  return ok(reindexLegs(returnLegs));
}
