import type { ReactElement } from 'react';

import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { settingsStrings } from '@/content/strings/settings';
import type { SettingsState } from '@/store/settingsStore';

const strings = settingsStrings.appearance;

export function AppearanceSettings({ settings, updateSettings }: SettingsState): ReactElement {
  return (
    <Panel>
      <PanelHeader icon="color-palette" color="visualize" title={strings.title} />
      <SegmentedField
        {...strings.theme}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <SegmentedField
        {...strings.textSize}
        value={settings.textSize}
        onChange={(textSize) => updateSettings({ textSize })}
      />
    </Panel>
  );
}
