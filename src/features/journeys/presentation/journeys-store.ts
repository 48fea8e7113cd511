import { err, ok, type Result } from 'neverthrow';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoticeStore } from '@/core/notices/notice-store';
import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';
import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';
import type { ClockStore } from '@/core/time/clock-store';
import type { CatalogStore } from '@/features/catalog/presentation/catalog-store';

import {
  type JourneyError,
  type JourneyInput,
  journeyListSchema,
  moveJourney,
  removeJourney,
  upsertJourney,
} from '../domain/journey-list';
import type { Journey } from '../domain/models';
import { rematchJourney } from '../domain/rematch';

export type SaveError = JourneyError | 'writeFailed';

/** A change appears in `journeys` only after it has been stored. */
export interface JourneysState {
  /** In the rider's order, and matched to the current catalog. */
  readonly journeys: readonly Journey[];
  /** Call after the catalog store has loaded. */
  readonly load: () => Promise<void>;
  /** Rematches when the catalog changes. Returns the stop function. */
  readonly start: () => () => void;
  /**
   * Resolves to the name as saved. Saving an id again replaces that journey.
   * The caller reports an error.
   */
  readonly saveJourney: (
    input: JourneyInput
  ) => Promise<Result<string, SaveError>>;
  /** Shows a notice if the write fails. */
  readonly deleteJourney: (
    journeyId: string
  ) => Promise<Result<void, StorageError>>;
  /** Shows a notice if the write fails. */
  readonly moveJourney: (
    journeyId: string,
    offset: -1 | 1
  ) => Promise<Result<void, StorageError>>;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type JourneysStore = StoreApi<JourneysState>;

interface JourneysStoreOptions {
  readonly openStoredValue: OpenStoredValue;
  readonly catalogStore: CatalogStore;
  readonly clockStore: ClockStore;
  readonly noticeStore: NoticeStore;
}

export function createJourneysStore({
  openStoredValue,
  catalogStore,
  clockStore,
  noticeStore,
}: JourneysStoreOptions): JourneysStore {
  // One value holds the whole list, so every change is a single write.
  const storedJourneys = openStoredValue<Journey[]>({
    key: 'journeys',
    version: 1,
    schema: journeyListSchema,
  });
  // Each change starts from the result of the one before it.
  const runInOrder = pLimit(1);

  return createStore<JourneysState>()((set, get) => {
    /** Rematches `journeys` to the current catalog, and shows them. */
    function publishJourneys(journeys: readonly Journey[]): Journey[] {
      const { catalog, setSavedRouteIds } = catalogStore.getState();
      const matchedJourneys = journeys.map((journey) =>
        rematchJourney(catalog, journey)
      );
      const routeIds = matchedJourneys.flatMap(({ legs }) =>
        legs.map(({ routeId }) => routeId)
      );
      setSavedRouteIds([...new Set(routeIds)]);
      set({ journeys: matchedJourneys });
      return matchedJourneys;
    }

    async function publishAndStoreRematches(
      journeys: readonly Journey[]
    ): Promise<void> {
      const matchedJourneys = publishJourneys(journeys);
      if (
        matchedJourneys.some((journey, index) => journey !== journeys[index])
      ) {
        // A failed write loses nothing: the next launch rematches again.
        await storedJourneys.write(matchedJourneys);
      }
    }

    async function writeJourneys(
      journeys: Journey[]
    ): Promise<Result<void, StorageError>> {
      const result = await storedJourneys.write(journeys);
      return result.andTee(() => publishJourneys(journeys));
    }

    async function changeJourneys(
      applyChange: (journeys: readonly Journey[]) => Journey[]
    ): Promise<Result<void, StorageError>> {
      const result = await runInOrder(() =>
        writeJourneys(applyChange(get().journeys))
      );
      return result.orTee(() =>
        noticeStore.getState().showNotice(WRITE_FAILED_NOTICE)
      );
    }

    return {
      journeys: [],

      load: () =>
        runInOrder(async () => {
          const journeys = (await storedJourneys.read()).unwrapOr(undefined);
          await publishAndStoreRematches(journeys ?? []);
        }),

      start: () => {
        const rematchJourneys = (): void =>
          void runInOrder(() => publishAndStoreRematches(get().journeys));
        rematchJourneys();
        return catalogStore.subscribe((state, previousState) => {
          if (state.catalog !== previousState.catalog) rematchJourneys();
        });
      },

      saveJourney: (input) =>
        runInOrder(async (): Promise<Result<string, SaveError>> => {
          const nowMs = clockStore.getState().getNowMs();
          const journeys = upsertJourney(get().journeys, input, nowMs);
          if (journeys.isErr()) return err(journeys.error);
          const result = await writeJourneys(journeys.value);
          if (result.isErr()) return err('writeFailed');
          const savedJourney = journeys.value.find(({ id }) => id === input.id);
          return ok(savedJourney?.name ?? input.name);
        }),

      deleteJourney: (journeyId) =>
        changeJourneys((journeys) => removeJourney(journeys, journeyId)),

      moveJourney: (journeyId, offset) =>
        changeJourneys((journeys) => moveJourney(journeys, journeyId, offset)),

      clear: () =>
        runInOrder(async () => {
          const result = await storedJourneys.remove();
          return result.andTee(() => publishJourneys([]));
        }),
    };
  });
}
