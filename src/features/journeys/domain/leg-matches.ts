import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { Route } from '@/features/catalog/domain/models';

import { createJourneyLeg } from './journey-leg';
import type { JourneyLeg } from './models';

/** A replacement can take this much longer; beyond it, the bus loops first. */
const MAX_RIDE_FACTOR = 2;
const MAX_EXTRA_RIDE_MINUTES = 10;

export interface LegMatch {
  readonly leg: JourneyLeg;
  /** The sum of the distances from `from` and `to`; 0 for the same stop ids. */
  readonly offsetMeters: number;
}

/** A stop with this id matches however far it has moved. */
type LegEnd = Coordinates & { readonly id?: string };

interface LegMatchOptions {
  readonly routes: readonly Route[];
  readonly from: LegEnd;
  readonly to: LegEnd;
  readonly radiusMeters: number;
}

/** Returns every ride on `routes` from a stop near `from` to one near `to`. */
export function findLegMatches(
  catalog: Catalog,
  { routes, from, to, radiusMeters }: LegMatchOptions
): LegMatch[] {
  const findCalls = (route: Route, target: LegEnd) =>
    route.stopIds.flatMap((stopId, stopIndex) => {
      const stop = catalog.getStop(stopId);
      if (!stop) return [];
      const meters = stopId === target.id ? 0 : getDistanceMeters(stop, target);
      return meters <= radiusMeters ? { stopIndex, meters } : [];
    });

  const matches: LegMatch[] = [];
  for (const route of routes) {
    const alightCalls = findCalls(route, to);
    for (const boardCall of findCalls(route, from)) {
      for (const alightCall of alightCalls) {
        const leg = createJourneyLeg(catalog, {
          routeId: route.id,
          boardStopIndex: boardCall.stopIndex,
          alightStopIndex: alightCall.stopIndex,
        });
        if (leg.isErr()) continue;
        const offsetMeters = boardCall.meters + alightCall.meters;
        matches.push({ leg: leg.value, offsetMeters });
      }
    }
  }
  return matches;
}

/** Returns whether `leg` takes a similar time to the leg that it replaces. */
export function hasSimilarRideTime(
  leg: JourneyLeg,
  replacedLeg: JourneyLeg
): boolean {
  return (
    leg.rideMinutesEstimate <=
    replacedLeg.rideMinutesEstimate * MAX_RIDE_FACTOR + MAX_EXTRA_RIDE_MINUTES
  );
}

/** Returns the leg whose stops are nearest; of equals, the first. */
export function selectNearestLeg(
  matches: readonly LegMatch[]
): JourneyLeg | undefined {
  const offsetMeters = Math.min(...matches.map((match) => match.offsetMeters));
  return matches.find((match) => match.offsetMeters === offsetMeters)?.leg;
}
