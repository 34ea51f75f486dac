import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDate } from '@/lib/localDate';
import type { Checkpoint, Profile, ResetLog, SessionLog } from '@/lib/persistence/schemas';
import { getProgramPosition } from '@/lib/program/programPosition';
import type { AppServices } from '@/lib/services';

import type { DataAccess } from './dataAccess';

type PracticeData = {
  /** Null until the disclaimer is accepted. */
  profile: Profile | null;
  /** Ordered by `startedAt`. */
  sessionLogs: SessionLog[];
  resetLogs: ResetLog[];
  checkpoint: Checkpoint | null;
};

export type PracticeState = PracticeData & {
  /** Creates the profile, unless one exists. */
  acceptDisclaimer: () => boolean;
  saveCheckpoint: (checkpoint: Checkpoint) => boolean;
  clearCheckpoint: () => boolean;
  /**
   * Adds `log`, advances the profile and clears the checkpoint in one write. When `log.id` is
   * already stored, only that session's own checkpoint is cleared.
   */
  saveSession: (log: SessionLog) => boolean;
  saveReset: (log: ResetLog) => boolean;
  /** Clears both logs and the checkpoint, and starts day 1 today. */
  restartProgram: () => boolean;
};
export type PracticeStore = StoreApi<PracticeState>;

function selectPracticeData(data: PracticeData): PracticeData {
  const { profile, sessionLogs, resetLogs, checkpoint } = data;
  return { profile, sessionLogs, resetLogs, checkpoint };
}

export function createPracticeStore(
  { getData, saveChange, onDataChange }: DataAccess,
  { clock, createId }: Pick<AppServices, 'clock' | 'createId'>
): PracticeStore {
  const store = createStore<PracticeState>(() => ({
    ...selectPracticeData(getData()),

    acceptDisclaimer: () =>
      saveChange('acceptDisclaimer', ({ profile, sessionLogs }) => {
        if (profile) return null;
        const now = clock.getDate();
        return {
          profile: {
            id: createId(),
            // Logs precede the profile only when the stored profile was invalid.
            programStart: sessionLogs[0]?.localDate ?? getLocalDate(now),
            ...getProgramPosition(sessionLogs),
            disclaimerAcceptedAt: now.toISOString(),
          },
        };
      }),

    saveCheckpoint: (checkpoint) => saveChange('saveCheckpoint', () => ({ checkpoint })),

    clearCheckpoint: () => saveChange('clearCheckpoint', () => ({ checkpoint: null })),

    saveSession: (log) =>
      saveChange('saveSession', ({ profile, sessionLogs, checkpoint }) => {
        if (sessionLogs.some(({ id }) => id === log.id)) {
          return checkpoint?.sessionId === log.id ? { checkpoint: null } : null;
        }
        return {
          sessionLogs: { put: log },
          profile: profile && { ...profile, ...getProgramPosition([...sessionLogs, log]) },
          checkpoint: null,
        };
      }),

    saveReset: (log) => saveChange('saveReset', () => ({ resetLogs: { put: log } })),

    restartProgram: () =>
      saveChange('restartProgram', ({ profile }) => ({
        profile: profile && {
          ...profile,
          ...getProgramPosition([]),
          programStart: getLocalDate(clock.getDate()),
        },
        sessionLogs: { replaceAll: [] },
        resetLogs: { replaceAll: [] },
        checkpoint: null,
      })),
  }));
  onDataChange(['profile', 'sessionLogs', 'resetLogs', 'checkpoint'], (data) =>
    store.setState(selectPracticeData(data))
  );
  return store;
}
