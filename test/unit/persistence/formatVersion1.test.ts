// The fixtures are what version 1 wrote. They are never regenerated: every version must open them.
import { createFakeStorage } from '@/test/fakes/fakeStorage';
import backup from '@/test/fixtures/formatVersion1/backup.json';
import storedValues from '@/test/fixtures/formatVersion1/stored.json';

import { getData, importText, launchApp } from './harness';

test('the stored form of format version 1 opens', () => {
  const disk = createFakeStorage();
  for (const [key, value] of Object.entries(storedValues)) {
    disk.primary.values.set(key, value);
    disk.replica.values.set(key, value);
  }
  const app = launchApp(disk);
  expect(app.storage).toMatchObject({ status: 'ready', skippedRecordCount: 0 });
  expect(getData(app)).toMatchObject({
    ...backup.data,
    settings: { ...backup.data.settings, pairedSensorId: 'AA:BB:CC:DD:EE:FF' },
    checkpoint: { sessionId: 'session-3', dayNumber: 2, practisedMsByPhase: [300_000] },
  });
});

test('a backup of format version 1 imports on a fresh install', async () => {
  const app = launchApp();
  await importText(app, JSON.stringify(backup));
  expect(getData(launchApp(app.disk))).toMatchObject(backup.data);
});
