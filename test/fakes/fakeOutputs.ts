import type { Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';
import type { ImpactStrength, ToneName } from '@/lib/services';

/** About 150 words a minute, which is slow for a system voice. */
const CHARACTERS_PER_SECOND = 14;

export type SpokenSentence = {
  text: string;
  startMs: number;
  endMs: number | null;
  wasCut: boolean;
};

/** Takes a realistic time for each sentence. `unresponsive` never calls back. */
export function createFakeSpeech(clock: Clock) {
  const sentences: SpokenSentence[] = [];
  const stops = createEmitter();
  let mode: 'working' | 'failing' | 'unresponsive' = 'working';

  return {
    sentences,
    setMode: (nextMode: typeof mode) => void (mode = nextMode),
    isSpeaking: () => sentences.some((sentence) => sentence.endMs === null),
    stopSpeaking: () => stops.emit(),
    speakSentence(text: string, rate: number) {
      if (mode === 'failing') return Promise.reject(new Error('injected speech failure'));
      const sentence: SpokenSentence = {
        text,
        startMs: clock.getMonotonicMs(),
        endMs: null,
        wasCut: false,
      };
      sentences.push(sentence);
      return new Promise<void>((resolve) => {
        const durationMs = (1000 * text.length) / (CHARACTERS_PER_SECOND * rate);
        const subscriptions = [stops.subscribe(() => endSentence(true))];
        if (mode === 'working')
          subscriptions.push(clock.setTimeout(() => endSentence(false), durationMs));

        function endSentence(wasCut: boolean) {
          subscriptions.forEach((unsubscribe) => unsubscribe());
          Object.assign(sentence, { endMs: clock.getMonotonicMs(), wasCut });
          if (mode === 'working') resolve();
        }
      });
    },
  };
}

function createHolderCount() {
  const holders = new Set<symbol>();
  return {
    isHeld: () => holders.size > 0,
    addHolder() {
      const holder = Symbol();
      holders.add(holder);
      return () => void holders.delete(holder);
    },
  };
}

export function createFakeAudio(clock: Clock) {
  const tones: { name: ToneName; atMs: number }[] = [];
  const interruptions = createEmitter();
  const focus = createHolderCount();
  return {
    tones,
    hasFocus: focus.isHeld,
    simulateInterruption: () => interruptions.emit(),
    acquireFocus(onInterruption: () => void) {
      const releaseFunctions = [focus.addHolder(), interruptions.subscribe(onInterruption)];
      return () => releaseFunctions.forEach((release) => release());
    },
    playTone: (name: ToneName) => void tones.push({ name, atMs: clock.getMonotonicMs() }),
    stopTones() {},
  };
}

export function createFakeHaptics(clock: Clock) {
  const impacts: { strength: ImpactStrength; atMs: number }[] = [];
  return {
    impacts,
    playImpact: (strength: ImpactStrength) =>
      void impacts.push({ strength, atMs: clock.getMonotonicMs() }),
  };
}

export function createFakeWakeLock() {
  const { addHolder, isHeld } = createHolderCount();
  return { acquireWakeLock: addHolder, isHeld };
}
