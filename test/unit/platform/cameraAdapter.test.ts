import { createCameraSource } from '@/lib/heart/cameraSource';
import type { ChannelFrame } from '@/lib/signal/channelFrame';
import { createCameraAdapter } from '@/platform/camera/cameraAdapter';
import { createTorchControl } from '@/platform/camera/torchControl';
import { createFakeClock, flushMicrotasks } from '@/test/fakes/fakeClock';
import { CAMERA_OPEN_DELAY_MS, createFakeVisionCamera } from '@/test/fakes/fakeVisionCamera';
import { captureWarnings, computeDifferences, recordEvents } from '@/test/unit/heart/sourceEvents';

const warnings = captureWarnings();

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  const [lowStrength, mediumStrength, highStrength] =
    platform === 'ios' ? [0.1, 0.25, 0.6] : [2, 4, 9];

  function createContext() {
    const clock = createFakeClock();
    const fake = createFakeVisionCamera(clock, platform);
    const adapter = createCameraAdapter(fake.library, clock);
    const source = createCameraSource(adapter, clock);
    async function runSource(durationMs = 1000) {
      await source.start();
      await clock.advanceTimeAsync(durationMs);
    }
    return { ...fake, ...recordEvents(source), clock, adapter, source, runSource };
  }

  test('only requestAccess prompts', async () => {
    const { source, state, runSource, errorCodes } = createContext();
    state.permissionStatus = 'not-determined';
    expect(await source.getAvailability()).toBe('needsPermission');
    await runSource();
    expect(errorCodes).toEqual(['notPermitted']);
    expect(state.promptCount).toBe(0);
    expect(await source.requestAccess()).toBe('available');
  });

  test('a refusal reads notPermitted until access is granted in the settings', async () => {
    const { source, state } = createContext();
    state.permissionStatus = 'not-determined';
    state.isPromptAccepted = false;
    expect(await source.requestAccess()).toBe('notPermitted');
    expect(await source.getAvailability()).toBe('notPermitted');
    state.permissionStatus = 'authorized';
    expect(await source.getAvailability()).toBe('available');
  });

  test.each(['torch', 'rear camera'])(
    'a phone with no %s is unsupported and shows no prompt',
    async (part) => {
      const { source, state, device } = createContext();
      state.permissionStatus = 'not-determined';
      device.hasTorch = part !== 'torch';
      state.hasBackCamera = part !== 'rear camera';
      expect(await source.requestAccess()).toBe('unsupported');
      expect(state.promptCount).toBe(0);
    }
  );

  test('configures 30 fps and allows haptics', async () => {
    const { session, runSource } = createContext();
    const configure = jest.spyOn(session, 'configure');
    await runSource();
    const [[connection], configuration] = configure.mock.calls[0];
    expect(connection.constraints[0]).toEqual({ fps: 30 });
    expect(configuration).toEqual({ allowHapticsAndSystemSoundsPlayback: true });
  });

  test.each([
    ['rgb-bgra-8-bit', 4, 0],
    ['rgb-bgra-8-bit', 4, 32],
    ['rgb-rgba-8-bit', 4, 0],
    ['rgb-rgba-8-bit', 4, 12],
    ['rgb-rgb-8-bit', 4, 0],
    ['rgb-rgb-8-bit', 3, 4],
  ] as const)(
    'reads %s with %d bytes a pixel and %d of padding',
    async (pixelFormat, bytesPerPixel, paddingLength) => {
      const { clock, adapter, state } = createContext();
      const means = { red: 200.25, green: 40.5, blue: 10 };
      const frames: ChannelFrame[] = [];
      state.layout = { pixelFormat, bytesPerPixel, paddingLength };
      state.generateFrame = () => means;
      adapter.startCapture({ onFrame: (frame) => frames.push(frame), onError: jest.fn() });
      await clock.advanceTimeAsync(1010);
      expect(frames.at(-1)).toEqual({ ...means, timestampMs: expect.closeTo(1000) });
      for (const spacingMs of computeDifferences(frames.map(({ timestampMs }) => timestampMs))) {
        expect(spacingMs).toBeCloseTo(1000 / 30);
      }
      expect(state.scheduledValues.at(-1)).toEqual({ ...means, captureTimeMs: expect.any(Number) });
      expect(state.undisposedFrameCount).toBe(0);
    }
  );

  test.each(['format', 'buffer'])(
    'frames with an unreadable %s are disposed and end the run',
    async (cause) => {
      const { state, runSource, errorCodes } = createContext();
      if (cause === 'format') state.layout.pixelFormat = 'private';
      else state.isBufferReadable = false;
      await runSource(2000);
      expect(errorCodes).toEqual(['failed']);
      expect(state).toMatchObject({ undisposedFrameCount: 0, torchStrength: 0, isRunning: false });
    }
  );

  test('the torch returns after each start, and each stop requests off synchronously', async () => {
    const { source, state, controller, runSource } = createContext();
    const setTorchMode = jest.spyOn(controller, 'setTorchMode');
    for (let runCount = 1; runCount <= 3; runCount++) {
      await runSource();
      expect(state.torchStrength).toBe(lowStrength);
      void source.stop();
      expect(setTorchMode.mock.calls).toEqual(Array(runCount).fill(['off']));
    }
    expect(state.runtimeCount).toBe(1);
  });

  test('the torch returns after a restart during which the camera never closed', async () => {
    const { source, state, session, runSource } = createContext();
    jest.spyOn(session, 'stop').mockResolvedValue();
    await runSource();
    await source.stop();
    expect(state.torchStrength).toBe(0);
    await runSource();
    expect(state.torchStrength).toBe(lowStrength);
  });

  test('a torch request that completes after disableTorch leaves the torch off', async () => {
    const { clock, state, controller } = createContext();
    state.isRunning = true;
    const torch = createTorchControl(controller, platform, clock);
    torch.enableTorch(0.1, jest.fn());
    torch.disableTorch();
    await flushMicrotasks();
    expect(state.torchStrength).toBe(0);
  });

  test('a rejected torch request is retried at the same level', async () => {
    const { state, runSource, errorCodes } = createContext();
    state.torchRejectionCount = 3;
    await runSource();
    expect(state.torchStrength).toBe(lowStrength);
    expect(errorCodes).toEqual([]);
  });

  test('a stop cancels torch retries', async () => {
    const { clock, source, state, runSource } = createContext();
    state.torchRejectionCount = 1;
    await runSource(CAMERA_OPEN_DELAY_MS + 50);
    await source.stop();
    expect(clock.getTimerCount()).toBe(0);
  });

  test('a torch that never turns on ends the run', async () => {
    const { state, runSource, errorCodes } = createContext();
    state.torchRejectionCount = Infinity;
    await runSource(5000);
    expect(errorCodes).toEqual(['failed']);
    expect(state.isRunning).toBe(false);
  });

  test('a torch without levels is turned on plainly', async () => {
    const { state, device, runSource } = createContext();
    device.supportsTorchStrength = false;
    await runSource();
    expect(state.torchStrength).toBe(device.maxTorchStrength);
    expect(warnings).toEqual([]);
  });

  test('the torch level rises for a dim fingertip, but not for a dark room', async () => {
    const { state, runSource } = createContext();
    state.generateFrame = () => ({ red: 6, green: 6, blue: 5 });
    await runSource(6000);
    expect(state.torchStrength).toBe(lowStrength);
    state.generateFrame = () => ({ red: 15, green: 1, blue: 1 });
    await runSource(2500);
    expect(state.torchStrength).toBe(mediumStrength);
    await runSource(10_000);
    expect(state.torchStrength).toBe(highStrength);
  });

  test('the torch and the exposure lock return after an interruption', async () => {
    const { state, runSource, startInterruption, endInterruption, errorCodes } = createContext();
    await runSource(10_000);
    expect(state.isExposureLocked).toBe(true);
    startInterruption();
    await runSource();
    endInterruption();
    await runSource(100);
    expect(errorCodes).toEqual(['interrupted']);
    expect(state).toMatchObject({ torchStrength: lowStrength, isExposureLocked: true });
    expect(warnings).toEqual([]);
  });

  test('a lock that throws synchronously does not stop the pulse', async () => {
    const { device, controller, runSource, samples, errorCodes } = createContext();
    device.supportsExposureLocking = true;
    jest.spyOn(controller, 'lockCurrentExposure').mockImplementation(() => {
      throw new Error('not supported');
    });
    await runSource(14_000);
    expect(samples.length).toBeGreaterThan(0);
    expect(errorCodes).toEqual([]);
    expect(warnings).toEqual(['camera.setExposureLocked failed: Error']);
  });

  test('a failed configuration and a session error each end one run only', async () => {
    const { session, state, runSource, emitError, errorCodes } = createContext();
    jest.spyOn(session, 'configure').mockRejectedValueOnce(new Error('camera in use'));
    await runSource();
    await runSource();
    emitError(new Error('camera disabled'));
    expect(state).toMatchObject({ isRunning: false, torchStrength: 0 });
    await runSource();
    expect(errorCodes).toEqual(['failed', 'failed']);
    expect(state.torchStrength).toBe(lowStrength);
    expect(warnings).toEqual(['camera.start failed: Error', 'camera.session failed: Error']);
  });
});
