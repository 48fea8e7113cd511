import { err, ok, type Result } from 'neverthrow';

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

function findReturnLeg(
  catalog: Catalog,
  leg: JourneyLeg
): JourneyLeg | undefined {
  // A circular route returns by its own second half.
  const returnGroup =
    catalog.getOppositeRouteGroup(leg.routeId) ??
    catalog.getRouteGroup(leg.routeId);
  const matches = findLegMatches(catalog, {
    routes: returnGroup?.routes ?? [],
    from: getAlightStop(leg),
    to: getBoardStop(leg),
    radiusMeters: RETURN_STOP_RADIUS_METERS,
  }).filter(
    (match) =>
      hasSimilarRideTime(match.leg, leg) &&
      // A short leg is within the radius of itself, and is no way back.
      (match.leg.routeId !== leg.routeId ||
        match.leg.boardStopIndex >= leg.alightStopIndex ||
        match.leg.alightStopIndex <= leg.boardStopIndex)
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
