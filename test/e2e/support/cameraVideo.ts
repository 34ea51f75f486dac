import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WEBCAM_FORMAT } from '@/dev/camera/trackFrames';
import { createRandom } from '@/lib/random';
import type { ChannelFrame } from '@/lib/signal/channelFrame';
import { findChromiumPath } from '@/scripts/chromium';

// The size that the app requests, so that Chromium does not scale the dither away.
const { width, height, frameRate } = WEBCAM_FORMAT;
/** A span of several levels also averages out the rounding in Chromium's conversion to RGB. */
const DITHER_SPAN_LEVELS = 6;

/** Returns evenly spaced offsets around 0, shuffled so that the planes are uncorrelated. */
function createDither(sampleCount: number, seed: number) {
  const random = createRandom(seed);
  return Array.from({ length: sampleCount }, (_, index) => ({ index, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ index }) => DITHER_SPAN_LEVELS * ((index + 0.5) / sampleCount - 0.5));
}

/** Limited-range BT.601, which Chromium assumes for a file camera. */
function convertToYuv({ red, green, blue }: ChannelFrame) {
  return [
    16 + (65.481 * red + 128.553 * green + 24.966 * blue) / 255,
    128 + (-37.797 * red - 74.203 * green + 112 * blue) / 255,
    128 + (112 * red - 93.786 * green - 18.214 * blue) / 255,
  ];
}

/** Interpolates the colours of `frames` linearly at the video's constant frame rate. */
function resampleColors(frames: ChannelFrame[]) {
  const colors: number[][] = [];
  const getNextTimeMs = () => frames[0].timestampMs + (colors.length * 1000) / frameRate;
  for (let index = 1; index < frames.length; index++) {
    const [previous, next] = [frames[index - 1], frames[index]];
    const [previousYuv, nextYuv] = [convertToYuv(previous), convertToYuv(next)];
    while (getNextTimeMs() < next.timestampMs) {
      const weight =
        (getNextTimeMs() - previous.timestampMs) / (next.timestampMs - previous.timestampMs);
      colors.push(
        previousYuv.map((level, planeIndex) => level + weight * (nextYuv[planeIndex] - level))
      );
    }
  }
  return colors;
}

/**
 * Writes `frames` as a .y4m file for Chromium's `--use-file-for-fake-video-capture`, at 8.3 MB a
 * minute. Pixels are dithered, because a pulse is about one 8-bit level.
 */
export function writeCameraVideo(frames: ChannelFrame[], outputPath: string) {
  const colors = resampleColors(frames);
  if (colors.length === 0) throw new RangeError('frames must span more than 0 ms');
  const lumaCount = width * height;
  const dithers = [lumaCount, lumaCount / 4, lumaCount / 4].map(createDither);
  const chunks = [
    Buffer.from(`YUV4MPEG2 W${width} H${height} F${frameRate}:1 Ip A1:1 C420mpeg2\n`),
  ];
  for (const color of colors) {
    chunks.push(Buffer.from('FRAME\n'));
    dithers.forEach((dither, planeIndex) => {
      const plane = new Uint8ClampedArray(dither.length);
      for (let index = 0; index < plane.length; index++)
        plane[index] = color[planeIndex] + dither[index];
      chunks.push(Buffer.from(plane.buffer));
    });
  }
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, Buffer.concat(chunks));
}

/** Returns the Playwright options that make Chromium play `videoPath` as a permitted camera. */
export function getFileCameraOptions(videoPath: string) {
  const args = [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return { permissions: ['camera'], launchOptions: { executablePath: findChromiumPath(), args } };
}
