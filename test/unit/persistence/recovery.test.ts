import { createSessionLog } from '@/test/fixtures/records';

import {
  captureWarnings,
  cloneDisk,
  createHistory,
  editJson,
  editText,
  getData,
  INSTANCES,
  launchApp,
  launchAppWithHistory,
  type App,
} from './harness';

captureWarnings();

const truncateText = (text: string) => text.slice(0, -10);

test('a launch on healthy storage writes nothing', () => {
  expect(launchApp(launchAppWithHistory().disk).disk.writes).toEqual([]);
});

describe.each(INSTANCES)('the %s', (instance) => {
  const faults: Record<string, (app: App) => void> = {
    'is empty': ({ disk }) => disk[instance].values.clear(),
    'has a corrupt manifest': ({ disk }) => editText(disk, [instance], 'manifest', truncateText),
    'has a corrupt page': ({ disk }) => editText(disk, [instance], 'scripts', truncateText),
    'has an invalid record': ({ disk }) =>
      editJson(disk, [instance], 'sessionLogs', (logs) => (logs[2].minutes = -1)),
    'has an invalid profile': ({ disk }) =>
      editJson(disk, [instance], 'manifest', ({ profile }) => (profile.mode = 7)),
    'has an invalid setting': ({ disk }) =>
      editJson(disk, [instance], 'manifest', ({ settings }) => (settings.theme = 7)),
    'is stale': (app) => {
      app.disk.failWrites({ mode: 'silent', instance });
      app.practice.saveSession(createSessionLog());
      app.scripts.deleteScript('demo-script-1');
      app.disk.clearFailures();
    },
  };

  test.each(Object.entries(faults))(
    'is repaired when it %s, also after a kill during the repair',
    (_name, injectFault) => {
      const original = launchAppWithHistory();
      injectFault(original);
      const app = launchApp(cloneDisk(original.disk));
      expect(getData(app)).toEqual(getData(original));
      expect(app.storage).toMatchObject({ status: 'ready', skippedRecordCount: 0 });
      expect(app.disk.primary.values).toEqual(app.disk.replica.values);

      app.disk.writes.forEach((_write, skipCount) => {
        const disk = cloneDisk(original.disk);
        disk.failWrites({ mode: 'kill', skipCount });
        launchApp(disk);
        expect(getData(launchApp(cloneDisk(disk)))).toEqual(getData(original));
      });
    }
  );

  test('catches up on the next save after it missed one', () => {
    const app = launchAppWithHistory();
    faults['is stale'](app);
    app.settings.updateSettings({ tonesOn: false });
    expect(app.disk.primary.values).toEqual(app.disk.replica.values);
  });

  test('is not written while its reads throw, and saves go to the other copy', () => {
    const original = launchAppWithHistory();
    original.disk.failReads([instance]);
    const app = launchApp(original.disk);
    expect(getData(app)).toEqual(getData(original));
    expect(app.practice.saveSession(createSessionLog())).toBe(true);
    expect(app.disk.writes.filter((write) => write.instance === instance)).toEqual([]);
    expect(getData(launchApp(cloneDisk(app.disk)))).toEqual(getData(app));
  });

  test.each([
    { status: 'newerVersion', manifest: '{"formatVersion":2}', instances: INSTANCES },
    { status: 'unreadable', manifest: '{"formatVer', instances: [instance] },
    { status: 'unreadable', manifest: 'null', instances: [instance] },
    { status: 'unreadable', manifest: '', instances: [instance] },
  ])(
    'with manifest "$manifest" gives $status, and only an erase writes',
    async ({ status, manifest, instances }) => {
      const disk = cloneDisk(launchAppWithHistory().disk, instances);
      editText(disk, [instance], 'manifest', () => manifest);
      const app = launchApp(disk);
      app.storage.reloadData();
      expect(app.storage.status).toBe(status);
      expect(app.practice.acceptDisclaimer()).toBe(false);
      expect(app.practice.saveSession(createSessionLog())).toBe(false);
      expect(app.storage.importBackup(createHistory())).toBe(false);
      expect(await app.storage.exportBackup()).toBe(false);
      expect(app.storage.saveFailureCount).toBe(3);
      expect(disk.writes).toEqual([]);

      expect(app.storage.eraseAllData()).toBe(true);
      expect(app.storage.status).toBe('ready');
      expect(app.practice.acceptDisclaimer()).toBe(true);
    }
  );
});

