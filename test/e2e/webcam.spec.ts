import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseFramesCsv } from '@/dev/camera/framesCsv';
import { createSyntheticFingertip } from '@/dev/camera/syntheticFingertip';
import { computeMean, computeMedian } from '@/lib/math';

import { expect, test } from './support/app';
import { getFileCameraOptions, writeCameraVideo } from './support/cameraVideo';

const VIDEO_PATH = path.resolve('build/webcam.y4m');
const VIDEO_DURATION_MS = 180_000;
const SYNTHETIC_BPM = 72;

function loadRecording(directory: string) {
  const readText = (kind: string) =>
    readFileSync(path.join(directory, `oximetry/100001_left.${kind}.csv`), 'utf8');
  const referenceRows = readText('bpm')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(',').map(Number));
  return {
    frames: parseFramesCsv(readText('frames')).filter(
      (frame) => frame.timestampMs < VIDEO_DURATION_MS
    ),
    getReferenceBpm: (videoMs: number) =>
      computeMean(
        referenceRows.filter(([timeMs]) => Math.abs(timeMs - videoMs) < 5000).map(([, bpm]) => bpm)
      ),
  };
}

function createSyntheticRecording() {
  const { getFrame } = createSyntheticFingertip({ bpm: SYNTHETIC_BPM, swingBpm: 3 });
  return {
    frames: Array.from({ length: VIDEO_DURATION_MS / 20 }, (_, index) => getFrame(index * 20)),
    getReferenceBpm: () => SYNTHETIC_BPM,
  };
}

const recordingsDirectory = process.env.RECORDINGS_DIRECTORY;
const inputName = recordingsDirectory ? 'a real recording' : 'synthetic frames';

test.use(getFileCameraOptions(VIDEO_PATH));

test(`a session runs on ${inputName} played as the browser's camera`, async ({ app, page }) => {
  const { frames, getReferenceBpm } = recordingsDirectory
    ? loadRecording(recordingsDirectory)
    : createSyntheticRecording();
  writeCameraVideo(frames, VIDEO_PATH);

  await app.openHome({ hasRealClock: true });
  await app.pressButton(/^Start session/);
  const videoStartMs = Date.now();
  await expect(app.getButton('Begin')).toBeDisabled();
  await expect(app.getButton('Begin')).toBeEnabled({ timeout: 60_000 });
  await app.pressButton('Begin');

  const gauge = page.getByTestId('coherence-gauge');
  const getPositionMs = () =>
    page.evaluate(
      () => window.evenswellDev.stores.session.getState().active!.progress.planPositionMs
    );
  const bpmErrors: number[] = [];
  while ((await getPositionMs()) < 62_000) {
    await expect(gauge).toContainText('Warming up');
    const shownBpm = Number(await page.getByTestId('heart-rate').textContent());
    bpmErrors.push(Math.abs(shownBpm - getReferenceBpm(Date.now() - videoStartMs)));
    await page.waitForTimeout(1000);
  }
  const closeErrors = bpmErrors.filter((error) => error <= 5);
  console.log(
    `${closeErrors.length} of ${bpmErrors.length} readings within 5 bpm; median error ${computeMedian(bpmErrors).toFixed(1)}`
  );
  expect(closeErrors.length / bpmErrors.length).toBeGreaterThanOrEqual(0.9);
  await expect(gauge).toHaveAccessibleName(/^Coherence: \d+, (Low|Medium|High)$/);

  await app.endSession();
  await app.pressButton('Save');
  await app.expectNoStoredHeartData();
  expect((await app.readStoredLogs()).sessionLogs).toMatchObject([{ source: 'camera' }]);
});
