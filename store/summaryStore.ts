import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Checkpoint } from '@/lib/persistence/schemas';
import { PROGRAM_DAY_COUNT } from '@/lib/program/programTypes';
import { createSessionLog } from '@/lib/session/completion';

import type { PracticeStore } from './practiceStore';

export type SummaryState = {
  /** The ended session that awaits its log. It stays in memory when storage refuses it. */
  endedSession: Checkpoint | null;
  /** True from saving day 28 until the user leaves the completion screen. */
  isCompletionPending: boolean;
  openSummary: (checkpoint: Checkpoint) => void;
  rateCalm: (calm: number | null) => void;
  saveSummary: () => void;
  dismissCompletion: () => void;
};

export type SummaryStore = StoreApi<SummaryState>;

export function createSummaryStore(practice: PracticeStore): SummaryStore {
  const { checkpoint: storedCheckpoint } = practice.getState();

  return createStore<SummaryState>((set, get) => ({
    endedSession: storedCheckpoint?.isEnded ? storedCheckpoint : null,
    isCompletionPending: false,
    openSummary(checkpoint) {
      const endedSession = { ...checkpoint, isEnded: true };
      set({ endedSession });
      practice.getState().saveCheckpoint(endedSession);
    },
    rateCalm(calm) {
      const { endedSession, openSummary } = get();
      if (endedSession) openSummary({ ...endedSession, calm });
    },
    saveSummary() {
      const { endedSession } = get();
      if (!endedSession) return;
      const log = createSessionLog(endedSession);
      if (!practice.getState().saveSession(log)) return;
      const isCompletionPending = log.completed && log.dayNumber === PROGRAM_DAY_COUNT;
      set({ endedSession: null, isCompletionPending });
    },
    dismissCompletion: () => set({ isCompletionPending: false }),
  }));
}
