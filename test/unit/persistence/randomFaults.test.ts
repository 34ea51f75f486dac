import fc from 'fast-check';

import type { WriteFailure } from '@/test/fakes/fakeStorage';
import { createSessionLog } from '@/test/fixtures/records';

import {
  captureWarnings,
  cloneDisk,
  createHistory,
  INSTANCES,
  launchApp,
  type App,
} from './harness';

captureWarnings();

const BACKUP = createHistory(3);
const failureArbitrary: fc.Arbitrary<WriteFailure> = fc.record({
  mode: fc.constantFrom('throw', 'silent', 'kill'),
  instance: fc.constantFrom(undefined, ...INSTANCES),
  skipCount: fc.nat(10),
  failureCount: fc.constantFrom(1, 2, 3, undefined),
});
const stepArbitrary = fc.record({
  action: fc.constantFrom('save', 'save', 'save', 'restart', 'import', 'erase'),
  failure: failureArbitrary,
  /** `faulty` relaunches with the failure still active, so the repair may fail too. */
  relaunch: fc.constantFrom('none', 'faulty', 'healthy'),
});

const getIds = (logs: { id: string }[]) => logs.map(({ id }) => id);

function runAction(app: App, action: string, id: string) {
  const ids = getIds(app.practice.sessionLogs);
  switch (action) {
    case 'save':
      return { isSaved: app.practice.saveSession(createSessionLog({ id })), after: [...ids, id] };
    case 'import':
      return { isSaved: app.storage.importBackup(BACKUP), after: getIds(BACKUP.data.sessionLogs) };
    case 'restart':
      return { isSaved: app.practice.restartProgram(), after: [] };
    default:
      return { isSaved: app.storage.eraseAllData(), after: [] };
  }
}

test('after any sequence of write faults, storage holds exactly the acknowledged changes', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }), (steps) => {
      let app = launchApp();
      steps.forEach(({ action, failure, relaunch }, index) => {
        const before = getIds(app.practice.sessionLogs);
        app.disk.failWrites(failure);
        const { isSaved, after } = runAction(app, action, `session-${index}`);
        const isKilled = failure.mode === 'kill';

        const stored = launchApp(cloneDisk(app.disk));
        expect(stored.storage).toMatchObject({ status: 'ready', skippedRecordCount: 0 });
        const outcomes = isKilled ? [before, after] : [isSaved ? after : before];
        expect(outcomes).toContainEqual(getIds(stored.practice.sessionLogs));

        if (isKilled || relaunch === 'healthy') app.disk.clearFailures();
        if (isKilled || relaunch !== 'none') app = launchApp(app.disk);
        expect(app.practice.sessionLogs).toEqual(stored.practice.sessionLogs);
      });
    }),
    { seed: 1, numRuns: 150 }
  );
});
