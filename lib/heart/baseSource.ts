import { createEmitter } from '@/lib/emitter';
import { createScope, type Scope } from '@/lib/scope';
import type { LiveSample } from '@/lib/signal/liveSample';

import { isRecoverableError, type HeartSource, type HeartSourceError } from './heartSource';
import { tryOperation } from './redactedLog';
import {
  getStartBlocker,
  guardAccess,
  type SourceAccess,
  type SourceErrorCode,
} from './sourceAccess';

/** The period from one `start` to the next `stop` or fatal error. It emits nothing once closed. */
export interface SourceRun extends Scope {
  emitSample(sample: LiveSample): void;
  /** Closes the run first, unless `code` is `signalLost` or `interrupted`. */
  emitError(code: SourceErrorCode): void;
}

/**
 * Implements the start and stop rules of `HeartSource`. `beginRun` is called once for each start
 * that `access` allows, and registers whatever it acquires with `run.addCleanup`.
 */
export function createBaseSource(
  sourceName: string,
  access: SourceAccess,
  beginRun: (run: SourceRun) => void
): HeartSource {
  const samples = createEmitter<LiveSample>();
  const errors = createEmitter<HeartSourceError>();
  let current: { run: SourceRun; startup: Promise<void> } | null = null;

  function createRun(): SourceRun {
    const scope = createScope();
    return {
      ...scope,
      emitSample(sample) {
        if (scope.isOpen()) samples.emit(sample);
      },
      emitError(code) {
        if (!scope.isOpen()) return;
        if (!isRecoverableError(code)) scope.close();
        errors.emit({ code });
      },
    };
  }

  async function startRun(run: SourceRun): Promise<void> {
    const hasSucceeded = await tryOperation(`${sourceName}.start`, async () => {
      const blocker = getStartBlocker(await access.getAvailability());
      if (blocker) run.emitError(blocker);
      else if (run.isOpen()) beginRun(run);
    });
    if (!hasSucceeded) run.emitError('failed');
  }

  return {
    ...guardAccess(sourceName, access),
    start() {
      if (!current?.run.isOpen()) {
        const run = createRun();
        current = { run, startup: startRun(run) };
      }
      return current.startup;
    },
    async stop() {
      current?.run.close();
    },
    onSample: samples.subscribe,
    onError: errors.subscribe,
  };
}
