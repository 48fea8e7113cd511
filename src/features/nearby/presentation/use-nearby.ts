import { useMemo } from 'react';

import { useServiceTimeMs } from '@/features/arrivals/presentation/use-arrival-display';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { selectNearbyCenter } from '@/features/location/presentation/location-store';

import { findNearby, type NearbyResult } from '../domain/find-nearby';

/** Returns null while there is neither a position nor a picked point. */
export function useNearby(): NearbyResult | null {
  const catalog = useCatalog();
  const center = useLocationStore(selectNearbyCenter);
  const serviceTimeMs = useServiceTimeMs();
  return useMemo(
    () => center && findNearby(catalog, center, serviceTimeMs),
    [catalog, center, serviceTimeMs]
  );
}
