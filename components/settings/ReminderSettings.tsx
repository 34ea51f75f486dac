import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';

import { InlineError } from '@/components/ui/InlineError';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { StepperField } from '@/components/ui/StepperField';
import { SwitchField } from '@/components/ui/SwitchField';
import { TextAction } from '@/components/ui/TextAction';
import { commonStrings } from '@/content/strings/common';
import { reminderStrings as strings } from '@/content/strings/reminder';
import { useAppStore, useServices } from '@/hooks/useRuntime';
import { formatTimeOfDay } from '@/lib/format';
import { runDetached } from '@/lib/logger';
import type { SettingsState } from '@/store/settingsStore';

const STEP_MINUTES = { hour: 60, minute: 5 } as const;

export function ReminderSettings({
  settings: { reminder },
  updateSettings,
}: SettingsState): ReactElement {
  const { system } = useServices();
  const mode = useAppStore('practice', (state) => state.profile?.mode ?? 'program');
  const problem = useAppStore('reminder', (state) => state.problem);
  const setReminderEnabled = useAppStore('reminder', (state) => state.setReminderEnabled);
  // Only the time of this date is used.
  const time = new Date(2000, 0, 5, reminder.hour, reminder.minute);

  function shiftTime(minutes: number): void {
    const shifted = addMinutes(time, minutes);
    updateSettings({
      reminder: { ...reminder, hour: shifted.getHours(), minute: shifted.getMinutes() },
    });
  }

  return (
    <Panel>
      <PanelHeader icon="notifications" color="reset" title={strings.title} />
      <SwitchField
        label={strings.enable}
        hint={strings.formatHintWithTime(strings.hints[mode], formatTimeOfDay(time))}
        value={reminder.enabled}
        onChange={(enabled) => runDetached('setReminderEnabled', setReminderEnabled(enabled))}
      />
      {reminder.enabled &&
        (['hour', 'minute'] as const).map((unit) => (
          <StepperField
            key={unit}
            {...strings[unit]}
            value={String(reminder[unit]).padStart(2, '0')}
            onStep={(direction) => shiftTime(direction * STEP_MINUTES[unit])}
          />
        ))}
      {problem && <InlineError message={strings.problems[problem]} />}
      {problem === 'notPermitted' && (
        <TextAction
          label={commonStrings.openSettings}
          onPress={() => runDetached('openSettings', system.openSettings())}
        />
      )}
    </Panel>
  );
}
