import { createBrowserCamera, type CameraInput } from '@/dev/camera/browserCamera';
import type { ChannelFrame } from '@/lib/signal/channelFrame';
import { createFakeClock } from '@/test/fakes/fakeClock';

const RECORDING: CameraInput = {
  kind: 'recording',
  frames: [500, 520, 570].map((timestampMs, index) => ({
    timestampMs,
    red: index,
    green: 0,
    blue: 0,
  })),
};

function startCapture(input: CameraInput) {
  const clock = createFakeClock();
  const camera = createBrowserCamera(clock);
  const frames: ChannelFrame[] = [];
  const torchStates: boolean[] = [];
  camera.setInput(input);
  camera.onTorchChange((isOn) => torchStates.push(isOn));
  const capture = camera.startCapture({
    onFrame: (frame) => frames.push(frame),
    onError: jest.fn(),
  });
  return { clock, camera, capture, frames, torchStates };
}

test('a recording loops at its recorded spacing', () => {
  const { clock, frames } = startCapture(RECORDING);
  clock.advanceTime(140);
  expect(frames.map(({ timestampMs }) => Math.round(timestampMs))).toEqual([0, 20, 70, 103, 123]);
  expect(frames.map(({ red }) => red)).toEqual([0, 1, 2, 0, 1]);
});

test.each<CameraInput>([{ kind: 'synthetic' }, { kind: 'noFinger' }, RECORDING])(
  'input $kind delivers the same frames under a coarse timer',
  (input) => {
    const [fine, coarse] = [startCapture(input), startCapture(input)];
    fine.clock.advanceTime(5010);
    coarse.clock.stallTimers(5010);
    coarse.clock.advanceTime(0);
    expect(fine.frames.length).toBeGreaterThan(140);
    expect(coarse.frames.slice(0, fine.frames.length)).toEqual(fine.frames);
  }
);

test('the input changes during a capture without toggling the torch', () => {
  const { clock, camera, capture, frames, torchStates } = startCapture({ kind: 'synthetic' });
  clock.advanceTime(1010);
  frames.length = 0;
  camera.setInput(RECORDING);
  clock.advanceTime(40);
  capture.stop();
  expect(frames).toMatchObject([
    { timestampMs: 1010, red: 0 },
    { timestampMs: 1030, red: 1 },
  ]);
  expect(torchStates).toEqual([true, false]);
  expect(clock.getTimerCount()).toBe(0);
});

test('an empty recording is rejected', () => {
  expect(() => startCapture({ kind: 'recording', frames: [] })).toThrow(RangeError);
});
