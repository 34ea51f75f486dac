import type { Clock } from '@/lib/clock';

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getDate: () => new Date(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