describe('a save before the stored data has loaded', () => {
  test('directly after launch adds to the history', () => {
    const original = launchAppWithHistory();
    expect(launchApp(original.disk).practice.saveSession(createSessionLog())).toBe(true);
    expect(launchApp(original.disk).practice.sessionLogs).toEqual([
      ...original.practice.sessionLogs,
      createSessionLog(),
    ]);
  });

  test.each(['manifest', 'sessionLogs'])(
    'is refused while reads of %s throw, until a reload succeeds',
    (keyPrefix) => {
      const original = launchAppWithHistory();
      const { disk } = original;
      const spies = INSTANCES.map((instance) =>
        jest.spyOn(disk[instance], 'getString').mockImplementation((key) => {
          if (key.startsWith(keyPrefix)) throw new Error('injected getString failure');
          return disk[instance].values.get(key) ?? null;
        })
      );
      const app = launchApp(disk);
      expect(app.storage.status).toBe('unreadable');
      expect(app.practice.saveSession(createSessionLog())).toBe(false);
      spies.forEach((spy) => spy.mockRestore());
      app.storage.reloadData();
      expect(app.storage.status).toBe('ready');
      expect(getData(app)).toEqual(getData(original));
    }
  );

  test('is refused in the middle of a reload', () => {
    const app = launchAppWithHistory();
    const expected = getData(app);
    let isSaved: boolean | undefined;
    jest.spyOn(app.disk.primary, 'getString').mockImplementationOnce((key) => {
      isSaved = app.practice.saveSession(createSessionLog());
      return app.disk.primary.values.get(key) ?? null;
    });
    app.storage.reloadData();
    expect(isSaved).toBe(false);
    expect(getData(launchApp(app.disk))).toEqual(expected);
  });
});

describe('the same damage in both copies', () => {
  test.each(['sessionLogs', 'resetLogs', 'spaceChecks', 'scripts'] as const)(
    'to one of %s skips only that record',
    (name) => {
      const original = launchAppWithHistory(createHistory(28));
      editJson(original.disk, INSTANCES, name, (records) => (records[0] = { broken: true }));
      const app = launchApp(original.disk);
      expect(getData(app)).toEqual({
        ...getData(original),
        [name]: getData(original)[name].slice(1),
      });
      expect(app.storage).toMatchObject({ status: 'ready', skippedRecordCount: 1 });
    }
  );

  test('to a record leaves it in storage when its page is rewritten', () => {
    const { disk } = launchAppWithHistory();
    editJson(disk, INSTANCES, 'sessionLogs', (logs) => (logs[0].minutes = 'twenty'));
    expect(launchApp(disk).practice.saveSession(createSessionLog())).toBe(true);
    expect(disk.getStoredText().match(/"minutes":"twenty"/g)).toHaveLength(2);
    expect(launchApp(disk).storage.skippedRecordCount).toBe(1);
  });

  test('to a page skips only that page, and never overwrites it', () => {
    const { disk, practice } = launchAppWithHistory(createHistory(200));
    editText(disk, INSTANCES, 'sessionLogs.1.1', () => '[{"corrupt');
    const app = launchApp(disk);
    expect(app.storage.skippedRecordCount).toBe(practice.sessionLogs.length - 200);
    expect(app.practice.saveSession(createSessionLog())).toBe(true);
    expect(launchApp(disk).practice.sessionLogs).toEqual([
      ...practice.sessionLogs.slice(0, 200),
      createSessionLog(),
    ]);
    expect(disk.getStoredText().match(/\[\{"corrupt/g)).toHaveLength(2);
  });

  test('to a setting and the checkpoint resets only those, and keeps their values', () => {
    const original = launchAppWithHistory();
    editJson(original.disk, INSTANCES, 'manifest', (manifest) => {
      manifest.settings.theme = 'sepia';
      manifest.checkpoint = 'garbled';
    });
    const app = launchApp(original.disk);
    const expected = getData(original);
    expect(getData(app)).toEqual({
      ...expected,
      settings: { ...expected.settings, theme: 'dark' },
      checkpoint: null,
    });
    expect(app.storage.skippedRecordCount).toBe(2);
    expect(app.settings.updateSettings({ theme: 'system' })).toBe(true);
    expect(app.disk.getStoredText()).toMatch(/sepia.*garbled/);
  });

  test('to the profile keeps the history, from which acceptDisclaimer rebuilds it', () => {
    const original = launchAppWithHistory();
    editJson(original.disk, INSTANCES, 'manifest', ({ profile }) => delete profile.id);
    const app = launchApp(original.disk);
    expect(getData(app)).toEqual({ ...getData(original), profile: null });
    expect(app.practice.acceptDisclaimer()).toBe(true);
    expect(app.practice.profile).toMatchObject({
      currentDay: 11,
      programStart: original.practice.profile?.programStart,
    });
  });
});

test('a page left by a killed write is not mistaken for a later page with the same key', () => {
  const killed = launchApp();
  killed.disk.failWrites({ mode: 'kill', skipCount: 1 });
  killed.storage.importBackup(createHistory());
  const app = launchApp(cloneDisk(killed.disk));
  app.disk.failWrites({ mode: 'silent', instance: 'primary' });
  expect(app.practice.saveSession(createSessionLog())).toBe(true);
  expect(launchApp(cloneDisk(app.disk)).practice.sessionLogs).toEqual([createSessionLog()]);
});
