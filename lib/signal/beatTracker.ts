import { computeLogDistance } from './statistics';
import { removeBefore } from './timeSeries';
import type { Upstroke } from './upstrokeFinder';

/** Limits of one interval: 222 and 34 bpm. */
export const MIN_INTERVAL_MS = 270;
export const MAX_INTERVAL_MS = 1750;
const MAX_PATH_LENGTH = 33;

/** An upstroke below this strength lowers the score of a path. */
const NEUTRAL_STRENGTH = 0.45;
/** Strength above this earns nothing more, since it is usually movement. */
const MAX_STRENGTH = 1.2;
const STRENGTH_WEIGHT = 3.6;
/** Scale of the log ratio of an interval to the period, in ordinary sinus arrhythmia. */
const RHYTHM_TOLERANCE = 0.16;
/** Weight of the latest interval in the period. */
const PERIOD_GAIN = 0.4;
/** Limits the effect of a missed beat on the period. */
const MAX_PERIOD_RATIO = 1.3;
/** Cost of abandoning the rhythm so far, which lets a path recover from a wrong period. */
const RESTART_COST = 4;
/** Skipping an upstroke must be better by this margin, since it assumes a perfect next beat. */
const SKIP_MARGIN = 0.5;
/** A beat is held back while a later upstroke could outscore it by this margin. */
const CONFIRMATION_MARGIN = 1.2;
const MAX_CONFIRMATION_DELAY_MS = 400;
/** The band-pass filter cannot produce two upstrokes closer than this. */
const MIN_UPSTROKE_SPACING_MS = 200;

/** The end of a path: its last beat time, the expected next interval and the total score. */
type PathState = { t: number; periodMs: number | null; score: number };
/** One hypothesis of which upstrokes are beats. */
type Path = PathState & { beats: Upstroke[]; previous: PathState | null };

type BeatTracker = {
  pushUpstroke(upstroke: Upstroke): void;
  /** When a new beat is decided at `nowMs`, returns the best path's beats, which end with it. */
  confirmBeat(nowMs: number): Upstroke[] | null;
};

function scoreStrength(strength: number): number {
  return STRENGTH_WEIGHT * (Math.min(strength, MAX_STRENGTH) - NEUTRAL_STRENGTH);
}

/** A Cauchy cost. Its heavy tails admit a strong premature beat and the gap of a missed one. */
function computeRhythmCost(intervalMs: number, periodMs: number | null): number {
  if (periodMs === null) return intervalMs <= MAX_INTERVAL_MS ? 0 : Infinity;
  return Math.log(1 + (computeLogDistance(intervalMs, periodMs) / RHYTHM_TOLERANCE) ** 2);
}

/** Returns the lowest cost of the next interval of `path`, if it ends at `earliestMs` or later. */
function computeOverdueCost({ t, periodMs }: PathState, earliestMs: number): number {
  return computeRhythmCost(Math.max(earliestMs - t, periodMs ?? 0), periodMs);
}

function updatePeriod(periodMs: number, intervalMs: number): number {
  const limitedMs = Math.min(intervalMs, periodMs * MAX_PERIOD_RATIO, MAX_INTERVAL_MS);
  return periodMs + PERIOD_GAIN * (limitedMs - periodMs);
}

function extendPath({ t, periodMs, score, beats }: Path, upstroke: Upstroke): Path {
  const intervalMs = upstroke.t - t;
  return {
    t: upstroke.t,
    periodMs: updatePeriod(periodMs ?? intervalMs, intervalMs),
    score: score + scoreStrength(upstroke.strength) - computeRhythmCost(intervalMs, periodMs),
    beats: beats.slice(1 - MAX_PATH_LENGTH).concat(upstroke),
    previous: { t, periodMs, score },
  };
}

/** Keeps the best extension for each choice of previous beat. */
function extendPaths(paths: readonly Path[], upstroke: Upstroke): Path[] {
  const bestByPreviousTime = new Map<number, Path>();
  for (const path of paths) {
    if (upstroke.t - path.t < MIN_INTERVAL_MS) continue;
    const extended = extendPath(path, upstroke);
    if (extended.score > (bestByPreviousTime.get(path.t)?.score ?? -Infinity)) {
      bestByPreviousTime.set(path.t, extended);
    }
  }
  return [...bestByPreviousTime.values()];
}

/** True if a typical upstroke after `nowMs` would clearly be a better last beat for `path`. */
function canBeReplaced({ t, score, previous }: Path, nowMs: number): boolean {
  if (!previous || nowMs - t >= MAX_CONFIRMATION_DELAY_MS) return false;
  const cost = computeOverdueCost(previous, Math.max(nowMs, t + MIN_UPSTROKE_SPACING_MS));
  return previous.score + scoreStrength(1) - cost > score + CONFIRMATION_MARGIN;
}

/** Selects the upstrokes that form the strongest and steadiest rhythm, by a Viterbi search. */
export function createBeatTracker(): BeatTracker {
  const paths: Path[] = [];
  let pendingPath: Path | null = null;

  function pushUpstroke(upstroke: Upstroke): void {
    const { t, strength } = upstroke;
    removeBefore(paths, t - 2 * MAX_INTERVAL_MS);
    const skipScores = paths.map(
      (path) =>
        path.score - Math.min(RESTART_COST, computeOverdueCost(path, t + MIN_UPSTROKE_SPACING_MS))
    );
    const skipScore = paths.length > 0 ? Math.max(...skipScores) : 0;
    const score = skipScore + scoreStrength(strength) - RESTART_COST;
    const restartedPath: Path = { t, periodMs: null, score, beats: [upstroke], previous: null };
    const newPaths = [...extendPaths(paths, upstroke), restartedPath];
    paths.push(...newPaths);
    const bestPath = newPaths.reduce((best, path) => (path.score > best.score ? path : best));
    if (bestPath.score > skipScore - (pendingPath ? 0 : SKIP_MARGIN)) pendingPath = bestPath;
  }

  function confirmBeat(nowMs: number): Upstroke[] | null {
    if (!pendingPath || canBeReplaced(pendingPath, nowMs)) return null;
    const { beats } = pendingPath;
    pendingPath = null;
    return beats;
  }

  return { pushUpstroke, confirmBeat };
}
