import type { ReactElement } from 'react';

import { StatTiles, type Stat } from '@/components/ui/StatTiles';
import { formatCount } from '@/content/strings/common';
import { progressStrings as strings } from '@/content/strings/progress';
import type { History } from '@/hooks/useHistory';
import { getDayStreak, getStreak } from '@/lib/program/streak';

export function StreakTiles({ logs, today }: History): ReactElement {
  const { current, best, unit } = getStreak(logs, today);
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
      value: formatCount(best, unit),
      label: strings.bestStreak,
    },
  ];
  if (unit === 'week') {
    const value = formatCount(getDayStreak(logs, today).best, 'day');
    stats.push({ icon: 'ribbon', color: 'warmth', value, label: strings.bestDayStreak });
  }
  return <StatTiles stats={stats} />;
}
