import { useMemo } from 'react';

import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import type { JourneyLeg } from '../domain/models';
import { findBrokenLegIndex } from '../domain/rematch';

/** Returns the first of `legs` that needs repair. */
export function useBrokenLeg(
  legs: readonly JourneyLeg[]
): JourneyLeg | undefined {
  const catalog = useCatalog();
  return useMemo(
    () => legs[findBrokenLegIndex(catalog, legs) ?? -1],
    [catalog, legs]
  );
}
