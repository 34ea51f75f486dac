import type { ReactElement } from 'react';

import { HelpAction } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { CalmRating } from '@/components/summary/CalmRating';
import { IconBadge } from '@/components/ui/IconBadge';
import { PageIntro } from '@/components/ui/PageIntro';
import { PillButton } from '@/components/ui/PillButton';
import { StatTiles } from '@/components/ui/StatTiles';
import { commonStrings } from '@/content/strings/common';
import { summaryStrings as strings } from '@/content/strings/summary';
import { useBackPress } from '@/hooks/useBackPress';
import { useAppStore } from '@/hooks/useRuntime';
import { createSessionLog } from '@/lib/session/completion';

export default function SummaryScreen(): ReactElement | null {
  const { endedSession, rateCalm, saveSummary } = useAppStore('summary', (state) => state);
  useBackPress(saveSummary);
  if (!endedSession) return null;

  const { completed, dayNumber, minutes, phasesCompleted, calm } = createSessionLog(endedSession);
  const phaseCount = endedSession.practisedMsByPhase.length;
  return (
    <Page
      footer={<PillButton variant="primary" label={commonStrings.save} onPress={saveSummary} />}
    >
      {completed ? (
        <PageIntro
          graphic={<IconBadge isLarge icon="checkmark" color="success" />}
          title={strings.formatCompletedTitle(dayNumber)}
          message={strings.completedMessage}
          action={<HelpAction />}
        />
      ) : (
        <PageIntro
          graphic={<IconBadge isLarge icon="leaf-outline" color="breath" />}
          title={strings.sessionEnded}
          message={strings.incompleteMessage}
          action={<HelpAction />}
        />
      )}
      <StatTiles
        stats={[
          {
            icon: 'time',
            color: 'breath',
            value: commonStrings.formatMinutes(minutes),
            label: strings.practised,
          },
          {
            icon: 'layers',
            color: 'visualize',
            value: commonStrings.formatCountOfTotal(phasesCompleted, phaseCount),
            label: strings.phases,
          },
        ]}
      />
      <CalmRating value={calm} onChange={rateCalm} />
    </Page>
  );
}
