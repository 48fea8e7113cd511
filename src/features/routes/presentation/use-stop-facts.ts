import { useMessages } from '@/core/i18n/use-messages';
import { MINUTE_MS } from '@/core/time/durations';
import { useClock } from '@/core/time/use-clock';
import { getStopsAway } from '@/features/arrivals/domain/bus-positions';
import { useArrivalsList } from '@/features/arrivals/presentation/use-arrivals';
import type { StopVisit } from '@/features/catalog/domain/models';
import { listEquivalentRouteIds } from '@/features/catalog/domain/route-visits';
import { getHeadway } from '@/features/catalog/domain/timetable';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { formatFare } from '@/features/catalog/presentation/catalog-labels';

import { routeDetailMessages } from './i18n';

/**
 * Returns a line such as "≈ 2 stops away · $5.8 · about every 8 min".
 *
 * @param visitsThroughStop - The route up to and including the stop. With none, the
 * line is empty.
 */
export function useStopFacts(visitsThroughStop: readonly StopVisit[]): string {
  const t = useMessages(routeDetailMessages);
  const catalog = useCatalog();
  const visit = visitsThroughStop.at(-1);
  const routeArrivals = useArrivalsList(visitsThroughStop, {
    scope: 'route',
    isVisible: false,
  });
  const stopsAway = useClock((nowMs) =>
    visit ? getStopsAway(routeArrivals, visit.stopIndex, nowMs) : null
  );
  const minuteMs = useClock((nowMs) =>
    visit ? nowMs - (nowMs % MINUTE_MS) : 0
  );
  if (!visit) return '';

  const routeIds = listEquivalentRouteIds(catalog, visit);
  const fare = catalog.getFare(visit);
  const headway = getHeadway(catalog, routeIds, minuteMs);
  return [
    stopsAway !== null && t.stopsAway(stopsAway),
    fare !== undefined && formatFare(fare),
    headway && t.headway(headway.minutes, headway.maxMinutes),
  ]
    .filter(Boolean)
    .join(' · ');
}
