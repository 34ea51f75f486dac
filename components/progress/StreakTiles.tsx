import type { ReactElement } from 'react';

import { StatTiles, type Stat } from '@/components/ui/StatTiles';
import { formatCount } from '@/content/strings/common';
import { progressStrings as strings } from '@/content/strings/progress';
import type { History } from '@/hooks/useHistory';
import { getDayStreak, getStreak } from '@/lib/program/streak';

export function StreakTiles({ logs, today }: History): ReactElement {
  const { current, best, unit } = getStreak(logs, today);
  const isWeekly = unit === 'week';
  const bestDayCount = isWeekly ? getDayStreak(logs, today).best : best;
  const stats: Stat[] = [
    {
      icon: 'flame',
      color: 'reset',
      value: formatCount(current, unit),
      label: strings.currentStreak,
    },
    {
      icon: 'trophy',
      color: 'visualize',
      value: formatCount(bestDayCount, 'day'),
      label: strings.bestStreak,
    },
  ];
  if (isWeekly && best > 0) {
    stats.push({
      icon: 'ribbon',
      color: 'warmth',
      value: formatCount(best, unit),
      label: strings.bestWeekStreak,
    });
  }
  return <StatTiles stats={stats} />;
}
