import liveGuidance from '@/content/guidance/live.json';
import type { CoherenceBand } from '@/lib/signal/coherenceTracker';
import { estimateSpeechMs } from '@/lib/speech/speechDuration';

import type { BreathStep } from './breathPattern';
import type { GuidanceSchedule } from './guidanceSchedule';

const MIN_BAND_LINE_INTERVAL_MS = 200_000;
/** Limits how often an intermittent signal is announced. */
const MIN_SIGNAL_WARNING_INTERVAL_MS = 60_000;

export type SignalWarning = 'signalLost' | 'adjustFinger';

/** What the guidance may know about the heart. It holds no heart value. */
export type LiveContext = {
  isOwnHeartShown: boolean;
  /** Null unless the score comes from the user's own beat intervals. */
  measuredBand: CoherenceBand | null;
  signalWarning: SignalWarning | null;
  hasHeatWarning: boolean;
};

export type Utterance = {
  kind: 'line' | 'notice' | 'band' | 'count';
  text: string;
  captionEndMs?: number;
};

export interface UtteranceSelector {
  /** Call once for each whole second of the plan. `step` is the breath step that starts there. */
  selectUtterance(atMs: number, step: BreathStep | null, live: LiveContext): Utterance | null;
  /** Frees the time that the last utterance reserved, after a pause or a skip cut it off. */
  clearReservation(): void;
}

/** Each utterance reserves its estimated duration, so the choice never waits for the voice. */
export function createUtteranceSelector(
  schedule: GuidanceSchedule,
  options: { voiceRate: number; firstBandLineIndex: number }
): UtteranceSelector {
  let reservedUntilMs = 0;
  let bandLineIndex = options.firstBandLineIndex;
  let lastBandLineMs = -Infinity;
  let lastSignalWarningMs = -Infinity;
  let isSignalWarningAnnounced = false;
  let isHeatWarningAnnounced = false;

  function fitsBeforeNextLine(text: string, atMs: number): boolean {
    const endMs = atMs + estimateSpeechMs(text, options.voiceRate);
    return !schedule.lines.some((line) => line.atMs > atMs && line.atMs < endMs);
  }

  function findDueNotice(
    atMs: number,
    live: LiveContext
  ): keyof typeof liveGuidance.notices | null {
    if (live.hasHeatWarning && !isHeatWarningAnnounced) return 'heatWarning';
    if (isSignalWarningAnnounced) return live.isOwnHeartShown ? 'signalRestored' : null;
    return atMs - lastSignalWarningMs >= MIN_SIGNAL_WARNING_INTERVAL_MS ? live.signalWarning : null;
  }

  function takeNotice(atMs: number, live: LiveContext): Utterance | null {
    const notice = findDueNotice(atMs, live);
    if (!notice || !fitsBeforeNextLine(liveGuidance.notices[notice], atMs)) return null;
    if (notice === 'heatWarning') {
      isHeatWarningAnnounced = true;
    } else {
      isSignalWarningAnnounced = notice !== 'signalRestored';
      if (isSignalWarningAnnounced) lastSignalWarningMs = atMs;
    }
    return { kind: 'notice', text: liveGuidance.notices[notice] };
  }

  function takeBandLine(atMs: number, { measuredBand }: LiveContext): Utterance | null {
    if (!measuredBand || !schedule.bandSlotsMs.includes(atMs)) return null;
    if (atMs - lastBandLineMs < MIN_BAND_LINE_INTERVAL_MS) return null;
    const bandLines = liveGuidance.band[measuredBand];
    lastBandLineMs = atMs;
    return { kind: 'band', text: bandLines[bandLineIndex++ % bandLines.length] };
  }

  function takeUtterance(
    atMs: number,
    step: BreathStep | null,
    live: LiveContext
  ): Utterance | null {
    const line = schedule.lines.find((candidate) => candidate.atMs === atMs);
    if (line) {
      const text = live.isOwnHeartShown ? line.text : (line.noHeartText ?? line.text);
      return { kind: 'line', text, captionEndMs: line.captionEndMs };
    }
    if (atMs < reservedUntilMs) return null;
    const { startMs, endMs } = schedule.countRange;
    const isCounted = step !== null && atMs >= startMs && atMs < endMs;
    return (
      takeNotice(atMs, live) ??
      takeBandLine(atMs, live) ??
      (isCounted ? { kind: 'count', text: liveGuidance.count[step] } : null)
    );
  }

  return {
    selectUtterance(atMs, step, live) {
      isHeatWarningAnnounced &&= live.hasHeatWarning;
      const utterance = takeUtterance(atMs, step, live);
      if (utterance) reservedUntilMs = atMs + estimateSpeechMs(utterance.text, options.voiceRate);
      return utterance;
    },
    clearReservation() {
      reservedUntilMs = 0;
    },
  };
}
