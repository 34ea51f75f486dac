/** Owns the timers and subscriptions of one cancellable activity. */
export interface Scope {
  isOpen(): boolean;
  /** Runs `cleanup` on close, or at once if the scope is already closed. */
  addCleanup(cleanup: () => void): void;
  /** Runs the cleanups synchronously, last added first. Idempotent. */
  close(): void;
}

export function createScope(initialCleanups: readonly (() => void)[] = []): Scope {
  const cleanups = [...initialCleanups];
  let isOpen = true;
  return {
    isOpen: () => isOpen,
    addCleanup(cleanup) {
      if (isOpen) cleanups.push(cleanup);
      else cleanup();
    },
    close() {
      isOpen = false;
      while (cleanups.length > 0) cleanups.pop()?.();
    },
  };
}
