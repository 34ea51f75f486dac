import type { CancelTimer, Clock } from '@/lib/clock';

import type { Player } from './audioLibrary';

const POLL_INTERVAL_MS = 250;
/** `playing` can be false for an instant at the loop boundary, so one poll is not enough. */
const STOPPED_POLL_THRESHOLD = 2;

export interface InterruptionMonitor {
  /** Idempotent. Also restarts the loop after an interruption. */
  start(): void;
  stop(): void;
}

/**
 * expo-audio sends no interruption event, but it pauses its players. The monitor loops a silent
 * player, and calls `onInterruption` once each time that it changes from playing to stopped.
 */
export function createInterruptionMonitor(
  createSilentPlayer: () => Player,
  clock: Clock,
  onInterruption: () => void
): InterruptionMonitor {
  let player: Player | null = null;
  let cancelPolling: CancelTimer | null = null;
  /** Consecutive polls without playback, or null until playback has been observed. */
  let stoppedPollCount: number | null = null;

  function pollPlayer(): void {
    if (player?.playing) {
      stoppedPollCount = 0;
    } else if (stoppedPollCount !== null && ++stoppedPollCount === STOPPED_POLL_THRESHOLD) {
      onInterruption();
    }
  }

  return {
    start() {
      player ??= createSilentPlayer();
      cancelPolling ??= clock.setInterval(pollPlayer, POLL_INTERVAL_MS);
      if (player.playing) return;
      stoppedPollCount = null;
      player.loop = true;
      player.play();
    },
    stop() {
      const stoppedPlayer = player;
      cancelPolling?.();
      cancelPolling = null;
      player = null;
      // The library resumes an interrupted player even after pause(), so it is also removed.
      stoppedPlayer?.pause();
      stoppedPlayer?.remove();
      stoppedPlayer?.release();
    },
  };
}
