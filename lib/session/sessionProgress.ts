import {
  getCycleStartMs,
  getNextCycleStartMs,
  getPhaseIndex,
  type SessionPlan,
} from './sessionPlan';

/** The part of the progress that a checkpoint keeps. */
export type SessionCredit = {
  /** The furthest position reached. Time before it is never credited again. */
  reachedPositionMs: number;
  practisedMsByPhase: number[];
};

export type SessionProgress = SessionCredit & {
  status: 'running' | 'paused' | 'ended';
  planPositionMs: number;
  /** Monotonic time of the last event. */
  timestampMs: number;
};

export type SessionEventType = 'tick' | 'pause' | 'resume' | 'skip' | 'end';
export type SessionEvent = { type: SessionEventType; timestampMs: number };

/** Returns a paused session, which a `resume` event starts. */
export function createSessionProgress(plan: SessionPlan, credit?: SessionCredit): SessionProgress {
  const reachedPositionMs = credit?.reachedPositionMs ?? 0;
  return {
    status: 'paused',
    planPositionMs: reachedPositionMs,
    timestampMs: 0,
    reachedPositionMs,
    practisedMsByPhase: plan.phases.map((_, index) => credit?.practisedMsByPhase[index] ?? 0),
  };
}

function moveToPosition(
  plan: SessionPlan,
  progress: SessionProgress,
  planPositionMs: number
): SessionProgress {
  return {
    ...progress,
    status: planPositionMs >= plan.totalMs ? 'ended' : progress.status,
    planPositionMs,
    reachedPositionMs: Math.max(progress.reachedPositionMs, planPositionMs),
  };
}

function advanceProgress(
  plan: SessionPlan,
  progress: SessionProgress,
  timestampMs: number
): SessionProgress {
  if (progress.status !== 'running') return { ...progress, timestampMs };
  const elapsedMs = timestampMs - progress.timestampMs;
  const positionMs = Math.min(plan.totalMs, progress.planPositionMs + elapsedMs);
  const practisedMsByPhase = plan.phases.map(({ startMs, endMs }, phaseIndex) => {
    const addedMs = Math.min(positionMs, endMs) - Math.max(progress.reachedPositionMs, startMs);
    return progress.practisedMsByPhase[phaseIndex] + Math.max(0, addedMs);
  });
  return moveToPosition(plan, { ...progress, timestampMs, practisedMsByPhase }, positionMs);
}

export function reduceSessionProgress(
  plan: SessionPlan,
  previous: SessionProgress,
  event: SessionEvent
): SessionProgress {
  const progress = advanceProgress(plan, previous, event.timestampMs);
  if (progress.status === 'ended') return progress;
  switch (event.type) {
    case 'tick':
      return progress;
    case 'pause':
      return { ...progress, status: 'paused' };
    case 'resume':
      if (progress.status === 'running') return progress;
      return moveToPosition(
        plan,
        { ...progress, status: 'running' },
        getCycleStartMs(plan, progress.planPositionMs)
      );
    case 'skip': {
      const phase = plan.phases[getPhaseIndex(plan, progress.planPositionMs)];
      return moveToPosition(plan, progress, getNextCycleStartMs(plan, phase.endMs));
    }
    case 'end':
      return { ...progress, status: 'ended' };
  }
}
