import type { LocalDate } from '@/lib/localDate';
import type { SessionLog } from '@/lib/persistence/schemas';

import { useAppStore } from './useRuntime';

/** The two inputs from which day, streak, grid and trend are derived. */
export type History = { logs: SessionLog[]; today: LocalDate };

export function useHistory(): History {
  const logs = useAppStore('practice', (state) => state.sessionLogs);
  const today = useAppStore('calendar', (state) => state.today);
  return { logs, today };
}
