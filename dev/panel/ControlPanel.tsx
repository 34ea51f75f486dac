import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '@/dev/devControls';
import { devOptionsStore, type DevOptions } from '@/dev/devOptions';
import { runDetached } from '@/lib/logger';

import { CameraControls } from './CameraControls';
import { OptionSelect } from './OptionSelect';

const WATCH_MODES: Record<DevOptions['watchMode'], string> = {
  absent: 'None',
  everySecond: 'Every second',
  everyFiveSeconds: 'Every 5 seconds',
  lateBatches: 'Late batches',
  silent: 'Silent',
  refused: 'Permission refused',
};

const BLUETOOTH_MODES: Record<DevOptions['bluetoothMode'], string> = {
  absent: 'None',
  strap: 'Strap with intervals',
  rateOnly: 'Rate only',
  outOfRange: 'Out of range',
  poweredOff: 'Radio off',
  refused: 'Permission refused',
};

const REFUSALS = [
  ['isCameraRefused', 'Refuse camera'],
  ['areNotificationsRefused', 'Refuse notifications'],
] as const;

const CLOCK_SPEEDS: Record<string, string> = { 1: 'Real time', 5: '×5', 20: '×20', 60: '×60' };

/** Keyed by the number of completed sessions. */
const HISTORIES: Record<string, string> = {
  7: 'Day 8',
  14: 'Day 15',
  21: 'Day 22',
  27: '27 completed',
  38: 'Maintenance',
  '': 'Choose…',
};

export function ControlPanel({ controls }: { controls: DevControls }): ReactElement {
  const options = useStore(devOptionsStore);
  const setOptions = (changes: Partial<DevOptions>): void =>
    runDetached('setOptions', controls.setOptions(changes));

  return (
    <aside className="dev-panel" aria-label="Dev controls">
      <fieldset>
        <legend>Inputs</legend>
        <CameraControls
          input={options.cameraInput}
          onChange={(cameraInput) => setOptions({ cameraInput })}
        />
        <OptionSelect
          label="Fake watch"
          options={WATCH_MODES}
          value={options.watchMode}
          onChange={(watchMode) => setOptions({ watchMode })}
        />
        <OptionSelect
          label="Fake sensor"
          options={BLUETOOTH_MODES}
          value={options.bluetoothMode}
          onChange={(bluetoothMode) => setOptions({ bluetoothMode })}
        />
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {REFUSALS.map(([key, label]) => (
          <label key={key}>
            {label}
            <input
              type="checkbox"
              checked={options[key]}
              onChange={(event) => setOptions({ [key]: event.target.checked })}
            />
          </label>
        ))}
      </fieldset>
      <fieldset>
        <legend>Time and data</legend>
        <OptionSelect
          label="Clock speed"
          options={CLOCK_SPEEDS}
          value={String(options.clockSpeed)}
          onChange={(speed) => setOptions({ clockSpeed: Number(speed) })}
        />
        <OptionSelect<string>
          label="Replace history"
          options={HISTORIES}
          value=""
          onChange={(count) => controls.loadHistory(Number(count))}
        />
      </fieldset>
      <fieldset>
        <legend>Phone events</legend>
        <button onClick={controls.requestQuickReset}>Notification shortcut</button>
        <button onClick={controls.simulateCall}>Incoming call</button>
      </fieldset>
    </aside>
  );
}
