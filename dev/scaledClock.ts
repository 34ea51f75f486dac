import type { CancelTimer, Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';

export interface ScaledClock extends Clock {
  /** Also reschedules the timers that are pending. */
  setSpeed(speed: number): void;
}

/** A clock that runs a chosen number of times faster than `base`. */
export function createScaledClock(base: Clock): ScaledClock {
  const speedChanges = createEmitter();
  let speed = 1;
  let changedAtBaseMs = 0;
  let accumulatedOffsetMs = 0;

  const getOffsetMs = (): number =>
    accumulatedOffsetMs + (base.getMonotonicMs() - changedAtBaseMs) * (speed - 1);
  const getMonotonicMs = (): number => base.getMonotonicMs() + getOffsetMs();

  function startTimer(startBaseTimer: () => CancelTimer): CancelTimer {
    let cancelBaseTimer = startBaseTimer();
    const unsubscribe = speedChanges.subscribe(() => {
      cancelBaseTimer();
      cancelBaseTimer = startBaseTimer();
    });
    return () => {
      unsubscribe();
      cancelBaseTimer();
    };
  }

  return {
    getMonotonicMs,
    getDate: () => new Date(base.getDate().getTime() + getOffsetMs()),
    setTimeout(callback, delayMs) {
      const dueMs = getMonotonicMs() + delayMs;
      const cancelTimer = startTimer(() =>
        base.setTimeout(
          () => {
            cancelTimer();
            callback();
          },
          Math.ceil((dueMs - getMonotonicMs()) / speed)
        )
      );
      return cancelTimer;
    },
    setInterval: (callback, intervalMs) =>
      startTimer(() => base.setInterval(callback, intervalMs / speed)),
    setSpeed(nextSpeed) {
      if (nextSpeed === speed) return;
      accumulatedOffsetMs = getOffsetMs();
      changedAtBaseMs = base.getMonotonicMs();
      speed = nextSpeed;
      speedChanges.emit();
    },
  };
}
