import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type {
  RecentRoutesState,
  RecentRoutesStore,
} from './recent-routes-store';

const [RoutesContext, useRoutesContext] = createRequiredContext<{
  readonly recentRoutesStore: RecentRoutesStore;
}>('RoutesContext');

export { RoutesContext };

export function useRecentRoutesStore<T>(
  selector: (state: RecentRoutesState) => T
): T {
  return useStore(useRoutesContext().recentRoutesStore, selector);
}
