import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { SettingsState, SettingsStore } from './settings-store';

const [SettingsContext, useSettingsContext] = createRequiredContext<{
  readonly settingsStore: SettingsStore;
}>('SettingsContext');

export { SettingsContext };

export function useSettingsStore<T>(selector: (state: SettingsState) => T): T {
  return useStore(useSettingsContext().settingsStore, selector);
}
