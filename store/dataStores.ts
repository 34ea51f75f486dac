import { createRepository } from '@/lib/persistence/repository';
import type { AppServices } from '@/lib/services';

import { createDataAccess } from './dataAccess';
import { createPracticeStore, type PracticeStore } from './practiceStore';
import { createScriptsStore, type ScriptsStore } from './scriptsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSpaceStore, type SpaceStore } from './spaceStore';
import { createStorageStore, type StorageStore } from './storageStore';

/**
 * Every writing action returns whether its change was saved and verified, and never throws. A
 * failed one leaves the state unchanged and increments `saveFailureCount` in `storage`.
 */
export type DataStores = {
  practice: PracticeStore;
  settings: SettingsStore;
  scripts: ScriptsStore;
  space: SpaceStore;
  storage: StorageStore;
};

/** Returns with the stored data loaded. */
export function createDataStores(
  services: Pick<AppServices, 'storage' | 'clock' | 'createId' | 'files'>
): DataStores {
  const repository = createRepository(services.storage);
  const access = createDataAccess(repository);
  return {
    practice: createPracticeStore(access, services),
    settings: createSettingsStore(access),
    scripts: createScriptsStore(access, services),
    space: createSpaceStore(access),
    storage: createStorageStore(access, repository, services),
  };
}
