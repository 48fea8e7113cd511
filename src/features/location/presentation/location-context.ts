import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { LocationState, LocationStore } from './location-store';

export const [LocationContext, useLocationContext] = createRequiredContext<{
  readonly locationStore: LocationStore;
}>('LocationContext');

export function useLocationStore<T>(selector: (state: LocationState) => T): T {
  return useStore(useLocationContext().locationStore, selector);
}
