import type { FakeStorage, WriteFailure } from '@/test/fakes/fakeStorage';
import { createCheckpoint, createResetLog, createSessionLog } from '@/test/fixtures/records';

import {
  captureWarnings,
  cloneDisk,
  createHistory,
  getData,
  INSTANCES,
  launchApp,
  launchAppWithHistory,
  type App,
} from './harness';

captureWarnings();

const DRAFT = { title: 'New', body: 'New text.' };
const SAVE_ACTIONS: Record<string, (app: App) => boolean> = {
  saveSession: (app) => app.practice.saveSession(createSessionLog()),
  saveReset: (app) => app.practice.saveReset(createResetLog()),
  saveCheckpoint: (app) => app.practice.saveCheckpoint(createCheckpoint({ isEnded: true })),
  clearCheckpoint: (app) => app.practice.clearCheckpoint(),
  updateSettings: (app) => app.settings.updateSettings({ voiceOn: false }),
  createScript: (app) => app.scripts.createScript(DRAFT),
  updateScript: (app) => app.scripts.updateScript('demo-script-1', DRAFT),
  deleteScript: (app) => app.scripts.deleteScript('demo-script-1'),
  setSpaceItem: (app) => app.space.setSpaceItem('2027-01-04', 'light', true),
};
const DESTRUCTIVE_ACTIONS: typeof SAVE_ACTIONS = {
  restartProgram: (app) => app.practice.restartProgram(),
  importBackup: (app) => app.storage.importBackup(createHistory(14, 21)),
  eraseAllData: (app) => app.storage.eraseAllData(),
};
const FAILURES: WriteFailure[] = (['throw', 'silent'] as const).flatMap((mode) => [
  { mode },
  { mode, failureCount: 1 },
  { mode, failureCount: 2 },
  ...INSTANCES.map((instance) => ({ mode, instance })),
]);

/** Omits script ids, which differ between two runs of `createScript`. */
function getContent(app: App) {
  const data = getData(app);
  return { ...data, scripts: data.scripts.map((script) => ({ ...script, id: null })) };
}

/** Asserts that a launch repairs storage, so that either copy alone gives the same data. */
function relaunchAndGetContent(disk: FakeStorage) {
  const app = launchApp(cloneDisk(disk));
  expect(app.storage).toMatchObject({ status: 'ready', skippedRecordCount: 0 });
  for (const instance of INSTANCES) {
    expect(getData(launchApp(cloneDisk(app.disk, [instance])))).toEqual(getData(app));
  }
  return getContent(app);
}

describe.each(Object.entries({ ...SAVE_ACTIONS, ...DESTRUCTIVE_ACTIONS }))(
  '%s',
  (name, runAction) => {
    /** Runs the action once per write that it makes, with `failure` starting at that write. */
    function failEveryWrite(failure: WriteFailure) {
      const reference = launchAppWithHistory();
      const initialDisk = cloneDisk(reference.disk);
      const before = getContent(reference);
      expect(runAction(reference)).toBe(true);
      const after = getContent(reference);
      expect(after).not.toEqual(before);
      expect(reference.disk.writes.length).toBeGreaterThanOrEqual(2);
      const runs = reference.disk.writes.map((_write, skipCount) => {
        const app = launchApp(cloneDisk(initialDisk));
        app.disk.failWrites({ ...failure, skipCount });
        return { app, isSaved: runAction(app) };
      });
      return { before, after, runs };
    }

    test.each(FAILURES)(
      'is atomic, and reports its outcome, under %j at every write',
      (failure) => {
        const { before, after, runs } = failEveryWrite(failure);
        for (const { app, isSaved } of runs) {
          const expected = isSaved ? after : before;
          expect(getContent(app)).toEqual(expected);
          expect(app.storage.saveFailureCount).toBe(isSaved ? 0 : 1);
          expect(relaunchAndGetContent(app.disk)).toEqual(expected);
        }
        for (const { app } of runs.filter(({ isSaved }) => !isSaved)) {
          app.disk.clearFailures();
          expect(runAction(app)).toBe(true);
          expect(relaunchAndGetContent(app.disk)).toEqual(after);
        }
      }
    );

    test('is atomic under a process kill at every write', () => {
      const { before, after, runs } = failEveryWrite({ mode: 'kill' });
      for (const { app } of runs)
        expect([before, after]).toContainEqual(relaunchAndGetContent(app.disk));
    });

    const needsBothCopies = name in DESTRUCTIVE_ACTIONS;
    test.each(INSTANCES)(
      `${needsBothCopies ? 'fails' : 'succeeds'} when the %s drops all writes`,
      (instance) => {
        const app = launchAppWithHistory();
        app.disk.failWrites({ mode: 'silent', instance });
        expect(runAction(app)).toBe(!needsBothCopies);
      }
    );

    if (needsBothCopies) {
      test.each(INSTANCES)('leaves no old data to recover from a failing %s', (instance) => {
        const { before, after, runs } = failEveryWrite({ mode: 'silent', instance });
        for (const { app, isSaved } of runs) {
          const recovered = launchApp(cloneDisk(app.disk, [instance]));
          expect(getContent(recovered)).toEqual(isSaved ? after : before);
        }
      });
    }
  }
);

test.each(INSTANCES)('a kill during an erase never exposes a stale %s', (instance) => {
  const app = launchAppWithHistory();
  app.disk.failWrites({ mode: 'throw', instance });
  app.practice.saveSession(createSessionLog());
  const expected = getContent(app);
  app.disk.failWrites({ mode: 'kill', skipCount: 1 });
  app.storage.eraseAllData();
  expect(relaunchAndGetContent(app.disk)).toEqual(expected);
});

test('eraseAllData empties both copies, the stores and the file cache', () => {
  const app = launchAppWithHistory();
  expect(app.storage.eraseAllData()).toBe(true);
  expect(app.disk.getStoredText()).toBe('');
  expect(getData(app)).toEqual(getData(launchApp()));
  expect(app.files.calls).toEqual(['deleteCachedFiles']);
});

test('eraseAllData fails and keeps the data when the file cache cannot be deleted', () => {
  const app = launchAppWithHistory();
  app.files.failOperation('deleteCachedFiles');
  expect(app.storage.eraseAllData()).toBe(false);
  expect(app.disk.writes).toEqual([]);
});
