import type { Clock } from '@/lib/clock';

type Timer = { dueMs: number; intervalMs: number | null; callback: () => void };

const MICROTASK_FLUSH_COUNT = 30;

export async function flushMicrotasks() {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index++) await Promise.resolve();
}

/** A clock that moves only when the test advances it. */
export function createFakeClock(startDate = new Date(2027, 0, 4, 7, 0)) {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let wallOffsetMs = startDate.getTime();

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null) {
    const timer = { dueMs: monotonicMs + Math.max(0, delayMs), intervalMs, callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  /** Runs the earliest timer due by `endMs`. Without one, moves to `endMs` and returns false. */
  function runNextTimer(endMs: number) {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueMs <= endMs && (!next || timer.dueMs < next.dueMs)) next = timer;
    }
    monotonicMs = Math.max(monotonicMs, next?.dueMs ?? endMs);
    if (!next) return false;
    if (next.intervalMs === null) timers.delete(next);
    else next.dueMs = monotonicMs + next.intervalMs;
    next.callback();
    return true;
  }

  const clock: Clock = {
    getMonotonicMs: () => monotonicMs,
    getDate: () => new Date(wallOffsetMs + monotonicMs),
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
  };

  return {
    ...clock,
    advanceTime(durationMs: number) {
      const endMs = monotonicMs + durationMs;
      while (runNextTimer(endMs));
    },
    /** Like `advanceTime`, and lets pending promises settle around each timer. */
    async advanceTimeAsync(durationMs: number) {
      const endMs = monotonicMs + durationMs;
      do await flushMicrotasks();
      while (runNextTimer(endMs));
    },
    /** Moves time without running timers. The overdue ones run on the next advance. */
    stallTimers(durationMs: number) {
      monotonicMs += durationMs;
    },
    /** Changes the wall clock only. */
    setDate(date: Date) {
      wallOffsetMs = date.getTime() - monotonicMs;
    },
    getTimerCount: () => timers.size,
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
