import type { Voice } from 'expo-speech';

import type { Clock } from '@/lib/clock';

import { rankVoices } from './voiceRanking';

/** After this idle time the list is read again, since the user can add and delete voices. */
const VOICE_LIST_IDLE_TIMEOUT_MS = 120_000;

export interface VoiceSelector {
  /** Resolves to a voice identifier. Rejects when no voice is suitable. */
  selectVoice(): Promise<string>;
  /** Ranks `voiceId` after every voice that has failed less often. */
  reportFailure(voiceId: string): void;
}

export function createVoiceSelector(
  listVoices: () => Promise<Voice[]>,
  clock: Clock,
  deviceLanguageTag: string
): VoiceSelector {
  const failureCounts = new Map<string, number>();
  let rankedVoiceIds: string[] = [];
  let expiryMs = 0;

  const getFailureCount = (voiceId: string): number => failureCounts.get(voiceId) ?? 0;

  return {
    async selectVoice() {
      if (rankedVoiceIds.length === 0 || clock.getMonotonicMs() >= expiryMs) {
        rankedVoiceIds = rankVoices(await listVoices(), deviceLanguageTag);
      }
      if (rankedVoiceIds.length === 0) throw new Error('No on-device English voice is installed.');
      expiryMs = clock.getMonotonicMs() + VOICE_LIST_IDLE_TIMEOUT_MS;
      return rankedVoiceIds.reduce((bestId, voiceId) =>
        getFailureCount(voiceId) < getFailureCount(bestId) ? voiceId : bestId
      );
    },
    reportFailure(voiceId) {
      failureCounts.set(voiceId, getFailureCount(voiceId) + 1);
    },
  };
}
