import type { PhaseKind, PhaseSpec } from '@/lib/program/programTypes';

import {
  BREATH_PATTERNS,
  getCycleMs,
  type BreathPattern,
  type BreathPatternId,
  type BreathStep,
} from './breathPattern';

export type PlannedPhase = { kind: PhaseKind; startMs: number; endMs: number };

/** A session's timeline. Every boundary in it is a whole number of seconds. */
export type SessionPlan = {
  pattern: BreathPattern;
  cycleMs: number;
  totalMs: number;
  /** Time before the first inhale, chosen so that the session ends with an exhale. */
  leadInMs: number;
  phases: PlannedPhase[];
};

export function createSessionPlan(
  phaseSpecs: readonly Pick<PhaseSpec, 'kind' | 'seconds'>[],
  patternId: BreathPatternId
): SessionPlan {
  let totalMs = 0;
  const phases = phaseSpecs.map(({ kind, seconds }) => {
    const startMs = totalMs;
    totalMs += seconds * 1000;
    return { kind, startMs, endMs: totalMs };
  });
  const pattern = BREATH_PATTERNS[patternId];
  const cycleMs = getCycleMs(pattern);
  return { pattern, cycleMs, totalMs, leadInMs: totalMs % cycleMs, phases };
}

export function getPhaseIndex(plan: SessionPlan, positionMs: number): number {
  const phaseIndex = plan.phases.findIndex((phase) => positionMs < phase.endMs);
  return phaseIndex === -1 ? plan.phases.length - 1 : phaseIndex;
}

/** Returns the start of the cycle that contains `positionMs`, or 0 during the lead-in. */
export function getCycleStartMs({ leadInMs, cycleMs }: SessionPlan, positionMs: number): number {
  return Math.max(0, leadInMs + Math.floor((positionMs - leadInMs) / cycleMs) * cycleMs);
}

/** Returns the first cycle start at or after `positionMs`. */
export function getNextCycleStartMs(
  { leadInMs, cycleMs }: SessionPlan,
  positionMs: number
): number {
  return leadInMs + Math.ceil((positionMs - leadInMs) / cycleMs) * cycleMs;
}

/** Returns null during the lead-in. */
export function getBreathStep(plan: SessionPlan, positionMs: number): BreathStep | null {
  if (positionMs < plan.leadInMs) return null;
  const offsetMs = positionMs - getCycleStartMs(plan, positionMs);
  if (offsetMs < plan.pattern.inhaleMs) return 'inhale';
  return offsetMs < plan.pattern.inhaleMs + plan.pattern.holdMs ? 'hold' : 'exhale';
}
