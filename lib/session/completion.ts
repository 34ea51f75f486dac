import { computeSum } from '@/lib/math';
import type { Checkpoint, SessionLog } from '@/lib/persistence/schemas';
import { getSessionContent } from '@/lib/program/sessionContent';

import { createSessionPlan, type SessionPlan } from './sessionPlan';
import { reduceSessionProgress, type SessionCredit, type SessionProgress } from './sessionProgress';

const COMPLETION_PERCENT = 80;

/** Returns the practised time at which a session or phase of `plannedMs` counts as completed. */
function getRequiredMs(plannedMs: number): number {
  return (plannedMs * COMPLETION_PERCENT) / 100;
}

/** Returns the practised time that completion still needs, or 0 once the session is completed. */
export function getShortfallMs(plan: SessionPlan, credit: SessionCredit): number {
  return Math.max(0, getRequiredMs(plan.totalMs) - computeSum(credit.practisedMsByPhase));
}

export function canComplete(plan: SessionPlan, credit: SessionCredit): boolean {
  return getShortfallMs(plan, credit) <= plan.totalMs - credit.reachedPositionMs;
}

export function wouldSkipPreventCompletion(plan: SessionPlan, progress: SessionProgress): boolean {
  const { timestampMs } = progress;
  const skipped = reduceSessionProgress(plan, progress, { type: 'skip', timestampMs });
  return canComplete(plan, progress) && !canComplete(plan, skipped);
}

export function createSessionLog(checkpoint: Checkpoint): SessionLog {
  // Phase lengths are the same for every breath pattern and maintenance variant.
  const plan = createSessionPlan(getSessionContent(checkpoint.dayNumber, []).phases, 'standard');
  const completedPhases = plan.phases.filter(
    ({ startMs, endMs }, index) =>
      checkpoint.practisedMsByPhase[index] >= getRequiredMs(endMs - startMs)
  );
  return {
    id: checkpoint.sessionId,
    dayNumber: checkpoint.dayNumber,
    mode: checkpoint.dayNumber === null ? 'maintenance' : 'program',
    startedAt: checkpoint.startedAt,
    endedAt: checkpoint.updatedAt,
    localDate: checkpoint.localDate,
    minutes: Math.floor(computeSum(checkpoint.practisedMsByPhase) / 600) / 100,
    phasesCompleted: completedPhases.length,
    source: checkpoint.source,
    calm: checkpoint.calm,
    completed: getShortfallMs(plan, checkpoint) === 0,
  };
}
