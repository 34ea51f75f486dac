import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/lib/persistence/schemas';

import type { DataAccess } from './dataAccess';

export type SettingsState = {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => boolean;
};
export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({
  getData,
  saveChange,
  onDataChange,
}: DataAccess): SettingsStore {
  const store = createStore<SettingsState>(() => ({
    settings: getData().settings,
    updateSettings: (changes) =>
      saveChange('updateSettings', ({ settings }) => ({ settings: { ...settings, ...changes } })),
  }));
  onDataChange(['settings'], ({ settings }) => store.setState({ settings }));
  return store;
}
