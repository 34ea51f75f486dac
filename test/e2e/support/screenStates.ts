import { expect, type AppDriver } from './app';

/** Called with the state's name once that state is on screen. */
export type InspectState = (stateName: string) => Promise<void>;

export const LAYOUTS = [
  { name: 'phone', viewport: { width: 390, height: 844 }, textSize: 'standard' },
  { name: 'phone-largest', viewport: { width: 390, height: 844 }, textSize: 'largest' },
  { name: 'small', viewport: { width: 320, height: 568 }, textSize: 'standard' },
  { name: 'small-largest', viewport: { width: 320, height: 568 }, textSize: 'largest' },
  { name: 'tablet-largest', viewport: { width: 820, height: 1180 }, textSize: 'largest' },
] as const;

export const THEMES = ['dark', 'light'] as const;

export async function applyLayout(
  app: AppDriver,
  { viewport, textSize }: (typeof LAYOUTS)[number],
  theme: (typeof THEMES)[number]
) {
  await app.page.setViewportSize(viewport);
  // Sets the store directly, since some states refuse writes to storage.
  await app.page.evaluate(
    async (changes) => {
      window.evenswellDev.stores.settings.setState(({ settings }) => ({
        settings: { ...settings, ...changes },
      }));
      await new Promise((resolve) => setTimeout(resolve, 120));
      await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
    },
    { theme, textSize }
  );
}

/** Each flow walks through related screens. Together they reach every screen and state. */
export const SCREEN_FLOWS: Record<
  string,
  (app: AppDriver, inspectState: InspectState) => Promise<void>
