import type { Scope } from '@/lib/heart/scope';
import { computeChannelMeans, type ChannelMeans } from '@/lib/signal/channelMeans';

/** The browser scales frames to this size off the main thread. */
export const WEBCAM_FORMAT = { width: 64, height: 48, frameRate: 30 } as const;

/** Frames that the browser queues while the main thread is busy. */
const MAX_QUEUED_FRAME_COUNT = 60;

type MeansListener = (means: ChannelMeans, captureTimeMs: number) => void;
type RgbaImage = { data: Uint8Array | Uint8ClampedArray; width: number; height: number };
type ImageListener = (image: RgbaImage, captureTimeMs: number) => void;

/** Chromium only, and absent from TypeScript's DOM types. */
declare const MediaStreamTrackProcessor: new (options: {
  track: MediaStreamTrack;
  maxBufferSize: number;
}) => { readable: ReadableStream<VideoFrame> };

/** Reads from a queue, so a busy main thread delays frames without losing them. */
async function readQueuedFrames(
  track: MediaStreamTrack,
  scope: Scope,
  onImage: ImageListener
): Promise<void> {
  const processor = new MediaStreamTrackProcessor({ track, maxBufferSize: MAX_QUEUED_FRAME_COUNT });
  const reader = processor.readable.getReader();
  let data = new Uint8Array(0);
  while (scope.isOpen()) {
    const { value: frame } = await reader.read();
    if (!frame) return;
    try {
      const { width, height } = frame.visibleRect ?? WEBCAM_FORMAT;
      if (data.length !== width * height * 4) data = new Uint8Array(width * height * 4);
      await frame.copyTo(data, { format: 'RGBA' });
      onImage({ data, width, height }, frame.timestamp / 1000);
    } finally {
      frame.close();
    }
  }
  await reader.cancel();
}

/** Reads each frame that a video element presents. Frames are lost while the page is busy. */
async function readPresentedFrames(
  track: MediaStreamTrack,
  scope: Scope,
  onImage: ImageListener
): Promise<void> {
  const { width, height } = WEBCAM_FORMAT;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas.getContext("2d") returned null');
  const video = document.createElement('video');

  const handleFrame: VideoFrameRequestCallback = (_nowMs, metadata) => {
    if (!scope.isOpen()) return;
    video.requestVideoFrameCallback(handleFrame);
    context.drawImage(video, 0, 0, width, height);
    onImage(
      context.getImageData(0, 0, width, height),
      metadata.captureTime ?? metadata.presentationTime
    );
  };

  video.muted = true;
  video.playsInline = true;
  video.srcObject = new MediaStream([track]);
  video.requestVideoFrameCallback(handleFrame);
  await video.play();
  scope.addCleanup(() => video.pause());
}

/** Reports the channel means and capture time of each frame of `track`, until `scope` closes. */
export function readTrackFrames(
  track: MediaStreamTrack,
  scope: Scope,
  onMeans: MeansListener
): Promise<void> {
  const readFrames =
    typeof MediaStreamTrackProcessor === 'undefined' ? readPresentedFrames : readQueuedFrames;
  return readFrames(track, scope, ({ data, width, height }, captureTimeMs) => {
    const means = computeChannelMeans(data, {
      width,
      height,
      bytesPerRow: width * 4,
      bytesPerPixel: 4,
      channelOrder: 'rgb',
    });
    if (means && scope.isOpen()) onMeans(means, captureTimeMs);
  });
}
