import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoticeStore } from '@/core/notices/notice-store';
import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';
import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';

import type { JourneyLeg } from '../domain/models';
import {
  addRideTime,
  type RideHistory,
  rideHistorySchema,
} from '../domain/ride-history';

export interface RideHistoryState {
  readonly history: RideHistory;
  readonly load: () => Promise<void>;
  /** Call when a leg has been ridden from stop to stop with location. */
  readonly recordRideTime: (
    leg: JourneyLeg,
    rideMinutes: number
  ) => Promise<void>;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type RideHistoryStore = StoreApi<RideHistoryState>;

interface RideHistoryStoreOptions {
  readonly openStoredValue: OpenStoredValue;
  readonly noticeStore: NoticeStore;
}

export function createRideHistoryStore({
  openStoredValue,
  noticeStore,
}: RideHistoryStoreOptions): RideHistoryStore {
  const storedHistory = openStoredValue<RideHistory>({
    key: 'ride-history',
    version: 1,
    schema: rideHistorySchema,
  });

  return createStore<RideHistoryState>()((set, get) => ({
    history: [],

    load: async () => {
      set({ history: (await storedHistory.read()).unwrapOr(undefined) ?? [] });
    },

    recordRideTime: async (leg, rideMinutes) => {
      const history = addRideTime(get().history, leg, rideMinutes);
      set({ history });
      if ((await storedHistory.write(history)).isErr()) {
        noticeStore.getState().showNotice(WRITE_FAILED_NOTICE);
      }
    },

    clear: () => {
      set({ history: [] });
      return storedHistory.remove();
    },
  }));
}