> = {
  async 'first launch'(app, inspectState) {
    await app.launchApp();
    await inspectState('welcome');
    await app.pressButton('Help');
    await inspectState('help');
    await app.pressButton('Change region');
    await inspectState('help-region');
    await app.pressButton('Close');
    await app.pressButton('Back');
    await app.pressButton('I understand');
    await inspectState('home-day-1');
    await app.openTab('Progress');
    await inspectState('progress-empty');
    await app.openTab('Scripts');
    await inspectState('scripts-empty');
  },

  async tabs(app, inspectState) {
    await app.openHome({ completedCount: 15, scriptCount: 2 });
    await inspectState('home-day-16');
    await app.openTab('Progress');
    await inspectState('progress');
    await app.pressButton(/Done, Day 15$/);
    await inspectState('progress-date');
    await app.pressButton('Close');
    await app.openTab('Space');
    await app.page.getByRole('checkbox', { name: 'Light' }).check();
    await app.pressButton('Why it helps: Order');
    await inspectState('space');
  },

  async scripts(app, inspectState) {
    await app.openHome({ completedCount: 3, scriptCount: 2 });
    await app.openTab('Scripts');
    await inspectState('scripts');
    await app.getScriptRow('Awake at night').click();
    await app.pressButton('Play aloud');
    await inspectState('script-playing');
    await app.pressButton('Back');
    await app.pressButton('New');
    await app.page.getByLabel('Title').fill('W'.repeat(83));
    await app.pressButton('Save');
    await inspectState('script-editor-errors');
    await app.pressButton('Back');
    await inspectState('script-editor-discard');
    await app.pressButton('Keep writing');
    await app.page.getByLabel('Title').fill('W'.repeat(80));
    await app.page.getByLabel('Body').fill('One thing at a time.');
    await app.pressButton('Save');
    await app.getScriptRow('W'.repeat(80)).click();
    await inspectState('script-own');
    await app.pressButton('Delete');
    await inspectState('script-delete');
  },

  async settings(app, inspectState) {
    await app.openHome({ completedCount: 9, scriptCount: 1 });
    await app.openTab('Settings');
    await app.setOptions({ areNotificationsRefused: true });
    await app.page.getByRole('switch', { name: 'Remind me to practise' }).click();
    await inspectState('settings-reminder-refused');
    await app.setOptions({ areNotificationsRefused: false });
    await app.page.getByRole('switch', { name: 'Remind me to practise' }).click();
    await inspectState('settings');
    await app.pickBackupFile(await app.exportBackup());
    await expect(app.getText('Replace your data?')).toBeVisible();
    await inspectState('settings-import');
    await app.pressButton('Cancel');
    await app.pickBackupFile({
      name: 'notes.json',
      mimeType: 'application/json',
      buffer: Buffer.from('[]'),
    });
    await expect(app.getText('This file was not imported')).toBeVisible();
    await inspectState('settings-import-refused');
    await app.pressButton('Close');
    await app.pressButton('Erase all data');
    await inspectState('settings-erase');
    await app.pressButton('Cancel');
    await app.pressButton(/^Privacy/);
    await inspectState('privacy');
  },

  async 'camera check'(app, inspectState) {
    await app.openHome();
    await app.selectSource('Camera');
    await inspectState('source-camera-default');
    await app.setOptions({ isCameraRefused: true, watchMode: 'refused' });
    await inspectState('source-refused');
    await app.setOptions({
      isCameraRefused: false,
      cameraInput: { kind: 'noFinger' },
      bluetoothMode: 'strap',
    });
    await app.runSeconds(12);
    await inspectState('source-camera-no-finger');
    await app.setOptions({ cameraInput: { kind: 'synthetic' } });
    await app.runSeconds(20);
    await inspectState('source-camera-ready');
  },

  async 'wearable check'(app, inspectState) {
    await app.openHome();
    await app.setOptions({ watchMode: 'lateBatches', bluetoothMode: 'outOfRange' });
    await app.selectSource('Watch');
    await app.runSeconds(17);
    await inspectState('source-watch-late');
    await app.page.getByRole('radio', { name: 'Bluetooth sensor' }).click();
    await inspectState('source-sensor-unpaired');
    await app.pressButton('Pair a sensor');
    await app.pressButton('Search for sensors');
    await inspectState('sensor-searching');
    await app.setOptions({ bluetoothMode: 'strap' });
    await app.runSeconds(1);
    await inspectState('sensor-found');
    await app.pressButton(/^Fake heart sensor/);
    await app.runSeconds(5);
    await inspectState('source-sensor-ready');
    await app.pressButton('Change sensor');
    await app.setOptions({ bluetoothMode: 'refused' });
    await app.pressButton('Search for sensors');
    await inspectState('sensor-paired-refused');
  },

  async 'four phases'(app, inspectState) {
    async function skipToPosition(positionSeconds: number) {
      const positionMs = await app.page.evaluate(
        () => window.evenswellDev.stores.session.getState().active?.progress.planPositionMs ?? 0
      );
      await app.setOptions({ clockSpeed: 10 });
      await app.runSeconds(Math.max(0, Math.round(positionSeconds - positionMs / 1000)) / 10);
      await app.setOptions({ clockSpeed: 1 });
      await app.runSeconds(4);
    }
    await app.openHome({ completedCount: 27 });
    await app.startSimulatedSession();
    await app.runSeconds(13);
    await inspectState('session-breath');
    for (const [positionSeconds, stateName] of [
      [430, 'session-heart-focus'],
      [668, 'session-reset-notice'],
      [794, 'session-reset-dont-feed'],
      [850, 'session-reset-let-pass'],
      [1102, 'session-warmth'],
    ] as const) {
      await skipToPosition(positionSeconds);
      await inspectState(stateName);
    }
    await app.skipSeconds(120);
    await app.page.getByRole('radio', { name: 'Calm 4 of 5' }).click();
    await inspectState('summary-done');
    await app.pressButton('Save');
    await inspectState('completion');
    await app.pressButton('Continue');
    await inspectState('home-maintenance');
  },

  async 'camera session'(app, inspectState) {
    await app.openHome();
    await app.setOptions({ cameraInput: { kind: 'synthetic' } });
    await app.startLiveSession('Camera');
    await app.runSeconds(70);
    await inspectState('session-camera');
    await app.setOptions({ cameraInput: { kind: 'noFinger' } });
    await app.runSeconds(14);
    await inspectState('session-adjust-finger');
    await app.setOptions({ cameraInput: { kind: 'synthetic' } });
    await app.skipSeconds(470);
    await app.runSeconds(45);
    await inspectState('session-heat-warning');
    await app.pressButton('Rest the light');
    await inspectState('session-torch-rest');
  },

  async 'session controls'(app, inspectState) {
    await app.openHome({ completedCount: 7 });
    await app.setOptions({ watchMode: 'everySecond' });
    await app.startLiveSession('Watch');
    await app.setOptions({ watchMode: 'silent' });
    await app.runSeconds(17);
    await inspectState('session-watch-lost');
    await app.pressButton('Switch to simulated');
    await app.pressButton('Skip');
    await inspectState('session-skip-dialog');
    await app.pressButton('Keep going');
    await app.pressButton('Eyes closed');
    await inspectState('session-eyes-closed');
    await app.page.evaluate(() => window.evenswellDev.simulateCall());
    await inspectState('session-paused');
    await app.pressButton('End');
    await inspectState('session-end-dialog');
    await app.page.reload();
    await expect(app.getButton('Resume session')).toBeVisible();
    await inspectState('home-recovery');
    await app.pressButton('Save as it is');
    await inspectState('summary-incomplete');
  },

  async maintenance(app, inspectState) {
    await app.openHome({ completedCount: 38 });
    await app.openTab('Progress');
    await inspectState('progress-maintenance');
    await app.setOptions({ watchMode: 'everySecond' });
    await app.pressButton('Quick Reset');
    await app.runSeconds(12);
    await inspectState('quick-reset');
  },

  async problems(app, inspectState) {
    await app.openHome();
    await app.page.evaluate(() => {
      const sessionLogs = Object.assign([], {
        filter() {
          throw new Error('injected render failure');
        },
      });
      window.evenswellDev.stores.practice.setState({ sessionLogs });
    });
    await expect(app.getText('Something went wrong')).toBeVisible();
    await inspectState('error');
    await app.page.reload();
    await expect(app.getButton(/^Start session/)).toBeVisible();
    await app.page.evaluate(() =>
      window.evenswellDev.stores.storage.setState({ status: 'newerVersion' })
    );
    await inspectState('storage-problem');
  },
};
