import { getDayIndex } from '@/lib/localDate';
import { computeMean } from '@/lib/math';
import { serializeBackup } from '@/lib/persistence/backup';
import { parseBackup } from '@/lib/persistence/parseBackup';

import { createHistory } from './harness';

test.each([0, 1, 27, 28, 400])(
  'a demo history of %i sessions is valid and ends yesterday',
  (count) => {
    const backup = createHistory(count, 7);
    const { sessionLogs, scripts, profile } = backup.data;
    expect(parseBackup(serializeBackup(backup))).toEqual({ status: 'ready', backup });
    expect(createHistory(count, 7)).toEqual(backup);
    expect(sessionLogs.filter((log) => log.completed)).toHaveLength(count);
    expect(sessionLogs.at(-1)?.localDate).toBe(count === 0 ? undefined : '2027-01-03');
    expect(scripts).toHaveLength(7);
    expect(profile?.mode).toBe(count < 28 ? 'program' : 'maintenance');
  }
);

test('a demo program has missed dates, incomplete sessions and rising calm', () => {
  const { sessionLogs, resetLogs, spaceChecks } = createHistory(28).data;
  const ratings = sessionLogs.flatMap((log) => log.calm ?? []);
  expect(getDayIndex('2027-01-04') - getDayIndex(sessionLogs[0].localDate)).toBeGreaterThan(28);
  expect(sessionLogs.some((log) => !log.completed)).toBe(true);
  expect(computeMean(ratings.slice(-7))).toBeGreaterThan(computeMean(ratings.slice(0, 7)));
  expect(resetLogs).not.toEqual([]);
  expect(spaceChecks).not.toEqual([]);
});
