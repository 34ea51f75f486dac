import type { ReactElement } from 'react';

import { StatTiles } from '@/components/ui/StatTiles';
import { SOURCE_BADGES } from '@/constants/icons';
import { commonStrings, formatCount } from '@/content/strings/common';
import { heartStrings } from '@/content/strings/heart';
import { homeStrings } from '@/content/strings/home';
import { useHistory } from '@/hooks/useHistory';
import { useAppStore } from '@/hooks/useRuntime';
import type { SourceAvailability } from '@/lib/heart/heartSource';
import { getStreak } from '@/lib/program/streak';
import type { SourceKind } from '@/lib/sourceKind';

function getSourceLabel(source: SourceKind, availability: SourceAvailability | null): string {
  if (source === 'simulated') return homeStrings.simulatedSource;
  if (availability === null) return heartStrings.checking;
  return availability === 'available'
    ? homeStrings.sourceReady
    : heartStrings.availability[availability];
}

export function HomeStats(): ReactElement {
  const { logs, today } = useHistory();
  const streak = getStreak(logs, today);
  const source = useAppStore('settings', (state) => state.settings.preferredSource);
  const sourceLabel = useAppStore('heart', (state) =>
    getSourceLabel(source, state.availability[source])
  );
  return (
    <StatTiles
      stats={[
        {
          icon: 'flame',
          color: 'reset',
          value: formatCount(streak.current, streak.unit),
          label: homeStrings.streak,
        },
        { ...SOURCE_BADGES[source], value: commonStrings.sources[source], label: sourceLabel },
      ]}
    />
  );
}
