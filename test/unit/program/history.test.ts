/** @jest-environment ./test/timeZoneEnvironment.js */
import fc from 'fast-check';

import { getLocalDate } from '@/lib/localDate';
import type { SessionLog } from '@/lib/persistence/schemas';
import { getGridCells } from '@/lib/program/grid';
import { getMaintenanceWeeks } from '@/lib/program/maintenanceWeeks';
import { getProgramPosition } from '@/lib/program/programPosition';
import { getDayStreak, getStreak } from '@/lib/program/streak';
import { getCalmComparison, getTrendPoints } from '@/lib/program/trend';
import { createFakeApp, type FakeApp } from '@/test/fakes/fakeApp';

declare function setTimeZone(timeZone: string): void;

/** Numbers the entries as the app would. */
function createLogs(entries: (Partial<SessionLog> & { localDate: string })[]) {
  let dayNumber = 1;
  return entries.map((entry, index): SessionLog => {
    const timestamp = `${entry.localDate}T12:00:00.000Z`;
    const log: SessionLog = {
      id: String(index),
      dayNumber: dayNumber > 28 ? null : dayNumber,
      mode: dayNumber > 28 ? 'maintenance' : 'program',
      startedAt: timestamp,
      endedAt: timestamp,
      minutes: 20,
      phasesCompleted: 1,
      source: 'camera',
      calm: null,
      completed: true,
      ...entry,
    };
    if (log.completed) dayNumber++;
    return log;
  });
}

const listDates = (...localDates: string[]) => localDates.map((localDate) => ({ localDate }));

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  ['America/New_York', 300],
  ['America/Santiago', 180],
  ['Europe/London', 0],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])('day, streak and grid match a day-by-day count in %s', (timeZone, expectedOffsetMinutes) => {
  setTimeZone(timeZone);
  expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(expectedOffsetMinutes);
  const sessionArbitrary = fc.record({
    hour: fc.constantFrom(0, 2, 12, 23),
    completed: fc.constantFrom(true, true, false),
  });
  const daysArbitrary = fc.array(fc.array(sessionArbitrary, { maxLength: 2 }), {
    minLength: 1,
    maxLength: 90,
    size: 'max',
  });

  const property = fc.property(
    fc.integer({ min: 1, max: 365 }),
    daysArbitrary,
    (firstDayOfYear, days) => {
      const getDate = (offset: number, hour = 12) =>
        new Date(2027, 0, firstDayOfYear + offset, hour, 30);
      const logs = createLogs(
        days.flatMap((sessions, offset) =>
          sessions.map(({ hour, completed }) => ({
            localDate: getLocalDate(getDate(offset, hour)),
            completed,
          }))
        )
      );
      const todayOffset = days.length - 1;
      const today = getLocalDate(getDate(todayOffset));
      const completedCount = logs.filter((log) => log.completed).length;
      const dayMarks = days
        .map((sessions) => (sessions.some((session) => session.completed) ? 'x' : '-'))
        .join('');
      const measureRuns = (marks: string) => ({
        current: marks.match(/(x*)-?$/)![1].length,
        best: Math.max(...marks.split('-').map((run) => run.length)),
      });

      expect(getProgramPosition(logs).currentDay).toBe(
        completedCount < 28 ? completedCount + 1 : null
      );
      expect(getDayStreak(logs, today)).toEqual({ unit: 'day', ...measureRuns(dayMarks) });

      const weeklyCounts = [0];
      days.forEach((_, offset) => {
        const localDate = getLocalDate(getDate(offset));
        if (getDate(offset).getDay() === 1) weeklyCounts.push(0);
        weeklyCounts[weeklyCounts.length - 1] += logs.filter(
          (log) => log.localDate === localDate && log.completed && log.mode === 'maintenance'
        ).length;
      });
      const weekMarks = weeklyCounts.map((count) => (count >= 3 ? 'x' : '-')).join('');
      expect(getStreak(logs, today)).toMatchObject(
        measureRuns(completedCount < 28 ? dayMarks : weekMarks)
      );

      let startOffset = dayMarks.includes('x') ? dayMarks.indexOf('x') : todayOffset;
      while (todayOffset - startOffset >= 28) startOffset += 7;
      const expectedCells = Array.from({ length: 28 }, (_, index) => {
        const offset = startOffset + index;
        const states = { x: 'done', '-': offset === todayOffset ? 'today' : 'missed' };
        return {
          date: getLocalDate(getDate(offset)),
          state: states[dayMarks[offset]] ?? 'future',
          isToday: offset === todayOffset,
        };
      });
      expect(getGridCells(logs, today)).toMatchObject(expectedCells);
    }
  );
  fc.assert(property, { seed: 28, numRuns: 60 });
});

