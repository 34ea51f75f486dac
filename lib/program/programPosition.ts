import type { Profile, SessionLog } from '@/lib/persistence/schemas';

import { PROGRAM_DAY_COUNT } from './programTypes';

export type ProgramPosition = Pick<Profile, 'mode' | 'currentDay'>;

export function countCompletedSessions(
  logs: readonly SessionLog[],
  mode: SessionLog['mode']
): number {
  return logs.filter((log) => log.completed && log.mode === mode).length;
}

export function getProgramPosition(logs: readonly SessionLog[]): ProgramPosition {
  const completedCount = countCompletedSessions(logs, 'program');
  return completedCount >= PROGRAM_DAY_COUNT
    ? { mode: 'maintenance', currentDay: null }
    : { mode: 'program', currentDay: completedCount + 1 };
}
