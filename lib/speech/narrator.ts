import type { CancelTimer } from '@/lib/clock';
import { logFailure } from '@/lib/logger';
import type { AppServices } from '@/lib/services';

import { splitSentences } from './sentences';
import { estimateSpeechMs } from './speechDuration';

const TIMEOUT_FACTOR = 1.5;
const TIMEOUT_MARGIN_MS = 1500;

export type NarrationOutcome = 'finished' | 'stopped' | 'failed';

export type NarrationListeners = {
  /** `sentenceIndex` indexes `splitSentences(text)`. */
  onSentence?: (sentenceIndex: number) => void;
  onEnd?: (outcome: NarrationOutcome) => void;
};

/** Stops the narration that returned it, and never a later one. */
export type StopNarration = () => void;

/** The app's single speech channel. A new narration stops the current one, so none overlap. */
export interface Narrator {
  speakText(text: string, rate: number, listeners?: NarrationListeners): StopNarration;
  isSpeaking(): boolean;
}

export function createNarrator({ speech, clock }: Pick<AppServices, 'speech' | 'clock'>): Narrator {
  let stopCurrent: StopNarration | null = null;
  let hasLoggedFailure = false;

  function speakText(
    text: string,
    rate: number,
    listeners: NarrationListeners = {}
  ): StopNarration {
    const sentences = splitSentences(text);
    let sentenceIndex = 0;
    let cancelTimeout: CancelTimer | undefined;

    function endNarration(outcome: NarrationOutcome): void {
      if (stopCurrent !== stopNarration) return;
      stopCurrent = null;
      cancelTimeout?.();
      if (outcome === 'stopped') speech.stopSpeaking();
      listeners.onEnd?.(outcome);
    }

    function stopNarration(): void {
      endNarration('stopped');
    }

    function speakSentence(index: number): void {
      cancelTimeout?.();
      if (index === sentences.length) return endNarration('finished');
      sentenceIndex = index;
      listeners.onSentence?.(index);
      const sentence = sentences[index].trim();
      const isCurrent = (): boolean => stopCurrent === stopNarration && sentenceIndex === index;
      const timeoutMs = estimateSpeechMs(sentence, rate) * TIMEOUT_FACTOR + TIMEOUT_MARGIN_MS;
      cancelTimeout = clock.setTimeout(() => {
        speech.stopSpeaking();
        speakSentence(index + 1);
      }, timeoutMs);
      speech.speakSentence(sentence, rate).then(
        () => {
          if (isCurrent()) speakSentence(index + 1);
        },
        (error: unknown) => {
          // A device without a voice fails on every cue; one report is enough.
          if (!hasLoggedFailure) logFailure('speakSentence', error);
          hasLoggedFailure = true;
          if (isCurrent()) endNarration('failed');
        }
      );
    }

    stopCurrent?.();
    stopCurrent = stopNarration;
    speakSentence(0);
    return stopNarration;
  }

  return { speakText, isSpeaking: () => stopCurrent !== null };
}
