import type { Result } from 'neverthrow';
import { array, string } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';

const MAX_RECENT_ROUTE_COUNT = 12;

export interface RecentRoutesState {
  /** Most recent first. */
  readonly routeIds: readonly string[];
  readonly load: () => Promise<void>;
  readonly addRoute: (routeId: string) => void;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type RecentRoutesStore = StoreApi<RecentRoutesState>;

export function createRecentRoutesStore(
  openStoredValue: OpenStoredValue
): RecentRoutesStore {
  const storedRouteIds = openStoredValue({
    key: 'recent-routes',
    version: 1,
    schema: array(string().required()).required(),
  });

  return createStore<RecentRoutesState>()((set, get) => ({
    routeIds: [],

    load: async () => {
      set({ routeIds: (await storedRouteIds.read()).unwrapOr([]) ?? [] });
    },

    addRoute: (routeId) => {
      const otherIds = get().routeIds.filter((id) => id !== routeId);
      const routeIds = [routeId, ...otherIds].slice(0, MAX_RECENT_ROUTE_COUNT);
      set({ routeIds });
      // The rider did not ask to save this, so a failure needs no notice.
      void storedRouteIds.write(routeIds);
    },

    clear: () => {
      set({ routeIds: [] });
      return storedRouteIds.remove();
    },
  }));
}