test('two sessions on one date advance two days and add one to the streak', () => {
  const logs = createLogs(listDates('2027-01-04', '2027-01-04'));
  expect(getProgramPosition(logs).currentDay).toBe(3);
  expect(getStreak(logs, '2027-01-04').current).toBe(1);
  expect(getGridCells(logs, '2027-01-04')[0]).toEqual({
    date: '2027-01-04',
    state: 'done',
    isToday: true,
    dayNumber: 2,
  });
});

test('program sessions do not count toward the week, and the current week never breaks the streak', () => {
  const programDates = listDates(...Array(28).fill('2027-01-08'));
  expect(getMaintenanceWeeks(createLogs(programDates), '2027-01-08')).toEqual([
    { startDate: '2027-01-04', sessionCount: 0, isKept: false },
  ]);
  const logs = createLogs([
    ...programDates,
    ...listDates('2027-01-10', '2027-01-11', '2027-01-13', '2027-01-17'),
  ]);
  expect(getStreak(logs, '2027-01-24')).toEqual({ unit: 'week', current: 1, best: 1 });
  expect(getStreak(logs, '2027-01-25')).toEqual({ unit: 'week', current: 0, best: 1 });
});

test('the trend sums all minutes, averages ratings and leaves unrated dates as gaps', () => {
  const logs = createLogs([
    { localDate: '2027-01-04', calm: 2 },
    { localDate: '2027-01-04', calm: 5, minutes: 4.5, completed: false },
    { localDate: '2027-01-05' },
  ]);
  const points = getTrendPoints(logs, '2027-01-06');
  expect(points).toHaveLength(28);
  expect(points.slice(-3)).toEqual([
    { date: '2027-01-04', minutes: 24.5, calm: 3.5 },
    { date: '2027-01-05', minutes: 20, calm: null },
    { date: '2027-01-06', minutes: 0, calm: null },
  ]);
});

test('the baseline is week 1, and is compared with the latest seven ratings', () => {
  const ratings = [1, 3, null, 2, 2, 2, 2, 1, 4, 4, 4, null, 4, 4, 4, 4];
  const logs = createLogs(ratings.map((calm) => ({ localDate: '2027-01-04', calm })));
  expect(getCalmComparison(logs)).toEqual({ baseline: 2, recent: 4 });
  expect(getCalmComparison(logs.slice(0, 7)).recent).toBeNull();
});

async function completeSession(app: FakeApp, startDate: Date, duringSession = () => {}) {
  app.clock.setDate(startDate);
  app.getSession().startSession('simulated');
  duringSession();
  app.clock.stallTimers(1_200_000);
  await app.runSeconds(10);
  app.getSummary().saveSummary();
}

const getCurrentStreak = (app: FakeApp) =>
  getStreak(app.getPractice().sessionLogs, app.stores.calendar.getState().today).current;

test('scenario 7: practice on Monday at 07:00 is still a streak on Tuesday at 22:00', async () => {
  const app = createFakeApp();
  await completeSession(app, new Date(2027, 0, 4, 7));
  expect(
    getCurrentStreak(createFakeApp({ storage: app.storage, startDate: new Date(2027, 0, 5, 22) }))
  ).toBe(1);
});

test('scenario 8: midnight, a daylight-saving change and a flight each credit one date', async () => {
  const app = createFakeApp();
  await completeSession(app, new Date(2027, 2, 13, 23, 50));
  await completeSession(app, new Date(2027, 2, 14, 1, 50));
  await completeSession(app, new Date(2027, 2, 15, 23, 50), () => setTimeZone('Asia/Tokyo'));
  expect(app.getPractice().sessionLogs.map((log) => [log.localDate, log.minutes])).toEqual([
    ['2027-03-13', 20],
    ['2027-03-14', 20],
    ['2027-03-15', 20],
  ]);
  expect(getCurrentStreak(app)).toBe(3);
});

test('scenario 9: the date moves at midnight, and at once on return from the background', async () => {
  const app = createFakeApp({ startDate: new Date(2027, 0, 4, 23, 59, 55) });
  await app.runSeconds(10);
  expect(app.stores.calendar.getState().today).toBe('2027-01-05');
  app.clock.setDate(new Date(2027, 0, 9));
  app.lifecycle.setForeground(true);
  expect(app.stores.calendar.getState().today).toBe('2027-01-09');
});
