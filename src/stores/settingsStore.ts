import { createStore, type StoreApi } from 'zustand';

import type { Database, Executor } from '@/db/database';
import { readValue, writeValue } from '@/db/keyValueRepository';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/settings';

const SETTINGS_KEY = 'settings';

export interface SettingsAccess {
  settingsStore: StoreApi<Settings>;
  /** Persists `patch`, then publishes it. A failed write leaves `settingsStore` unchanged. */
  updateSettings(patch: Partial<Settings>): Promise<void>;
  reloadSettings(): Promise<void>;
}

async function readSettings(executor: Executor): Promise<Settings> {
  return (await readValue(executor, SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS;
}

export async function createSettingsStore(database: Database): Promise<SettingsAccess> {
  const initialSettings = await database.read(readSettings);
  const settingsStore = createStore(() => initialSettings);

  return {
    settingsStore,
    async updateSettings(patch) {
      await database.transaction(async (executor) => {
        await writeValue(executor, SETTINGS_KEY, { ...(await readSettings(executor)), ...patch });
      });
      settingsStore.setState(patch);
    },
    async reloadSettings() {
      settingsStore.setState(await database.read(readSettings));
    },
  };
}
