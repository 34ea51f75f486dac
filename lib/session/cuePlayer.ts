import type { CancelTimer } from '@/lib/clock';
import type { Settings } from '@/lib/persistence/schemas';
import type { AppServices } from '@/lib/services';
import type { Narrator, StopNarration } from '@/lib/speech/narrator';
import { estimateSpeechMs } from '@/lib/speech/speechDuration';

import { createBandFilter } from './bandFilter';
import type { GuidanceSchedule } from './guidanceSchedule';
import { playHapticPattern, type PacingCue } from './hapticPatterns';
import { getBreathStep, getPhaseIndex, type SessionPlan } from './sessionPlan';
import { createUtteranceSelector, type LiveContext, type Utterance } from './utteranceSelector';

/** How long the caption of a notice or band line outlasts its speech. */
const LIVE_CAPTION_MARGIN_MS = 1000;

export type CueChannels = { isVoiceOn: boolean; isHapticsOn: boolean };

export type CuePlayerOptions = {
  services: Pick<AppServices, 'clock' | 'audio' | 'haptics'>;
  narrator: Narrator;
  plan: SessionPlan;
  schedule: GuidanceSchedule;
  settings: Pick<Settings, 'voiceRate' | 'tonesOn' | 'bandChimeOn'>;
  firstBandLineIndex: number;
  getChannels: () => CueChannels;
  getLiveContext: () => LiveContext;
};

export interface CuePlayer {
  /** Plays the tone, haptic pattern and speech that are due at the whole second `atMs`. */
  playCues(atMs: number): void;
  playEndCue(): void;
  /** Stops every cue that is playing, and clears the caption. */
  cancelCues(): void;
  stopVoice(): void;
  getCaption(positionMs: number): string | null;
}

export function createCuePlayer(options: CuePlayerOptions): CuePlayer {
  const { services, narrator, plan, settings, firstBandLineIndex, getChannels } = options;
  const { voiceRate } = settings;
  const selector = createUtteranceSelector(options.schedule, { voiceRate, firstBandLineIndex });
  const bandFilter = createBandFilter();
  let caption: { text: string; endMs: number } | null = null;
  let stopNarration: StopNarration | undefined;
  let cancelHaptics: CancelTimer | undefined;
  let hadHeatWarning = false;

  function playPacingCue(cue: PacingCue): void {
    if (settings.tonesOn) services.audio.playTone(cue);
    if (getChannels().isHapticsOn) cancelHaptics = playHapticPattern(services, cue);
  }

  /** Reaches a user whose eyes are closed and whose voice guidance is off. */
  function playHeatWarningCue(): void {
    if (settings.tonesOn) services.audio.playTone('bandDown');
    if (!getChannels().isHapticsOn) return;
    cancelHaptics?.();
    cancelHaptics = playHapticPattern(services, 'heatWarning');
  }

  function playUtterance({ kind, text, captionEndMs }: Utterance, atMs: number): void {
    // The step label on the orb is the caption of a count.
    if (kind !== 'count') {
      const phaseEndMs = plan.phases[getPhaseIndex(plan, atMs)].endMs;
      const liveEndMs = atMs + estimateSpeechMs(text, voiceRate) + LIVE_CAPTION_MARGIN_MS;
      caption = { text, endMs: kind === 'line' ? (captionEndMs ?? phaseEndMs) : liveEndMs };
    } else if (stopNarration && narrator.isSpeaking()) {
      return;
    }
    if (getChannels().isVoiceOn) stopNarration = narrator.speakText(text, voiceRate);
  }

  return {
    playCues(atMs) {
      const step = getBreathStep(plan, atMs);
      const startingStep = step === getBreathStep(plan, atMs - 1) ? null : step;
      if (startingStep) playPacingCue(startingStep);

      const live = options.getLiveContext();
      if (live.hasHeatWarning && !hadHeatWarning) playHeatWarningCue();
      hadHeatWarning = live.hasHeatWarning;

      const bandChange = bandFilter.pushBand(live.measuredBand, services.clock.getMonotonicMs());
      if (bandChange && settings.bandChimeOn) services.audio.playTone(bandChange);

      const measuredBand = bandFilter.getStableBand();
      const utterance = selector.selectUtterance(atMs, startingStep, { ...live, measuredBand });
      if (utterance) playUtterance(utterance, atMs);
    },
    playEndCue: () => playPacingCue('end'),
    cancelCues() {
      caption = null;
      selector.clearReservation();
      stopNarration?.();
      cancelHaptics?.();
      services.audio.stopTones();
    },
    stopVoice: () => stopNarration?.(),
    getCaption: (positionMs) => (caption && positionMs < caption.endMs ? caption.text : null),
  };
}
