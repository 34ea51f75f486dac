import { memo, type ReactElement } from 'react';

import { TabHeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { GuidanceSettings } from '@/components/settings/GuidanceSettings';
import { PracticeSettings } from '@/components/settings/PracticeSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { StartOverSettings } from '@/components/settings/StartOverSettings';
import { commonStrings } from '@/content/strings/common';
import { useAppStore } from '@/hooks/useRuntime';

export default memo(function SettingsScreen(): ReactElement {
  const settingsState = useAppStore('settings', (state) => state);
  return (
    <Page hasBottomBar header={<TabHeaderBar title={commonStrings.tabs.settings} />}>
      <PracticeSettings {...settingsState} />
      <GuidanceSettings {...settingsState} />
      <ReminderSettings {...settingsState} />
      <AppearanceSettings {...settingsState} />
      <DataSettings />
      <StartOverSettings />
    </Page>
  );
});
