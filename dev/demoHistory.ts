import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { getLocalDate } from '@/lib/localDate';
import { clampValue } from '@/lib/math';
import { createBackup, type Backup } from '@/lib/persistence/backup';
import { DEFAULT_SETTINGS } from '@/lib/persistence/defaultSettings';
import type { ResetLog, Script, SessionLog, SpaceCheck } from '@/lib/persistence/schemas';
import type { ScriptDraft } from '@/lib/persistence/scriptDraft';
import { getProgramPosition } from '@/lib/program/programPosition';
import { PROGRAM_DAY_COUNT } from '@/lib/program/programTypes';
import { getSessionContent } from '@/lib/program/sessionContent';
import { createRandom } from '@/lib/random';

export type DemoHistoryOptions = {
  completedSessionCount: number;
  scriptCount: number;
  today: Date;
};

type Random = () => number;
/** `sessionIndex` counts the completed sessions before this one. */
type PlannedSession = { sessionIndex: number; dayOffset: number; completed: boolean };

const RANDOM_SEED = 28;
const SESSIONS_PER_MISSED_DATE = 9;
const SESSIONS_PER_INCOMPLETE_SESSION = 13;

const SCRIPT_DRAFTS: ScriptDraft[] = [
  {
    title: 'Before the Monday meeting',
    body: 'I have prepared enough. I can speak slowly, and I can pause before I answer. Whatever happens in that room, I’ll walk out of it and breathe.',
  },
  {
    title: 'Awake at three',
    body: 'Nothing needs solving tonight. Lying here is rest too. The list will still be there in the morning, and it will look smaller.',
  },
  {
    title: 'On the way home',
    body: 'The day is finished, even if the work isn’t. I can leave it here. One long breath out, and then I open the door.',
  },
];

function planSessions(completedSessionCount: number): PlannedSession[] {
  const sessions: PlannedSession[] = [];
  let dayOffset = 0;
  for (let sessionIndex = 0; sessionIndex < completedSessionCount; sessionIndex++) {
    if (sessionIndex % SESSIONS_PER_MISSED_DATE === 4) dayOffset++;
    if (sessionIndex % SESSIONS_PER_INCOMPLETE_SESSION === 6) {
      sessions.push({ sessionIndex, dayOffset, completed: false });
    }
    sessions.push({ sessionIndex, dayOffset: dayOffset++, completed: true });
  }
  return sessions;
}

function createSessionLog(
  { sessionIndex, completed }: PlannedSession,
  date: Date,
  random: Random
): SessionLog {
  const dayNumber = sessionIndex < PROGRAM_DAY_COUNT ? sessionIndex + 1 : null;
  const { targetMinutes, phases } = getSessionContent(dayNumber, []);
  const minutes = completed ? targetMinutes : 2 + Math.floor(random() * 3);
  const startDate = set(date, { hours: completed ? 8 : 7, minutes: Math.floor(random() * 40) });
  const expectedCalm = 2.5 + 1.7 * Math.min(1, sessionIndex / PROGRAM_DAY_COUNT);
  const calm = clampValue(Math.round(expectedCalm + (random() - 0.5) * 1.4), 1, 5);
  return {
    id: `demo-session-${sessionIndex + 1}${completed ? '' : '-incomplete'}`,
    dayNumber,
    mode: dayNumber === null ? 'maintenance' : 'program',
    startedAt: startDate.toISOString(),
    endedAt: addMinutes(startDate, minutes).toISOString(),
    localDate: getLocalDate(startDate),
    minutes,
    phasesCompleted: completed ? phases.length : 0,
    source: random() < 0.85 ? 'camera' : 'simulated',
    calm: completed && random() < 0.9 ? calm : null,
    completed,
  };
}

function createResetLog(date: Date, random: Random): ResetLog {
  return {
    id: `demo-reset-${getLocalDate(date)}`,
    at: set(date, { hours: 11 + Math.floor(random() * 8) }).toISOString(),
    completed: random() < 0.85,
  };
}

function createSpaceCheck(date: Date, random: Random): SpaceCheck {
  return {
    date: getLocalDate(date),
    light: true,
    order: random() < 0.6,
    sound: random() < 0.7,
    plants: random() < 0.4,
  };
}

function createScript(index: number, date: Date): Script {
  const { title, body } = SCRIPT_DRAFTS[index % SCRIPT_DRAFTS.length];
  const repetition = Math.floor(index / SCRIPT_DRAFTS.length) + 1;
  return {
    id: `demo-script-${index + 1}`,
    title: repetition === 1 ? title : `${title} ${repetition}`,
    body,
    builtIn: false,
    createdAt: date.toISOString(),
    updatedAt: date.toISOString(),
  };
}

/** Returns a deterministic history whose last session is on the day before `today`. */
export function createDemoBackup({
  completedSessionCount,
  scriptCount,
  today,
}: DemoHistoryOptions): Backup {
  const random = createRandom(RANDOM_SEED);
  const sessions = planSessions(completedSessionCount);
  const dayCount = (sessions.at(-1)?.dayOffset ?? -1) + 1;
  const startDate = startOfDay(subDays(today, dayCount));
  const dates = Array.from({ length: dayCount }, (_, dayOffset) => addDays(startDate, dayOffset));
  const sessionLogs = sessions.map((session) =>
    createSessionLog(session, dates[session.dayOffset], random)
  );
  return createBackup(
    {
      profile: {
        id: 'demo-profile',
        programStart: getLocalDate(startDate),
        ...getProgramPosition(sessionLogs),
        disclaimerAcceptedAt: startDate.toISOString(),
      },
      settings: DEFAULT_SETTINGS,
      sessionLogs,
      resetLogs: dates.filter(() => random() < 0.25).map((date) => createResetLog(date, random)),
      spaceChecks: dates.filter(() => random() < 0.6).map((date) => createSpaceCheck(date, random)),
      scripts: Array.from({ length: scriptCount }, (_, index) =>
        createScript(index, addDays(startDate, Math.floor((index * dayCount) / scriptCount)))
      ),
    },
    today
  );
}
