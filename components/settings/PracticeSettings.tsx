import type { ReactElement } from 'react';

import { openSensorScreen } from '@/components/sourceCheck/WearableCheck';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { commonStrings } from '@/content/strings/common';
import { settingsStrings } from '@/content/strings/settings';
import type { SettingsState } from '@/store/settingsStore';

const strings = settingsStrings.practice;

export function PracticeSettings({ settings, updateSettings }: SettingsState): ReactElement {
  return (
    <Panel>
      <PanelHeader icon="water" color="breath" title={strings.title} />
      <SegmentedField
        {...strings.breathPattern}
        hint={strings.breathHints[settings.breathPattern]}
        value={settings.breathPattern}
        onChange={(breathPattern) => updateSettings({ breathPattern })}
      />
      <SegmentedField
        label={strings.preferredSource}
        options={commonStrings.sources}
        value={settings.preferredSource}
        onChange={(preferredSource) => updateSettings({ preferredSource })}
      />
      <RowGroup>
        <ListRow
          icon="bluetooth"
          color="visualize"
          title={strings.sensor}
          caption={settings.pairedSensorId === null ? strings.notPaired : strings.paired}
          onPress={openSensorScreen}
        />
      </RowGroup>
    </Panel>
  );
}
