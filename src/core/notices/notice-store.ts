import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalizedText } from '../i18n/language';

export interface Notice {
  /** An error stays until the rider dismisses it; the others time out. */
  readonly tone: 'info' | 'error';
  /** A string is already in the interface language. */
  readonly text: string | LocalizedText;
}

export interface NoticeState {
  readonly notice: Notice | null;
  readonly showNotice: (notice: Notice) => void;
  readonly dismissNotice: () => void;
}

export type NoticeStore = StoreApi<NoticeState>;

/** Holds the one message that floats above every screen. */
export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>()((set) => ({
    notice: null,
    showNotice: (notice) => set({ notice }),
    dismissNotice: () => set({ notice: null }),
  }));
}
