import type { ReactElement } from 'react';

import { Page } from '@/components/frame/Page';
import { CalmCard } from '@/components/progress/CalmCard';
import { BulletPanel } from '@/components/ui/BulletPanel';
import { IconBadge } from '@/components/ui/IconBadge';
import { PageIntro } from '@/components/ui/PageIntro';
import { PillButton } from '@/components/ui/PillButton';
import { StatTiles } from '@/components/ui/StatTiles';
import { commonStrings, formatCount } from '@/content/strings/common';
import { summaryStrings } from '@/content/strings/summary';
import { useBackPress } from '@/hooks/useBackPress';
import { useHistory } from '@/hooks/useHistory';
import { useAppStore } from '@/hooks/useRuntime';
import { computeSum } from '@/lib/math';
import { getDayStreak } from '@/lib/program/streak';

const strings = summaryStrings.completion;

export default function CompletionScreen(): ReactElement {
  const { logs, today } = useHistory();
  const dismissCompletion = useAppStore('summary', (state) => state.dismissCompletion);
  const totalMinutes = computeSum(logs.map((log) => log.minutes));
  useBackPress(dismissCompletion);

  return (
    <Page
      footer={<PillButton variant="primary" label={strings.continue} onPress={dismissCompletion} />}
    >
      <PageIntro
        graphic={<IconBadge isLarge icon="ribbon-outline" color="reset" />}
        title={strings.title}
        message={strings.message}
      />
      <StatTiles
        stats={[
          {
            icon: 'time',
            color: 'breath',
            value: commonStrings.formatMinutes(totalMinutes),
            label: summaryStrings.practised,
          },
          {
            icon: 'trophy',
            color: 'visualize',
            value: formatCount(getDayStreak(logs, today).best, 'day'),
            label: strings.bestStreak,
          },
        ]}
      />
      <BulletPanel
        icon="calendar"
        color="breath"
        title={strings.nextTitle}
        items={strings.nextItems}
      />
      <CalmCard logs={logs} />
    </Page>
  );
}
