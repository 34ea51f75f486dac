import { getLocalDate } from '@/lib/localDate';
import type { Checkpoint } from '@/lib/persistence/schemas';
import { getProgramPosition } from '@/lib/program/programPosition';
import type { AppServices } from '@/lib/services';
import { createSessionProgress, type SessionProgress } from '@/lib/session/sessionProgress';
import { createDailyRun, createQuickResetRun, type SessionRun } from '@/lib/session/sessionRun';
import type { SourceKind } from '@/lib/sourceKind';

import type { DataStores } from './dataStores';
import type { SummaryStore } from './summaryStore';

const CHECKPOINT_INTERVAL_MS = 10_000;

export type RecorderStores = Pick<DataStores, 'practice' | 'settings'> & { summary: SummaryStore };

/** A session that is about to start, with the function that stores its progress. */
export type SessionRecorder = {
  run: SessionRun;
  initialProgress: SessionProgress;
  recordProgress: (progress: SessionProgress, activeSource: SourceKind | null) => void;
};

/** Continues the stored checkpoint if there is one, so a new session never overwrites it. */
export function createDailyRecorder(
  { clock, createId }: Pick<AppServices, 'clock' | 'createId'>,
  stores: RecorderStores,
  initialSource: SourceKind
): SessionRecorder {
  const { checkpoint: recovered, sessionLogs, saveCheckpoint } = stores.practice.getState();
  const { settings } = stores.settings.getState();
  const startDate = clock.getDate();
  const identity = recovered ?? {
    sessionId: createId(),
    dayNumber: getProgramPosition(sessionLogs).currentDay,
    startedAt: startDate.toISOString(),
    localDate: getLocalDate(startDate),
  };
  const run = createDailyRun(identity.dayNumber, sessionLogs, settings);
  let wasSimulated = recovered?.source === 'simulated';
  let savedAtMs = -Infinity;

  return {
    run,
    initialProgress: createSessionProgress(run.plan, recovered ?? undefined),
    recordProgress({ status, timestampMs, reachedPositionMs, practisedMsByPhase }, activeSource) {
      wasSimulated ||= activeSource === 'simulated';
      if (status === 'running' && timestampMs - savedAtMs < CHECKPOINT_INTERVAL_MS) return;
      savedAtMs = timestampMs;
      const checkpoint: Checkpoint = {
        ...identity,
        // The wall clock may have been set back since the start.
        updatedAt: new Date(
          Math.max(clock.getDate().getTime(), Date.parse(identity.startedAt))
        ).toISOString(),
        reachedPositionMs,
        practisedMsByPhase,
        source: wasSimulated ? 'simulated' : initialSource,
        calm: null,
        isEnded: false,
      };
      if (status === 'ended') stores.summary.getState().openSummary(checkpoint);
      else saveCheckpoint(checkpoint);
    },
  };
}

export function createQuickResetRecorder(
  { clock, createId }: Pick<AppServices, 'clock' | 'createId'>,
  stores: RecorderStores
): SessionRecorder {
  const { resetLogs, saveReset } = stores.practice.getState();
  const run = createQuickResetRun(resetLogs.length, stores.settings.getState().settings);
  const identity = { id: createId(), at: clock.getDate().toISOString() };

  return {
    run,
    initialProgress: createSessionProgress(run.plan),
    recordProgress({ status, planPositionMs }) {
      // A pause also writes the log, since the system may then kill the app.
      if (status === 'running') return;
      saveReset({ ...identity, completed: planPositionMs >= run.plan.totalMs });
    },
  };
}
