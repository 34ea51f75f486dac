import type { GuidanceLine, PhaseKind, SessionContent } from '@/lib/program/programTypes';
import { getGuidanceLines } from '@/lib/program/sessionContent';
import { estimateSpeechMs } from '@/lib/speech/speechDuration';

import { getNextCycleStartMs, getPhaseIndex, type SessionPlan } from './sessionPlan';

const COUNTED_BREATH_COUNT = 3;
const CLOSING_BREATH_COUNT = 2;
/** The shortest gap between two lines that has room for a band line in its middle. */
const MIN_BAND_SLOT_GAP_MS = 50_000;
/** In the other phases a band line would interrupt a memory that the user is holding. */
const BAND_LINE_PHASES: readonly PhaseKind[] = ['breath', 'visualize'];

export const RESET_STEPS = ['notice', 'dontFeed', 'letPass'] as const;
export type ResetStep = (typeof RESET_STEPS)[number];

/** The step that each of a reset script's four lines introduces. */
const RESET_STEP_BY_LINE: readonly ResetStep[] = ['notice', ...RESET_STEPS];

export type ScheduledLine = {
  atMs: number;
  text: string;
  /** Replaces `text` while the screen does not show the user's own heart. */
  noHeartText?: string;
  /** When the caption is removed. The default is the end of the phase. */
  captionEndMs?: number;
  resetStep?: ResetStep;
};

export type GuidanceSchedule = {
  /** Ordered by `atMs`, which is a whole number of seconds. */
  lines: ScheduledLine[];
  /** Breath steps that start in this range are counted aloud, unless a line is being spoken. */
  countRange: { startMs: number; endMs: number };
  /** Positions at which a line about the live coherence band may be spoken. */
  bandSlotsMs: number[];
};

export type QuickResetContent = { opening: string; lines: string[] };

function scheduleLine(plan: SessionPlan, line: GuidanceLine, atMs: number): ScheduledLine {
  if (typeof line === 'string') return { atMs, text: line };
  const text = plan.pattern.holdMs === 0 ? (line.noHold ?? line.text) : line.text;
  return { atMs, text, noHeartText: line.noHeart };
}

function getLineEndMs({ atMs, text, noHeartText = '' }: ScheduledLine, rate: number): number {
  const durationMs = Math.max(estimateSpeechMs(text, rate), estimateSpeechMs(noHeartText, rate));
  return atMs + Math.ceil(durationMs / 1000) * 1000;
}

/** Returns the cycle start nearest to `fraction` of the way between two cycle starts. */
function interpolateCycleStart(
  { cycleMs }: SessionPlan,
  startMs: number,
  endMs: number,
  fraction: number
): number {
  return startMs + Math.round((fraction * (endMs - startMs)) / cycleMs) * cycleMs;
}

export function createDailySchedule(
  plan: SessionPlan,
  content: SessionContent,
  options: { voiceRate: number; countsEveryBreath: boolean }
): GuidanceSchedule {
  let openingEndMs = 0;
  const openingLines = content.opening.map((line) => {
    const scheduled = scheduleLine(plan, line, openingEndMs);
    openingEndMs = getLineEndMs(scheduled, options.voiceRate);
    return scheduled;
  });
  const countStartMs = getNextCycleStartMs(plan, openingEndMs);
  const countEndMs = countStartMs + COUNTED_BREATH_COUNT * plan.cycleMs;
  const closingStartMs = plan.totalMs - CLOSING_BREATH_COUNT * plan.cycleMs;

  function spreadLines(lines: GuidanceLine[], startMs: number, endMs: number): ScheduledLine[] {
    return lines.map((line, index) =>
      scheduleLine(plan, line, interpolateCycleStart(plan, startMs, endMs, index / lines.length))
    );
  }

  const phaseLines = plan.phases.flatMap((phase, phaseIndex) => {
    const lines = spreadLines(
      getGuidanceLines(content.phases[phaseIndex].scriptKey),
      Math.max(countEndMs, getNextCycleStartMs(plan, phase.startMs)),
      Math.min(closingStartMs, getNextCycleStartMs(plan, phase.endMs))
    );
    if (phase.kind !== 'reset') return lines;
    return lines.map((line, index) => ({ ...line, resetStep: RESET_STEP_BY_LINE[index] }));
  });

  const bandSlotsMs = phaseLines.slice(0, -1).flatMap(({ atMs }, index) => {
    const { kind } = plan.phases[getPhaseIndex(plan, atMs)];
    const nextAtMs = phaseLines[index + 1].atMs;
    const isEligible = BAND_LINE_PHASES.includes(kind) && nextAtMs - atMs >= MIN_BAND_SLOT_GAP_MS;
    return isEligible ? [interpolateCycleStart(plan, atMs, nextAtMs, 0.5)] : [];
  });

  return {
    lines: [
      ...openingLines,
      ...phaseLines,
      ...spreadLines(content.closing, closingStartMs, plan.totalMs),
    ],
    countRange: {
      startMs: countStartMs,
      endMs: options.countsEveryBreath ? plan.totalMs : countEndMs,
    },
    bandSlotsMs,
  };
}

/** Counts every step, and spreads the lines over the exhales from the first to the last. */
export function createQuickResetSchedule(
  plan: SessionPlan,
  content: QuickResetContent
): GuidanceSchedule {
  const { leadInMs, totalMs, cycleMs, pattern } = plan;
  const exhaleLines = content.lines.map((text, index) => {
    const fraction = index / (content.lines.length - 1);
    const cycleStartMs = interpolateCycleStart(plan, leadInMs, totalMs - cycleMs, fraction);
    const captionEndMs = cycleStartMs + cycleMs;
    return { atMs: captionEndMs - pattern.exhaleMs, text, captionEndMs };
  });
  return {
    lines: leadInMs > 0 ? [{ atMs: 0, text: content.opening }, ...exhaleLines] : exhaleLines,
    countRange: { startMs: 0, endMs: totalMs },
    bandSlotsMs: [],
  };
}

export function getResetStep(schedule: GuidanceSchedule, positionMs: number): ResetStep {
  const line = schedule.lines.findLast(({ atMs, resetStep }) => resetStep && atMs <= positionMs);
  return line?.resetStep ?? 'notice';
}
