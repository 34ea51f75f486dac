import liveGuidance from '@/content/guidance/live.json';
import { commonStrings } from '@/content/strings/common';
import { playerStrings } from '@/content/strings/player';
import { formatCountdown } from '@/lib/format';
import { getBreathStep, getPhaseIndex, type PlannedPhase } from '@/lib/session/sessionPlan';
import type { ActiveSession } from '@/store/sessionStore';

export type SessionDisplay = {
  phase: PlannedPhase;
  title: string;
  countdown: string;
  stepLabel: string;
  isPaused: boolean;
};

export function getSessionDisplay({ kind, plan, progress }: ActiveSession): SessionDisplay {
  const phase = plan.phases[getPhaseIndex(plan, progress.planPositionMs)];
  const step = getBreathStep(plan, progress.planPositionMs);
  const runningLabel = step ? liveGuidance.count[step] : playerStrings.leadIn;
  const isPaused = progress.status === 'paused';
  return {
    phase,
    title: kind === 'quickReset' ? commonStrings.quickReset : commonStrings.phases[phase.kind],
    countdown: formatCountdown(phase.endMs - progress.planPositionMs),
    stepLabel: isPaused ? playerStrings.paused : runningLabel,
    isPaused,
  };
}
