import type { Scope } from '@/lib/scope';
import { computeChannelMeans, type ChannelMeans } from '@/lib/signal/channelMeans';

/** The format requested from the browser. A small frame is enough for channel means. */
export const WEBCAM_FORMAT = { width: 64, height: 48, frameRate: 30 } as const;

/** Frames that the browser queues while the worker is busy. */
const MAX_QUEUED_FRAME_COUNT = 10;

type MeansListener = (means: ChannelMeans, captureTimeMs: number) => void;
type RgbaImage = { data: Uint8Array | Uint8ClampedArray; width: number; height: number };
type CopiedFrame = { data: Uint8Array; init: VideoFrameBufferInit };
type ImageListener = (image: RgbaImage, captureTimeMs: number) => void;

/** Chromium only, and absent from TypeScript's DOM types. */
declare const MediaStreamTrackProcessor: new (options: {
  track: MediaStreamTrack;
  maxBufferSize: number;
}) => { readable: ReadableStream<VideoFrame> };

/** Receives a stream of `VideoFrame`s, and posts each one back as a `CopiedFrame`. */
const COPY_WORKER_SOURCE = `
onmessage = async ({ data: frames }) => {
  try {
    for await (const frame of frames) {
      const { format, timestamp, colorSpace, visibleRect } = frame;
      const data = new Uint8Array(frame.allocationSize());
      await frame.copyTo(data).finally(() => frame.close());
      const size = { codedWidth: visibleRect.width, codedHeight: visibleRect.height };
      const init = { ...size, format, timestamp, colorSpace: colorSpace.toJSON() };
      postMessage({ data, init }, [data.buffer]);
    }
  } catch (error) {
    reportError(error);
  }
};`;

/** Runs on the main thread, because in a worker the conversion stalls while the page is busy. */
async function convertFrame(copy: CopiedFrame, onImage: ImageListener): Promise<void> {
  const { codedWidth: width, codedHeight: height, timestamp } = copy.init;
  const frame = new VideoFrame(copy.data, copy.init);
  const data = new Uint8Array(width * height * 4);
  await frame.copyTo(data, { format: 'RGBA' }).finally(() => frame.close());
  onImage({ data, width, height }, timestamp / 1000);
}

/**
 * The camera drops frames while more than a few are open. A worker closes each one promptly, so a
 * busy main thread delays frames without losing them.
 */
function readFramesInWorker(
  track: MediaStreamTrack,
  scope: Scope,
  onImage: ImageListener
): Promise<void> {
  return new Promise((resolve, reject) => {
    const { readable } = new MediaStreamTrackProcessor({
      track,
      maxBufferSize: MAX_QUEUED_FRAME_COUNT,
    });
    const workerUrl = URL.createObjectURL(
      new Blob([COPY_WORKER_SOURCE], { type: 'text/javascript' })
    );
    const worker = new Worker(workerUrl);
    worker.onmessage = ({ data }: MessageEvent<CopiedFrame>) => {
      convertFrame(data, onImage).catch(reject);
    };
    worker.onerror = () => reject(new Error('The frame copy worker failed'));
    worker.postMessage(readable, [readable]);
    scope.addCleanup(() => {
      worker.terminate();
      URL.revokeObjectURL(workerUrl);
      resolve();
    });
  });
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
    typeof MediaStreamTrackProcessor === 'undefined' ? readPresentedFrames : readFramesInWorker;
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
