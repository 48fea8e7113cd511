import { useDeferredValue, useMemo } from 'react';

import type { StopRoute } from '@/features/arrivals/domain/stop-routes';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import type { MapLine } from '../../../domain/map-scene';
import { createRouteLine } from '../../../domain/route-line';

/** More lines would hide the streets and delay the sheet. */
const MAX_LINE_COUNT = 12;

/** Returns where the running routes go from the stop, after the sheet opens. */
export function useOnwardLines(
  stopRoutes: readonly StopRoute[]
): readonly MapLine[] {
  const catalog = useCatalog();
  const deferredRoutes = useDeferredValue(stopRoutes);
  return useMemo(
    () =>
      deferredRoutes
        .filter(({ serviceState }) => serviceState !== 'notRunning')
        .slice(0, MAX_LINE_COUNT)
        .flatMap(({ visit: { routeId, stopIndex } }) => {
          const line = createRouteLine(catalog, {
            routeId,
            fromStopIndex: stopIndex,
          });
          return line ? { ...line, stops: [] } : [];
        }),
    [catalog, deferredRoutes]
  );
}
