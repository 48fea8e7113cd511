import { useMemo } from 'react';

import { useLanguage } from '@/core/i18n/use-messages';
import { MINUTE_MS } from '@/core/time/durations';
import { useClock } from '@/core/time/use-clock';
import { listEquivalentRouteIds } from '@/features/catalog/domain/route-visits';
import { getServiceStatus } from '@/features/catalog/domain/timetable';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import { getUpcomingEtas } from '../domain/countdown';
import type { Arrivals, ArrivalTarget, Eta } from '../domain/models';
import {
  describeArrivalsStatus,
  describeEta,
  describeNextStart,
  hasNoDepartures,
} from './arrival-labels';

const SERVICE_TIME_STEP_MS = 15 * MINUTE_MS;

/** Returns the arrivals to show. It re-renders only when one expires. */
export function useUpcomingEtas({ etas }: Arrivals): readonly Eta[] {
  const upcomingCount = useClock(
    (nowMs) => getUpcomingEtas(etas, nowMs).length
  );
  return etas.slice(etas.length - upcomingCount);
}

/** Returns the time in 15 min steps, for ordering routes by their timetables. */
export function useServiceTimeMs(): number {
  return useClock((nowMs) => nowMs - (nowMs % SERVICE_TIME_STEP_MS));
}

/** Returns the spoken form of `etas`. It changes about once a minute. */
export function useSpokenEtas(etas: readonly Eta[]): string {
  const language = useLanguage();
  const settings = useSettingsStore((state) => state.settings);
  return useClock((nowMs) =>
    etas
      .map((eta) => describeEta(eta, { nowMs, language, settings }))
      .join('; ')
  );
}

/** Returns the note under a row, with the next start if no bus is coming. */
export function useArrivalsNote(
  arrivals: Arrivals,
  target: ArrivalTarget
): string | null {
  const language = useLanguage();
  const catalog = useCatalog();
  const statusText = useClock((nowMs) =>
    describeArrivalsStatus(arrivals, { nowMs, language })
  );
  const emptyAtMs = useClock((nowMs) =>
    hasNoDepartures(arrivals, nowMs) ? nowMs - (nowMs % MINUTE_MS) : null
  );

  const nextStartText = useMemo(() => {
    if (emptyAtMs === null) return null;
    const routeIds = listEquivalentRouteIds(
      catalog,
      target,
      target.alightStopIndex
    );
    const service = getServiceStatus(
      catalog,
      routeIds,
      emptyAtMs,
      target.stopIndex
    );
    return service.kind === 'notRunning' && service.nextStartMs !== null
      ? describeNextStart(service.nextStartMs, { nowMs: emptyAtMs, language })
      : null;
  }, [catalog, target, emptyAtMs, language]);

  return nextStartText === null
    ? statusText
    : `${statusText}\n${nextStartText}`;
}
