import type { ToneName } from '@/lib/services';

/** Metro asset references of the files that scripts/generateTones.ts writes. */
export type AudioAssets = { tones: Record<ToneName, number>; silence: number };

export const AUDIO_ASSETS: AudioAssets = {
  tones: {
    inhale: require('@/assets/tones/inhale.wav'),
    hold: require('@/assets/tones/hold.wav'),
    exhale: require('@/assets/tones/exhale.wav'),
    end: require('@/assets/tones/end.wav'),
    bandUp: require('@/assets/tones/bandUp.wav'),
    bandDown: require('@/assets/tones/bandDown.wav'),
  },
  silence: require('@/assets/tones/silence.wav'),
};
