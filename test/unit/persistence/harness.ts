import { createDemoBackup } from '@/dev/demoHistory';
import { createDataStores } from '@/store/dataStores';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeFiles } from '@/test/fakes/fakeFiles';
import { createFakeStorage, type FakeStorage, type InstanceName } from '@/test/fakes/fakeStorage';
import { createCheckpoint } from '@/test/fixtures/records';

export const INSTANCES: InstanceName[] = ['primary', 'replica'];
export const PRIVATE_TEXT = 'Something I told nobody';

let idCount = 0;

/** Creates the stores as one launch of the app does. Each getter returns a store's current state. */
export function launchApp(disk = createFakeStorage()) {
  const clock = createFakeClock();
  const files = createFakeFiles();
  const stores = createDataStores({
    storage: disk,
    clock,
    files,
    createId: () => `id-${++idCount}`,
  });
  return {
    disk,
    clock,
    files,
    stores,
    get practice() {
      return stores.practice.getState();
    },
    get settings() {
      return stores.settings.getState();
    },
    get scripts() {
      return stores.scripts.getState();
    },
    get space() {
      return stores.space.getState();
    },
    get storage() {
      return stores.storage.getState();
    },
  };
}

export type App = ReturnType<typeof launchApp>;

export function getData({ practice, settings, scripts, space }: App) {
  return {
    profile: practice.profile,
    checkpoint: practice.checkpoint,
    sessionLogs: practice.sessionLogs,
    resetLogs: practice.resetLogs,
    settings: settings.settings,
    scripts: [...scripts.scripts].reverse(),
    spaceChecks: Object.values(space.checksByDate),
  };
}

export function createHistory(completedSessionCount = 10, scriptCount = 2) {
  return createDemoBackup({
    completedSessionCount,
    scriptCount,
    today: createFakeClock().getDate(),
  });
}

/** Returns an app that holds every kind of record, with an empty list of recorded writes. */
export function launchAppWithHistory(backup = createHistory()) {
  const app = launchApp();
  expect(app.storage.importBackup(backup)).toBe(true);
  expect(app.scripts.createScript({ title: 'Private', body: PRIVATE_TEXT })).toBe(true);
  expect(app.settings.updateSettings({ theme: 'light', voiceRate: 1.1 })).toBe(true);
  expect(app.practice.saveCheckpoint(createCheckpoint())).toBe(true);
  app.disk.writes.length = 0;
  return app;
}

/** Copies the contents of `instances`. The other instance is empty, as after file corruption. */
export function cloneDisk(disk: FakeStorage, instances = INSTANCES) {
  const clone = createFakeStorage();
  for (const name of instances) {
    disk[name].values.forEach((value, key) => clone[name].values.set(key, value));
  }
  return clone;
}

/** Rewrites the value of the first key that starts with `keyPrefix`. */
export function editText(
  disk: FakeStorage,
  instances: InstanceName[],
  keyPrefix: string,
  edit: (text: string) => string
) {
  for (const name of instances) {
    const [key, text] = [...disk[name].values].find(([key]) => key.startsWith(keyPrefix))!;
    disk[name].values.set(key, edit(text));
  }
}

export function editJson(
  disk: FakeStorage,
  instances: InstanceName[],
  keyPrefix: string,
  mutate: (value: any) => unknown
) {
  editText(disk, instances, keyPrefix, (text) => {
    const value = JSON.parse(text);
    mutate(value);
    return JSON.stringify(value);
  });
}

/** Collects the output of `logFailure` during each test of the calling file. */
export function captureWarnings() {
  const warnings: string[] = [];
  beforeEach(() => {
    warnings.length = 0;
    jest.spyOn(console, 'warn').mockImplementation((message) => warnings.push(message));
  });
  afterEach(() => jest.restoreAllMocks());
  return warnings;
}

export function pickText(app: App, text: string) {
  app.files.setPickedFile(text);
  return app.storage.pickBackup();
}

export async function importText(app: App, text: string) {
  const result = await pickText(app, text);
  if (result.status !== 'ready') throw new Error(`pickBackup returned ${JSON.stringify(result)}`);
  expect(app.storage.importBackup(result.backup)).toBe(true);
}
