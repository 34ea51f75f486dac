import { createCheckpoint, createResetLog, createSessionLog } from '@/test/fixtures/records';
import {
  captureWarnings,
  createHistory,
  getData,
  launchApp,
  launchAppWithHistory,
} from '@/test/unit/persistence/harness';

const warnings = captureWarnings();

test('a first launch is ready and empty, and writes nothing', () => {
  const app = launchApp();
  expect(app.storage).toMatchObject({ status: 'ready', skippedRecordCount: 0 });
  expect(app.practice).toMatchObject({ profile: null, sessionLogs: [], checkpoint: null });
  expect(app.disk.writes).toEqual([]);
});

test('acceptDisclaimer creates the profile once, with the local date', () => {
  const app = launchApp();
  app.clock.setDate(new Date(2027, 0, 4, 23, 30));
  expect(app.practice.acceptDisclaimer()).toBe(true);
  app.clock.setDate(new Date(2027, 0, 9));
  expect(app.practice.acceptDisclaimer()).toBe(true);
  expect(launchApp(app.disk).practice.profile).toEqual({
    id: expect.any(String),
    programStart: '2027-01-04',
    currentDay: 1,
    mode: 'program',
    disclaimerAcceptedAt: '2027-01-05T04:30:00.000Z',
  });
});

test.each([
  { sessionCount: 0, completed: true, expected: { mode: 'program', currentDay: 2 } },
  { sessionCount: 0, completed: false, expected: { mode: 'program', currentDay: 1 } },
  { sessionCount: 27, completed: true, expected: { mode: 'maintenance', currentDay: null } },
])(
  'saveSession after $sessionCount sessions (completed: $completed) leads to $expected',
  ({ sessionCount, completed, expected }) => {
    const app = launchAppWithHistory(createHistory(sessionCount));
    const log = createSessionLog({ dayNumber: sessionCount + 1, completed });
    expect(app.practice.saveSession(log)).toBe(true);
    expect(app.practice).toMatchObject({ profile: expected, checkpoint: null });
    expect(app.practice.sessionLogs.at(-1)).toEqual(log);
    expect(getData(launchApp(app.disk))).toEqual(getData(app));
  }
);

test.each([
  { sessionId: 'session-1', isCheckpointKept: false },
  { sessionId: 'session-2', isCheckpointKept: true },
])(
  'a repeated saveSession adds nothing (checkpoint of $sessionId)',
  ({ sessionId, isCheckpointKept }) => {
    const app = launchAppWithHistory(createHistory(0));
    app.practice.saveSession(createSessionLog());
    app.practice.saveCheckpoint(createCheckpoint({ sessionId }));
    expect(app.practice.saveSession(createSessionLog({ calm: null }))).toBe(true);
    expect(app.practice.sessionLogs).toEqual([createSessionLog()]);
    expect(app.practice.profile?.currentDay).toBe(2);
    expect(app.practice.checkpoint !== null).toBe(isCheckpointKept);
  }
);

test('logs stay ordered by startedAt after the wall clock moves back', () => {
  const app = launchApp();
  app.practice.saveSession(createSessionLog({ id: 'later' }));
  app.practice.saveSession(
    createSessionLog({ id: 'earlier', startedAt: '2027-01-03T12:00:00.000Z' })
  );
  expect(app.practice.sessionLogs.map(({ id }) => id)).toEqual(['earlier', 'later']);
  expect(launchApp(app.disk).practice.sessionLogs).toEqual(app.practice.sessionLogs);
});

test('a checkpoint survives a relaunch until it is cleared', () => {
  const app = launchApp(launchAppWithHistory().disk);
  expect(app.practice.checkpoint).toEqual(createCheckpoint());
  expect(app.practice.clearCheckpoint()).toBe(true);
  expect(launchApp(app.disk).practice.checkpoint).toBeNull();
});

test('with ten years stored, saveCheckpoint writes one small value per copy', () => {
  const app = launchApp(launchAppWithHistory(createHistory(3650, 500)).disk);
  const { practice, scripts, space, settings, storage } = app;
  app.practice.saveCheckpoint(createCheckpoint({ reachedPositionMs: 310_000 }));
  expect(app.disk.writes.map(({ key }) => key)).toEqual(['manifest', 'manifest']);
  expect(app.disk.writes[0].value?.length).toBeLessThan(4096);
  expect(app.practice.sessionLogs).toBe(practice.sessionLogs);
  expect(app.practice.profile).toBe(practice.profile);
  expect(app.scripts).toBe(scripts);
  expect(app.space).toBe(space);
  expect(app.settings).toBe(settings);
  expect(app.storage).toBe(storage);
});

test('saveReset stores one log per id', () => {
  const app = launchApp();
  expect(app.practice.saveReset(createResetLog())).toBe(true);
  expect(app.practice.saveReset(createResetLog())).toBe(true);
  expect(launchApp(app.disk).practice.resetLogs).toEqual([createResetLog()]);
});

test('restartProgram clears the logs and the checkpoint, and keeps the rest', () => {
  const app = launchAppWithHistory(createHistory(30));
  const before = getData(app);
  expect(app.practice.restartProgram()).toBe(true);
  expect(getData(app)).toEqual({
    ...before,
    profile: { ...before.profile, programStart: '2027-01-04', currentDay: 1, mode: 'program' },
    sessionLogs: [],
    resetLogs: [],
    checkpoint: null,
  });
  expect(app.disk.getStoredText()).not.toMatch(/demo-session|demo-reset/);
});

test('a record that carries a heart value is neither written nor logged', () => {
  const app = launchApp();
  const heartValues = { bpm: 61.25, ibiMs: 979.5 };
  expect(app.practice.saveSession({ ...createSessionLog(), ...heartValues })).toBe(false);
  expect(app.practice.saveReset({ ...createResetLog(), ...heartValues })).toBe(false);
  expect(app.practice.saveCheckpoint({ ...createCheckpoint(), ...heartValues })).toBe(false);
  expect(app.disk.writes).toEqual([]);
  expect(warnings).toHaveLength(3);
  expect(warnings.join()).not.toMatch(/61\.25|979\.5/);
});
