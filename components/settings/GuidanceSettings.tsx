import type { ReactElement } from 'react';

import { InlineError } from '@/components/ui/InlineError';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { PillButton } from '@/components/ui/PillButton';
import { Separator } from '@/components/ui/Separator';
import { StepperField } from '@/components/ui/StepperField';
import { SwitchField } from '@/components/ui/SwitchField';
import { scriptStrings } from '@/content/strings/scripts';
import { settingsStrings } from '@/content/strings/settings';
import { useNarration } from '@/hooks/useNarration';
import { settingsSchema } from '@/lib/persistence/schemas';
import type { SettingsState } from '@/store/settingsStore';

const strings = settingsStrings.guidance;

function getSteppedRate(rate: number, direction: -1 | 1): number {
  return (Math.round(rate * 10) + direction) / 10;
}

function isRateAtLimit(rate: number, direction: -1 | 1): boolean {
  return !settingsSchema.shape.voiceRate.safeParse(getSteppedRate(rate, direction)).success;
}

function VoicePreview(): ReactElement {
  const { sentenceIndex, hasFailed, playText, stopPlayback } = useNarration();
  return (
    <>
      {sentenceIndex === null ? (
        <PillButton
          icon="play"
          label={strings.preview}
          onPress={() => playText(strings.previewText)}
        />
      ) : (
        <PillButton icon="stop" label={strings.stopPreview} onPress={stopPlayback} />
      )}
      {hasFailed && <InlineError message={scriptStrings.noVoice} />}
    </>
  );
}

export function GuidanceSettings({ settings, updateSettings }: SettingsState): ReactElement {
  const { voiceRate } = settings;
  return (
    <Panel>
      <PanelHeader icon="volume-medium" color="warmth" title={strings.title} />
      <SwitchField
        {...strings.voice}
        value={settings.voiceOn}
        onChange={(voiceOn) => updateSettings({ voiceOn })}
      />
      <SwitchField
        {...strings.spokenCount}
        value={settings.spokenCount === 'everyBreath'}
        onChange={(isOn) => updateSettings({ spokenCount: isOn ? 'everyBreath' : 'firstBreaths' })}
      />
      <StepperField
        {...strings.voiceRate}
        value={`${voiceRate.toFixed(1)}×`}
        isAtMinimum={isRateAtLimit(voiceRate, -1)}
        isAtMaximum={isRateAtLimit(voiceRate, 1)}
        onStep={(direction) => updateSettings({ voiceRate: getSteppedRate(voiceRate, direction) })}
      />
      <VoicePreview />
      <Separator />
      {(['tonesOn', 'hapticsDefault', 'bandChimeOn'] as const).map((key) => (
        <SwitchField
          key={key}
          {...strings[key]}
          value={settings[key]}
          onChange={(isOn) => updateSettings({ [key]: isOn })}
        />
      ))}
    </Panel>
  );
}
