import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoticeStore } from '@/core/notices/notice-store';
import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';
import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';

import { createDraft, type JourneyDraft } from '../domain/draft';
import { draftSchema } from '../domain/draft-schema';
import type { JourneysStore } from './journeys-store';

export interface DraftState {
  /** The new journey that Route Detail and the Journey Builder share. */
  readonly draft: JourneyDraft;
  /** Call after the journeys store has loaded. */
  readonly load: () => Promise<void>;
  /** Applies `draft` at once, and shows a notice if it cannot be stored. */
  readonly setDraft: (draft: JourneyDraft) => Promise<void>;
  readonly createJourneyId: () => string;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type DraftStore = StoreApi<DraftState>;

interface DraftStoreOptions {
  readonly openStoredValue: OpenStoredValue;
  readonly journeysStore: JourneysStore;
  readonly noticeStore: NoticeStore;
  readonly createId: () => string;
}

export function createDraftStore({
  openStoredValue,
  journeysStore,
  noticeStore,
  createId,
}: DraftStoreOptions): DraftStore {
  const storedDraft = openStoredValue<JourneyDraft>({
    key: 'journey-draft',
    version: 1,
    schema: draftSchema,
  });
  const createEmptyDraft = (): JourneyDraft => createDraft({ id: createId() });

  return createStore<DraftState>()((set) => ({
    draft: createEmptyDraft(),
    createJourneyId: createId,

    load: async () => {
      const draft = (await storedDraft.read()).unwrapOr(undefined);
      if (!draft) return;
      // The app can end between saving a journey and removing its draft.
      const { journeys } = journeysStore.getState();
      const isSaved = journeys.some(({ id }) => id === draft.id);
      if (isSaved) await storedDraft.remove();
      else set({ draft });
    },

    setDraft: async (draft) => {
      set({ draft });
      if ((await storedDraft.write(draft)).isErr()) {
        noticeStore.getState().showNotice(WRITE_FAILED_NOTICE);
      }
    },

    clear: () => {
      set({ draft: createEmptyDraft() });
      return storedDraft.remove();
    },
  }));
}
