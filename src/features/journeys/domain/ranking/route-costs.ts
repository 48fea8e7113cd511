import type { Coordinates } from '@/core/geo/coordinates';
import { getWalkingMinutes } from '@/core/geo/walking';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { Route } from '@/features/catalog/domain/models';

import { MAX_TRANSFER_METERS } from '../transfer';

/** Riders would rather stay on the bus for 2 min than walk for 1 min. */
const WALK_COST_FACTOR = 2;
/** A full service runs 18 hours on each day of the week. */
const SERVICE_MINUTES_PER_WEEK = 7 * 18 * 60;
const MAX_WAIT_MINUTES = 30;
const UNKNOWN_WAIT_MINUTES = 20;

/** The stops within walking distance of a point, and the routes that call. */
export interface Catchment {
  readonly walkMetersByStopId: ReadonlyMap<string, number>;
  readonly routes: readonly Route[];
}

export function findCatchment(
  catalog: Catalog,
  center: Coordinates
): Catchment {
  const walkMetersByStopId = new Map<string, number>();
  const routeIds = new Set<string>();
  const stopDistances = catalog.findStops(center, MAX_TRANSFER_METERS);
  for (const { stop, distanceMeters } of stopDistances) {
    walkMetersByStopId.set(stop.id, distanceMeters);
    for (const { routeId } of catalog.getVisits(stop.id)) routeIds.add(routeId);
  }
  const routes = [...routeIds].flatMap((id) => catalog.getRoute(id) ?? []);
  return { walkMetersByStopId, routes };
}

/** Returns the cost of a walk, in minutes on a bus. */
export function getWalkCost(walkMeters: number): number {
  return WALK_COST_FACTOR * getWalkingMinutes(walkMeters);
}

/**
 * Returns half of the route's mean headway over a week, in minutes. A journey
 * is saved for other days and hours, so the current time plays no part.
 */
export function getWaitCost(catalog: Catalog, routeId: string): number {
  const timetable = catalog.getTimetable(routeId);
  if (!timetable) return UNKNOWN_WAIT_MINUTES;
  let departureCount = 0;
  for (const band of timetable) {
    const bandMinutes = band.endMinute - band.startMinute;
    departureCount +=
      band.weekdays.length *
      (band.headwayMinutes ? bandMinutes / band.headwayMinutes : 1);
  }
  return Math.min(
    MAX_WAIT_MINUTES,
    SERVICE_MINUTES_PER_WEEK / departureCount / 2
  );
}
