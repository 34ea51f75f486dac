import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { PillButton } from '@/components/ui/PillButton';
import { commonStrings } from '@/content/strings/common';
import { homeStrings } from '@/content/strings/home';
import { useAppStore, useServices } from '@/hooks/useRuntime';
import type { Checkpoint } from '@/lib/persistence/schemas';
import { createSessionLog } from '@/lib/session/completion';
import { canResumeSession } from '@/lib/session/resumability';

import { openSourceCheck } from './TodayCard';

const strings = homeStrings.recovery;

export function RecoveryCard({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const openSummary = useAppStore('summary', (state) => state.openSummary);
  const { dayNumber, minutes, completed } = createSessionLog(checkpoint);
  const caption = strings.formatCaption(
    commonStrings.formatSessionName(dayNumber),
    commonStrings.formatMinutes(minutes)
  );
  // The subscription re-evaluates canResume when the date changes.
  useAppStore('calendar', (state) => state.today);
  const now = useServices().clock.getDate();
  const canResume = !checkpoint.isEnded && canResumeSession(checkpoint, now);
  const resumeMessage = completed ? strings.completedMessage : strings.message;

  return (
    <Panel outline="accent">
      <PanelHeader icon="bookmark" color="accent" title={strings.title} caption={caption} />
      <AppText>{canResume ? resumeMessage : strings.saveOnlyMessage}</AppText>
      {canResume && (
        <PillButton
          variant="primary"
          icon="play"
          label={strings.resume}
          onPress={openSourceCheck}
        />
      )}
      <PillButton
        variant={canResume ? 'secondary' : 'primary'}
        label={strings.save}
        onPress={() => openSummary(checkpoint)}
      />
    </Panel>
  );
}
