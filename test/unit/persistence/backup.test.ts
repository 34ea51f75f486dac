import { isJsonObject } from '@/lib/persistence/json';
import { parseBackup } from '@/lib/persistence/parseBackup';
import fixture from '@/test/fixtures/formatVersion1/backup.json';

import {
  captureWarnings,
  createHistory,
  getData,
  importText,
  launchApp,
  launchAppWithHistory,
  pickText,
} from './harness';

captureWarnings();

const BACKUP_TEXT = JSON.stringify(fixture, null, 2);

function editBackup(mutate: (backup: any) => unknown) {
  const backup = JSON.parse(BACKUP_TEXT);
  mutate(backup);
  return JSON.stringify(backup);
}

function reverseKeys(_key: string, value: unknown) {
  return isJsonObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

async function expectRefusal(text: string, refusal: object) {
  const app = launchAppWithHistory();
  expect(await pickText(app, text)).toEqual({ status: 'refused', refusal });
  expect(app.disk.writes).toEqual([]);
}

test('export, erase and import restore identical data', async () => {
  const app = launchAppWithHistory(createHistory(450, 45));
  app.scripts.createScript({ title: 'Created in the same millisecond', body: 'Body' });
  app.practice.clearCheckpoint();
  const expected = getData(app);
  expect(await app.storage.exportBackup()).toBe(true);
  expect(app.storage.eraseAllData()).toBe(true);
  const [{ fileName, text }] = app.files.sharedFiles;
  await importText(app, text);
  expect(fileName).toBe('evenswell-backup-2027-01-04.json');
  expect(getData(app)).toEqual(expected);
  expect(getData(launchApp(app.disk))).toEqual(expected);
});

test('the sensor id and checkpoint are not exported, and an import keeps only the sensor id', async () => {
  const app = launchAppWithHistory();
  app.settings.updateSettings({ pairedSensorId: 'local-sensor' });
  await app.storage.exportBackup();
  expect(app.files.sharedFiles[0].text).not.toMatch(/local-sensor|checkpoint/);
  await importText(
    app,
    editBackup(({ data }) => (data.settings.pairedSensorId = 'other-sensor'))
  );
  expect(app.settings.settings).toEqual({
    ...fixture.data.settings,
    pairedSensorId: 'local-sensor',
  });
  expect(app.practice.checkpoint).toBeNull();
});

test('an import takes the program day from the logs', async () => {
  const app = launchApp();
  await importText(
    app,
    editBackup(({ data }) => (data.profile.currentDay = 20))
  );
  expect(app.practice.profile?.currentDay).toBe(2);
});

test('exportBackup resolves to false when sharing fails', async () => {
  const app = launchAppWithHistory();
  app.files.failOperation('shareFile');
  expect(await app.storage.exportBackup()).toBe(false);
  expect(app.storage.saveFailureCount).toBe(0);
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF', `${BACKUP_TEXT}\n\n`.replace(/\n/g, '\r\n')],
  ['tabs', JSON.stringify(fixture, null, '\t')],
  ['no indentation', JSON.stringify(fixture)],
  ['another key order', JSON.stringify(fixture, reverseKeys)],
  ['escaped characters', BACKUP_TEXT.replace('é', '\\u00e9').replace('</', '<\\/')],
])('a backup re-saved with %s reads the same', async (_description, text) => {
  expect(await pickText(launchApp(), text)).toEqual({ status: 'ready', backup: fixture });
});

test('a cancelled picker is not a refusal', async () => {
  expect(await launchApp().storage.pickBackup()).toEqual({ status: 'cancelled' });
});

test('a file over 20 MB is refused without being read', async () => {
  const app = launchApp();
  app.files.setPickedFile(BACKUP_TEXT, 20_000_001);
  expect(await app.storage.pickBackup()).toEqual({
    status: 'refused',
    refusal: { cause: 'tooLarge', sizeBytes: 20_000_001, maxSizeBytes: 20_000_000 },
  });
  expect(app.files.calls).toEqual(['pickFile']);
  app.files.setPickedFile(BACKUP_TEXT, 20_000_000);
  expect(await app.storage.pickBackup()).toMatchObject({ status: 'ready' });
});

test.each(['pickFile', 'readText'] as const)(
  'a failure of %s is refused as unreadable',
  async (operation) => {
    const app = launchApp();
    app.files.failOperation(operation);
    expect(await pickText(app, BACKUP_TEXT)).toEqual({
      status: 'refused',
      refusal: { cause: 'unreadable' },
    });
  }
);

test('a backup cut at any offset is refused as truncated', () => {
  for (let length = 1; length < BACKUP_TEXT.length; length++) {
    expect(parseBackup(BACKUP_TEXT.slice(0, length))).toMatchObject({
      refusal: { cause: 'truncated' },
    });
  }
});

test.each([
  ['', { cause: 'empty' }],
  ['\uFEFF \r\n', { cause: 'empty' }],
  ['%PDF-1.7', { cause: 'foreign' }],
  ['{\\rtf1}', { cause: 'foreign' }],
  ['[1, 2]', { cause: 'foreign' }],
  ['{}', { cause: 'foreign' }],
  ['{"app":"other","formatVersion":9}', { cause: 'foreign' }],
  ['{"app":"evenswell","formatVersion":2}', { cause: 'newerVersion', formatVersion: 2 }],
])('%j is refused with %j', (text, refusal) => expectRefusal(text, refusal));

test.each<[string, number | null, string | null, (backup: any) => unknown]>([
  ['header', null, 'formatVersion', (backup) => (backup.formatVersion = '1')],
  ['header', null, 'data', (backup) => delete backup.data],
  ['profile', null, 'programStart', ({ data }) => (data.profile.programStart = '2027-02-30')],
  ['settings', null, 'reminder.hour', ({ data }) => (data.settings.reminder.hour = 24)],
  ['sessionLogs', 2, 'calm', ({ data }) => (data.sessionLogs[1].calm = 6)],
  ['sessionLogs', 1, 'bpm', ({ data }) => (data.sessionLogs[0].bpm = 62)],
  ['sessionLogs', 3, 'id', ({ data }) => data.sessionLogs.push(data.sessionLogs[0])],
  ['resetLogs', null, null, ({ data }) => delete data.resetLogs],
  ['resetLogs', 1, null, ({ data }) => (data.resetLogs[0] = null)],
  ['spaceChecks', 2, 'date', ({ data }) => data.spaceChecks.push(data.spaceChecks[0])],
  ['scripts', 1, 'body', ({ data }) => (data.scripts[0].body = '  ')],
  ['scripts', 2, 'builtIn', ({ data }) => (data.scripts[1].builtIn = true)],
])('an invalid record is located: %s, position %s, field %s', (kind, position, field, mutate) =>
  expectRefusal(editBackup(mutate), { cause: 'invalidRecord', kind, position, field })
);
