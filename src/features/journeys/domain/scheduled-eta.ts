import { MINUTE_MS } from '@/core/time/durations';
import type { Arrivals, Eta } from '@/features/arrivals/domain/models';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { listEquivalentRouteIds } from '@/features/catalog/domain/route-visits';
import {
  getHeadway,
  getScheduledDepartures,
  isInService,
  type TimeWindow,
} from '@/features/catalog/domain/timetable';

import { getLegTarget } from './journey-leg';
import type { JourneyLeg } from './models';
import { estimateRideMinutes } from './ride-estimate';

interface ScheduledEtaOptions {
  readonly catalog: Catalog;
  readonly leg: JourneyLeg;
  /** A successful answer for the board stop, with no ETA from `window` on. */
  readonly arrivals: Arrivals;
  readonly window: TimeWindow;
}

/**
 * Repeats the headway from `lastDepartureMs` until it reaches `startMs`.
 * Returns undefined if no headway applies at one of the steps.
 */
function extendByHeadway(
  getHeadwayMs: (timeMs: number) => number | undefined,
  lastDepartureMs: number,
  startMs: number
): number | undefined {
  let departureMs = lastDepartureMs;
  let headwayMs = getHeadwayMs(departureMs);
  while (headwayMs && departureMs < startMs) {
    departureMs += headwayMs;
    headwayMs = getHeadwayMs(departureMs);
  }
  return headwayMs ? departureMs : undefined;
}

/** Returns the timetable's first bus within `window`, after the feed's last. */
export function findScheduledEta({
  catalog,
  leg,
  arrivals: { etas, remark, fetchedAt },
  window,
}: ScheduledEtaOptions): Eta | undefined {
  if (remark !== null || fetchedAt === null) return undefined;
  const target = getLegTarget(leg);
  const routeIds = listEquivalentRouteIds(catalog, target, leg.alightStopIndex);
  const lastEta = etas.at(-1);
  if (lastEta?.isFinalBus) return undefined;
  // No ETAs during service hours means that the timetable is not being run.
  if (!lastEta && isInService(catalog, routeIds, Date.parse(fetchedAt))) {
    return undefined;
  }

  // The timetable gives times at the terminus, `offsetMs` before the stop.
  const offsetMs =
    estimateRideMinutes(catalog, {
      routeId: leg.routeId,
      boardStopIndex: 0,
      alightStopIndex: leg.boardStopIndex,
    }) * MINUTE_MS;
  const startMs = window.startMs - offsetMs;
  const endMs = window.endMs - offsetMs;
  const getHeadwayMs = (timeMs: number): number | undefined => {
    const headway = getHeadway(catalog, routeIds, timeMs);
    return headway && (headway.maxMinutes ?? headway.minutes) * MINUTE_MS;
  };
  const departureMs =
    (lastEta &&
      extendByHeadway(
        getHeadwayMs,
        Date.parse(lastEta.arrivalAt) - offsetMs,
        startMs
      )) ??
    getScheduledDepartures(catalog, routeIds, { startMs, endMs })[0];
  if (departureMs === undefined || departureMs > endMs) return undefined;

  return {
    routeId: target.routeId,
    stopId: target.stopId,
    stopIndex: target.stopIndex,
    seq: etas.length + 1,
    arrivalAt: new Date(Math.round(departureMs + offsetMs)).toISOString(),
    isScheduled: true,
    remark: null,
    fetchedAt,
  };
}
