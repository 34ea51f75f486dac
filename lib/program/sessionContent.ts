import maintenanceGuidance from '@/content/guidance/maintenance.json';
import week1Guidance from '@/content/guidance/week1.json';
import week2Guidance from '@/content/guidance/week2.json';
import week3Guidance from '@/content/guidance/week3.json';
import week4Guidance from '@/content/guidance/week4.json';
import maintenanceVariants from '@/content/maintenance.json';
import programDays from '@/content/program.json';
import type { SessionLog } from '@/lib/persistence/schemas';

import { countCompletedSessions } from './programPosition';
import type { GuidanceLine, ProgramDay, SessionContent } from './programTypes';

// JSON imports widen `kind` to string. The content tests validate these shapes.
const PROGRAM_DAYS = programDays as ProgramDay[];
const MAINTENANCE_VARIANTS = maintenanceVariants as SessionContent[];

const LINES_BY_SCRIPT_KEY: Record<string, GuidanceLine[]> = {
  ...week1Guidance,
  ...week2Guidance,
  ...week3Guidance,
  ...week4Guidance,
  ...maintenanceGuidance,
};

export function getProgramDay(dayNumber: number): ProgramDay {
  return PROGRAM_DAYS[dayNumber - 1];
}

/** A null `dayNumber` selects maintenance, whose variants rotate with each completed session. */
export function getSessionContent(
  dayNumber: number | null,
  logs: readonly SessionLog[]
): SessionContent {
  if (dayNumber !== null) return getProgramDay(dayNumber);
  const completedCount = countCompletedSessions(logs, 'maintenance');
  return MAINTENANCE_VARIANTS[completedCount % MAINTENANCE_VARIANTS.length];
}

export function getGuidanceLines(scriptKey: string): GuidanceLine[] {
  return LINES_BY_SCRIPT_KEY[scriptKey];
}
