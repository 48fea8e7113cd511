import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLanguageForLocale, type Language } from '@/core/i18n/language';
import type { NoticeStore } from '@/core/notices/notice-store';
import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';
import type { OpenStoredValue } from '@/core/storage/stored-value';

import {
  createDefaultSettings,
  type Settings,
  settingsSchema,
} from '../domain/settings';

export interface SettingsState {
  readonly settings: Settings;
  /** The interface language in effect. */
  readonly language: Language;
  readonly load: () => Promise<void>;
  /** Applies `changes` at once. A change that breaks a limit is ignored. */
  readonly updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsStoreOptions {
  readonly openStoredValue: OpenStoredValue;
  readonly noticeStore: NoticeStore;
  readonly localeTag: string;
}

export function createSettingsStore({
  openStoredValue,
  noticeStore,
  localeTag,
}: SettingsStoreOptions): SettingsStore {
  const storedSettings = openStoredValue<Settings>({
    key: 'settings',
    version: 1,
    schema: settingsSchema,
  });

  const deriveState = (settings: Settings) => ({
    settings,
    language: settings.interfaceLanguage ?? getLanguageForLocale(localeTag),
  });

  return createStore<SettingsState>()((set, get) => ({
    ...deriveState(createDefaultSettings(localeTag)),

    load: async () => {
      const settings = (await storedSettings.read()).unwrapOr(undefined);
      if (settings !== undefined) set(deriveState(settings));
    },

    updateSettings: async (changes) => {
      const settings = { ...get().settings, ...changes };
      if (!settingsSchema.isValidSync(settings)) return;
      set(deriveState(settings));
      const result = await storedSettings.write(settings);
      if (result.isErr())
        noticeStore.getState().showNotice(WRITE_FAILED_NOTICE);
    },
  }));
}
