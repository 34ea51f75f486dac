import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { SensorList } from '@/components/sourceCheck/SensorList';
import { AppText } from '@/components/ui/AppText';
import { InlineError } from '@/components/ui/InlineError';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { PillButton } from '@/components/ui/PillButton';
import { TextAction } from '@/components/ui/TextAction';
import { SOURCE_BADGES } from '@/constants/icons';
import { commonStrings } from '@/content/strings/common';
import { sensorStrings as strings } from '@/content/strings/sensor';
import { useGoBack } from '@/hooks/useAppStage';
import { useAppStore } from '@/hooks/useRuntime';
import { useSensorScan } from '@/hooks/useSensorScan';

export default function SensorScreen(): ReactElement {
  const isPaired = useAppStore('settings', (state) => state.settings.pairedSensorId !== null);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const openAccessSettings = useAppStore('heart', (state) => state.openAccessSettings);
  const { isScanning, sensors, problem, startScan, stopScan } = useSensorScan();
  const goBack = useGoBack();

  function pairSensor(pairedSensorId: string): void {
    if (!updateSettings({ pairedSensorId })) return;
    stopScan();
    goBack();
  }

  return (
    <Page
      header={<HeaderBar hasBack title={strings.title} />}
      footer={
        isScanning ? (
          <PillButton label={strings.stopScan} onPress={stopScan} />
        ) : (
          <PillButton variant="primary" icon="search" label={strings.scan} onPress={startScan} />
        )
      }
    >
      {isPaired && (
        <Panel>
          <PanelHeader
            icon="checkmark"
            color="success"
            title={strings.pairedTitle}
            caption={strings.pairedCaption}
          />
          <PillButton
            label={strings.forget}
            onPress={() => updateSettings({ pairedSensorId: null })}
          />
        </Panel>
      )}
      <Panel>
        <PanelHeader
          {...SOURCE_BADGES.bluetooth}
          title={strings.findTitle}
          caption={strings.findCaption}
        />
        <AppText>{strings.instructions}</AppText>
        {isScanning && <SensorList sensors={sensors} onSelect={pairSensor} />}
        {problem && <InlineError message={strings.problems[problem]} />}
        {problem === 'notPermitted' && (
          <TextAction
            label={commonStrings.openSettings}
            onPress={() => openAccessSettings('bluetooth')}
          />
        )}
      </Panel>
    </Page>
  );
}
