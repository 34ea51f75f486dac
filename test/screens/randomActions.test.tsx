import { router } from 'expo-router';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { createNoFingerScene } from '@/dev/camera/noFingerScene';
import { createSyntheticFingertip } from '@/dev/camera/syntheticFingertip';
import { createRandom } from '@/lib/random';

import { openTab, pressControl, renderApp, runAndSettle } from './renderApp';

const ACTION_COUNT = 150;
const SEEDS = [1, 2, 3, 4];
/** Pressed more often than other controls, so that each run passes through several sessions. */
const FLOW_LABEL =
  /^(Home|Start session|Begin|Use simulated|Continue|Resume|End|Save|I understand)/;
const EXIT_LABELS = [
  'End session',
  'Discard',
  'Keep going',
  'Cancel',
  'Close',
  'Back',
  'End',
  'Save',
  'Continue',
  'I understand',
];

/** Returns the queries for what the user can reach: the open dialog, or else the screen. */
function getReachableScope() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).find((modal) => modal.props.visible);
  return dialog ? within(dialog) : screen;
}

test.each(SEEDS)(
  'random actions with seed %d leave nothing running and log each session once',
  async (seed) => {
    const random = createRandom(seed);
    const pickItem = <Item,>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
    const consoleError = jest.spyOn(console, 'error');
    let app = await renderApp({ completedCount: 26, wearableBpm: 66 });
    const sessionIds = new Set<string>();

    function tapControl(tapCount: number) {
      const controls = getReachableScope().queryAllByRole(/^(button|tab|radio|switch|checkbox)$/);
      const flowControls = controls.filter((control) =>
        FLOW_LABEL.test(control.props.accessibilityLabel ?? '')
      );
      const control = pickItem(flowControls.length > 0 && random() < 0.5 ? flowControls : controls);
      return runAndSettle(() => {
        for (let index = 0; index < tapCount; index++) fireEvent.press(control);
      });
    }

    const rareActions = [
      () => runAndSettle(() => app.system.pressBack() || (router.canGoBack() && router.back())),
      () => runAndSettle(app.shortcuts.requestQuickReset),
      () => runAndSettle(app.audio.simulateInterruption),
      () => app.runSeconds(16),
      () => app.skipSeconds(pickItem([60, 500, 1300])),
      async () => {
        await runAndSettle(() => app.lifecycle.setForeground(false));
        expect(app.listActiveResources().filter((name) => name !== 'sessionLock')).toEqual([]);
        await runAndSettle(() => app.lifecycle.setForeground(true));
      },
      () =>
        runAndSettle(() => {
          app.camera.setFrameGenerator(
            pickItem([createNoFingerScene(), createSyntheticFingertip().getFrame, () => null])
          );
          app.watch.setMode(pickItem(['silent', 'refused', 'everySecond'] as const));
          app.bluetooth.setMode(pickItem(['outOfRange', 'poweredOff', 'strap'] as const));
        }),
      async () => {
        const { checkpoint, sessionLogs } = app.getPractice();
        // A killed process runs no cleanup, so the writes of the unmount must not land.
        const warn = jest.spyOn(console, 'warn').mockImplementation();
        app.storage.failWrites({ mode: 'kill' });
        screen.unmount();
        app.storage.clearFailures();
        warn.mockRestore();
        app = await renderApp({
          storage: app.storage,
          startDate: app.clock.getDate(),
          isFirstLaunch: true,
        });
        expect(app.getPractice()).toMatchObject({ checkpoint, sessionLogs });
      },
    ];

    for (let index = 0; index < ACTION_COUNT; index++) {
      await (random() < 0.65 ? tapControl(pickItem([1, 2])) : pickItem(rareActions)());
      await app.runSeconds(0.1);
      const { checkpoint } = app.getPractice();
      if (checkpoint) sessionIds.add(checkpoint.sessionId);
      const { active } = app.getSession();
      if (active?.progress.status === 'running') {
        expect(app.getPathname()).toBe(active.kind === 'daily' ? '/session' : '/quick-reset');
      } else if (app.getPathname() !== '/source-check') {
        expect(app.camera.isTorchOn()).toBe(false);
      }
    }

    for (let count = 0; count < 10; count++) {
      const label = EXIT_LABELS.find(
        (name) => getReachableScope().queryAllByRole('button', { name }).length > 0
      );
      if (label) await pressControl(label);
    }
    await openTab('Home');
    expect(app.listActiveResources()).toEqual([]);
    expect(sessionIds.size).toBeGreaterThan(0);
    const { sessionLogs, resetLogs } = app.getPractice();
    expect(new Set(sessionLogs.map((log) => log.startedAt)).size).toBe(sessionLogs.length);
    expect(new Set(resetLogs.map((log) => log.at)).size).toBe(resetLogs.length);
    expect(consoleError).not.toHaveBeenCalled();
  }
);
