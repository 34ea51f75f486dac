import { createAudioAdapter, FOCUS_RELEASE_DELAY_MS } from '@/platform/audio/audioAdapter';
import { createFakeClock, flushMicrotasks } from '@/test/fakes/fakeClock';
import { createFakeExpoAudio } from '@/test/fakes/fakeExpoAudio';

const TONES = { inhale: 1, hold: 2, exhale: 3, end: 4, bandUp: 5, bandDown: 6 };
const SILENCE = 7;

afterEach(() => jest.restoreAllMocks());

function createFixture(platform: 'ios' | 'android') {
  const clock = createFakeClock();
  const device = createFakeExpoAudio(platform);
  const assets = { tones: TONES, silence: SILENCE };
  return { clock, device, audio: createAudioAdapter(device.library, clock, platform, assets) };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  async function createFocusedFixture() {
    const fixture = createFixture(platform);
    const onInterruption = jest.fn();
    const releaseFocus = fixture.audio.acquireFocus(onInterruption);
    await fixture.clock.advanceTimeAsync(1000);
    return { ...fixture, onInterruption, releaseFocus };
  }

  test("plays in silent mode without stopping the user's music", async () => {
    const { device } = await createFocusedFixture();
    expect(device.state).toMatchObject({ mode: { playsInSilentMode: true }, isMusicPlaying: true });
  });

  test('reports each call once to every holder', async () => {
    const { audio, clock, device, onInterruption } = await createFocusedFixture();
    const onOtherInterruption = jest.fn();
    audio.acquireFocus(onOtherInterruption);
    for (const callCount of [1, 2]) {
      await clock.advanceTimeAsync(1000);
      device.startCall();
      await clock.advanceTimeAsync(500);
      expect(onInterruption).toHaveBeenCalledTimes(callCount);
      await clock.advanceTimeAsync(30_000);
      expect(onOtherInterruption).toHaveBeenCalledTimes(callCount);
      device.endCall();
    }
  });

  test('does not report the end of a tone or a gap at the loop boundary', async () => {
    const { audio, clock, device, onInterruption } = await createFocusedFixture();
    const [silentPlayer] = device.getPlayingPlayers();
    audio.playTone('inhale');
    silentPlayer.pause();
    await clock.advanceTimeAsync(250);
    silentPlayer.play();
    device.finishClips();
    await clock.advanceTimeAsync(5000);
    expect(onInterruption).not.toHaveBeenCalled();
  });

  test('keeps monitoring for one holder after another releases twice', async () => {
    const { audio, clock, device, onInterruption } = await createFocusedFixture();
    const releaseOther = audio.acquireFocus(onInterruption);
    releaseOther();
    releaseOther();
    await clock.advanceTimeAsync(FOCUS_RELEASE_DELAY_MS * 2);
    device.startCall();
    await clock.advanceTimeAsync(500);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test('lets the end tone finish after release, then leaves no playback or timer', async () => {
    const { audio, clock, device, releaseFocus } = await createFocusedFixture();
    audio.stopTones();
    audio.playTone('end');
    releaseFocus();
    await clock.advanceTimeAsync(FOCUS_RELEASE_DELAY_MS - 1);
    expect(device.getAudibleAssets()).toEqual([SILENCE, TONES.end]);

    device.finishClips();
    await clock.advanceTimeAsync(1);
    expect(device.getPlayingPlayers()).toEqual([]);
    expect(clock.getTimerCount()).toBe(0);
  });

  test.each([1000, 10_000])('detects a call after a resume %d ms later', async (pauseMs) => {
    const { audio, clock, device, onInterruption, releaseFocus } = await createFocusedFixture();
    releaseFocus();
    device.getPlayingPlayers().forEach((player) => player.pause());
    await clock.advanceTimeAsync(pauseMs);
    audio.acquireFocus(onInterruption);
    await clock.advanceTimeAsync(10_000);
    expect(onInterruption).not.toHaveBeenCalled();

    device.startCall();
    await clock.advanceTimeAsync(500);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test('stays silent when the library resumes its players after a call', async () => {
    const { audio, clock, device, onInterruption, releaseFocus } = await createFocusedFixture();
    onInterruption.mockImplementation(() => {
      audio.stopTones();
      releaseFocus();
    });
    audio.playTone('exhale');
    await flushMicrotasks();
    device.startCall();
    await clock.advanceTimeAsync(30_000);
    device.endCall();
    expect(device.getAudibleAssets()).toEqual([]);
  });

  test('replays a tone that finished or was stopped', async () => {
    const { audio, device } = await createFocusedFixture();
    for (const endTone of [device.finishClips, audio.stopTones, device.finishClips]) {
      audio.playTone('hold');
      await flushMicrotasks();
      expect(device.getAudibleAssets()).toContain(TONES.hold);
      endTone();
    }
  });

  test('stopTones cancels a tone that has not started', async () => {
    const { audio, device } = await createFocusedFixture();
    audio.playTone('inhale');
    audio.stopTones();
    await flushMicrotasks();
    expect(device.getPlayingPlayers()).toMatchObject([{ asset: SILENCE }]);
  });
});

test('logs a playback failure without throwing or reporting an interruption', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { audio, clock, device } = createFixture('ios');
  const onInterruption = jest.fn();
  device.startCall();
  audio.acquireFocus(onInterruption);
  audio.playTone('inhale');
  await clock.advanceTimeAsync(5000);
  expect(warn).toHaveBeenCalledWith('audio.playTone failed: Session activation failed');
  expect(onInterruption).not.toHaveBeenCalled();
});
