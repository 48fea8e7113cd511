import { useMemo } from 'react';

import {
  listStopRoutes,
  type StopRoute,
} from '@/features/arrivals/domain/stop-routes';
import { useServiceTimeMs } from '@/features/arrivals/presentation/use-arrival-display';
import type { StopGroup } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

/** Returns the routes that can be boarded at the stop, running ones first. */
export function useStopRoutes(
  stopGroup: StopGroup | undefined
): readonly StopRoute[] {
  const catalog = useCatalog();
  const serviceTimeMs = useServiceTimeMs();
  return useMemo(
    () => (stopGroup ? listStopRoutes(catalog, stopGroup, serviceTimeMs) : []),
    [catalog, stopGroup, serviceTimeMs]
  );
}
