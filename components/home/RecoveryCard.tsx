import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { PillButton } from '@/components/ui/PillButton';
import { commonStrings } from '@/content/strings/common';
import { homeStrings } from '@/content/strings/home';
import { useAppStore } from '@/hooks/useRuntime';
import type { Checkpoint } from '@/lib/persistence/schemas';
import { createSessionLog } from '@/lib/session/completion';

import { openSourceCheck } from './TodayCard';

const strings = homeStrings.recovery;

export function RecoveryCard({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const openSummary = useAppStore('summary', (state) => state.openSummary);
  const { dayNumber, minutes } = createSessionLog(checkpoint);
  const caption = strings.caption(
    commonStrings.sessionName(dayNumber),
    commonStrings.minutes(minutes)
  );
  return (
    <Panel outline="accent">
      <PanelHeader icon="bookmark" color="accent" title={strings.title} caption={caption} />
      <AppText>{strings.message}</AppText>
      <PillButton variant="primary" icon="play" label={strings.resume} onPress={openSourceCheck} />
      <PillButton label={strings.save} onPress={() => openSummary(checkpoint)} />
    </Panel>
  );
}
