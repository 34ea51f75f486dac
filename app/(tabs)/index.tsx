import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { TabHeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { HomeStats } from '@/components/home/HomeStats';
import { RecoveryCard } from '@/components/home/RecoveryCard';
import { TodayCard } from '@/components/home/TodayCard';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { PillButton } from '@/components/ui/PillButton';
import { GroupedRow } from '@/components/ui/RowGroup';
import { commonStrings } from '@/content/strings/common';
import { homeStrings } from '@/content/strings/home';
import { problemStrings } from '@/content/strings/problem';
import { useAppStore } from '@/hooks/useRuntime';
import { getProgramDay } from '@/lib/program/sessionContent';

export default memo(function HomeScreen(): ReactElement {
  const checkpoint = useAppStore('practice', (state) => state.checkpoint);
  const currentDay = useAppStore('practice', (state) => state.profile?.currentDay ?? null);
  const isFirstWeek = currentDay !== null && getProgramDay(currentDay).week === 1;
  const skippedRecordCount = useAppStore('storage', (state) => state.skippedRecordCount);
  const startQuickReset = useAppStore('session', (state) => state.startQuickReset);

  return (
    <Page hasBottomBar header={<TabHeaderBar title={commonStrings.appName} />}>
      {checkpoint && <RecoveryCard checkpoint={checkpoint} />}
      <TodayCard canStart={!checkpoint} />
      <HomeStats />
      <Panel>
        <PanelHeader
          icon="leaf"
          color="breath"
          title={homeStrings.spikeTitle}
          caption={homeStrings.spikeCaption}
        />
        <PillButton label={commonStrings.quickReset} onPress={startQuickReset} />
      </Panel>
      {isFirstWeek && (
        <GroupedRow isFirst isLast isStandalone>
          <ListRow
            {...homeStrings.spaceLink}
            icon="sunny-outline"
            color="reset"
            onPress={() => router.navigate('/space')}
          />
        </GroupedRow>
      )}
      {skippedRecordCount > 0 && (
        <Panel outline="warning">
          <PanelHeader
            icon="alert"
            color="warning"
            title={problemStrings.skippedTitle}
            caption={problemStrings.formatSkippedMessage(skippedRecordCount)}
          />
        </Panel>
      )}
    </Page>
  );
});
