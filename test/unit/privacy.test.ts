import { inspect } from 'node:util';

import { createSyntheticFingertip } from '@/dev/camera/syntheticFingertip';
import { SOURCE_KINDS, type SourceKind } from '@/lib/sourceKind';
import { createFakeApp } from '@/test/fakes/fakeApp';

const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;

/** Runs a session through pauses and failures. Returns its heart values and all of its output. */
async function recordSession(source: SourceKind, bpm: number) {
  const consoleSpies = CONSOLE_METHODS.map((method) =>
    jest.spyOn(console, method).mockImplementation()
  );
  const app = createFakeApp({ wearableBpm: bpm });
  const heartValues = new Set<number>();
  app.camera.setFrameGenerator(createSyntheticFingertip({ bpm }).getFrame);
  for (const heartSource of Object.values(app.heartSources)) {
    heartSource.onSample((sample) => heartValues.add(sample.bpm).add(sample.ibiMs ?? sample.bpm));
  }
  app.stores.heart.subscribe(({ coherence, waveSegments }) => {
    waveSegments.flat().forEach((point) => heartValues.add(point.bpm));
    if (coherence.status === 'ready') heartValues.add(coherence.score);
  });

  app.getSession().startSession(source);
  await app.runSeconds(90);
  expect(app.getHeart().coherence.status).toBe('ready');
  app.storage.failWrites();
  app.speech.setMode('failing');
  app.camera.setPermissionRefused(true);
  app.watch.setMode('refused');
  app.bluetooth.setMode('poweredOff');
  app.getSession().dispatchEvent('pause');
  app.storage.clearFailures();
  app.getSession().dispatchEvent('end');
  app.getSummary().saveSummary();
  await app.stores.storage.getState().exportBackup();

  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(consoleCalls).not.toEqual([]);
  expect(app.files.sharedFiles[0].text).toContain(`"source": "${source}"`);
  const output = [
    ...app.storage.writes.flatMap(({ key, value }) => [key, value]),
    app.files.sharedFiles[0].text,
    inspect(consoleCalls, { depth: null }),
  ].join('\n');
  return {
    heartValues,
    output,
    backupText: app.files.sharedFiles[0].text.replace(/id-\w+-x/g, 'id'),
  };
}

test.each(SOURCE_KINDS)(
  'no value from the %s source reaches storage, an export or the console',
  async (source) => {
    const { heartValues, output } = await recordSession(source, 137);
    const writtenNumbers = new Set(
      output
        .replace(/\d{4}-[\d\-T:.]+/g, '')
        .match(/\b\d+(\.\d+)?\b/g)!
        .map((text) => Math.round(Number(text)))
    );

    expect(heartValues.size).toBeGreaterThan(5);
    expect([...heartValues].filter((value) => writtenNumbers.has(Math.round(value)))).toEqual([]);
    expect(output).not.toMatch(/bpm|ibi|coherence|score|ratio\b/i);
  }
);

test.each(['camera', 'watch', 'bluetooth'] as const)(
  'the data kept from the %s source is the same for any heart',
  async (source) => {
    expect((await recordSession(source, 137)).backupText).toBe(
      (await recordSession(source, 58)).backupText
    );
  }
);
