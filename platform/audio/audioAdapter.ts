import type { CancelTimer, Clock } from '@/lib/clock';
import { logFailure, runDetached } from '@/lib/logger';
import type { AudioService } from '@/lib/services';

import type { AudioAssets } from './audioAssets';
import type { AudioLibrary } from './audioLibrary';
import { createInterruptionMonitor } from './interruptionMonitor';
import { createTonePlayer } from './tonePlayer';

/** Longer than every tone. Stopping the monitor deactivates the iOS audio session. */
export const FOCUS_RELEASE_DELAY_MS = 4000;

export function createAudioAdapter(
  library: AudioLibrary,
  clock: Clock,
  platform: 'ios' | 'android',
  assets: AudioAssets
): AudioService {
  const focusHolders = new Set<{ onInterruption: () => void }>();
  const tones = createTonePlayer(library, assets.tones);
  const monitor = createInterruptionMonitor(
    () => library.createAudioPlayer(assets.silence),
    clock,
    () => [...focusHolders].forEach((holder) => holder.onInterruption())
  );
  let cancelRelease: CancelTimer | null = null;

  // Each platform has one mode in which other apps keep playing and a call pauses the players.
  // For a call, iOS `duckOthers` only lowers the volume and Android `mixWithOthers` does nothing.
  const modeConfiguration = library
    .setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      interruptionMode: platform === 'ios' ? 'mixWithOthers' : 'duckOthers',
    })
    .catch((error: unknown) => logFailure('audio.setAudioMode', error));

  /** Runs actions in call order. Playback in the default mode would stop the user's music. */
  function runTaskWhenConfigured(operation: string, action: () => void | Promise<void>): void {
    runDetached(operation, modeConfiguration.then(action));
  }

  return {
    acquireFocus(onInterruption) {
      const holder = { onInterruption };
      focusHolders.add(holder);
      cancelRelease?.();
      runTaskWhenConfigured('audio.startMonitor', monitor.start);
      runTaskWhenConfigured('audio.preloadTones', tones.preloadTones);
      return () => {
        if (!focusHolders.delete(holder) || focusHolders.size > 0) return;
        cancelRelease = clock.setTimeout(
          () => runTaskWhenConfigured('audio.stopMonitor', monitor.stop),
          FOCUS_RELEASE_DELAY_MS
        );
      };
    },
    playTone: (name) => runTaskWhenConfigured('audio.playTone', () => tones.playTone(name)),
    stopTones: () => runTaskWhenConfigured('audio.stopTones', tones.stopTones),
  };
}
