import { test as base, expect, type FileChooser, type Page } from '@playwright/test';

import type { DevOptions } from '@/dev/devOptions';
import type { Settings } from '@/lib/persistence/schemas';

import { installRecordingVoice } from './recordingVoice';

/** A Thursday morning in the configured time zone. */
const START_TIME = new Date('2027-01-07T07:30:00-05:00');

function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });
  const pressButton = (name: string | RegExp) => getButton(name).last().click();
  const setOptions = (options: Partial<DevOptions>) =>
    page.evaluate((value) => window.evenswellDev.setOptions(value), options);

  /** Runs every timer and animation frame of the next `seconds`. */
  const runSeconds = (seconds: number) => page.clock.runFor(seconds * 1000);

  async function launchApp({ hasRealClock = false } = {}) {
    if (!hasRealClock) await page.clock.install({ time: START_TIME });
    await page.goto('/');
    await expect(getButton('I understand')).toBeVisible();
  }

  async function openHome({ completedCount = 0, scriptCount = 0, hasRealClock = false } = {}) {
    await launchApp({ hasRealClock });
    if (completedCount === 0) await pressButton('I understand');
    else
      await page.evaluate(
        ([logs, scripts]) => window.evenswellDev.loadHistory(logs, scripts),
        [completedCount, scriptCount]
      );
    await expect(getButton(/^Start session/)).toBeVisible();
  }

  async function selectSource(name: string) {
    await pressButton(/^Start session/);
    await page.getByRole('radio', { name }).click();
  }

  return {
    page,
    getButton,
    getText,
    pressButton,
    setOptions,
    runSeconds,
    launchApp,
    openHome,
    selectSource,
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    /** Jumps ahead as stalled timers do, which is much quicker than `runSeconds`. */
    skipSeconds: (seconds: number) => page.clock.fastForward(seconds * 1000),
    updateSettings: (settings: Partial<Settings>) =>
      page.evaluate(
        (value) => window.evenswellDev.stores.settings.getState().updateSettings(value),
        settings
      ),
    async startSimulatedSession() {
      await pressButton(/^Start session/);
      await pressButton('Use simulated');
      await expect(getButton('Pause')).toBeVisible();
    },
    async startLiveSession(sourceName: string) {
      await selectSource(sourceName);
      await expect(async () => {
        await runSeconds(2);
        await expect(getButton('Begin')).toBeEnabled({ timeout: 100 });
      }).toPass({ intervals: [0], timeout: 60_000 });
      await pressButton('Begin');
      await expect(getButton('Pause')).toBeVisible();
    },
    async endSession() {
      await pressButton('End');
      await pressButton('End session');
    },
    pressSystemBack: () => page.keyboard.press('Escape'),
    getScriptRow: (title: string) => page.getByRole('button').filter({ has: getText(title) }),
    /** Returns the path of the downloaded file. */
    async exportBackup() {
      const download = page.waitForEvent('download');
      await pressButton(/^Export a backup/);
      return (await download).path();
    },
    async pickBackupFile(file: Parameters<FileChooser['setFiles']>[0]) {
      const chooser = page.waitForEvent('filechooser');
      await pressButton(/^Import a backup/);
      await (await chooser).setFiles(file);
    },
    /** Reloads first, so the logs come from storage. */
    async readStoredLogs() {
      await page.reload();
      await page.waitForFunction(() => window.evenswellDev);
      return page.evaluate(() => {
        const { sessionLogs, resetLogs } = window.evenswellDev.stores.practice.getState();
        return { sessionLogs, resetLogs };
      });
    },
    async expectNoStoredHeartData() {
      const storedText = await page.evaluate(() => Object.entries(localStorage).flat().join('\n'));
      expect(storedText).toContain('startedAt');
      expect(storedText).not.toMatch(/bpm|ibi|interval|coherence|score|quality|heart/i);
    },
    /** Stops real time from advancing the page's clock, for assertions on exact times. */
    async freezeClock() {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    },
    isTorchOn: () => page.evaluate(() => window.evenswellDev.isTorchOn()),
    readSpokenSentences: (): Promise<string[]> => page.evaluate('window.spokenSentences'),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

export const test = base.extend<{ app: AppDriver }>({
  async app({ page }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.addInitScript(installRecordingVoice);
    await provideFixture(createAppDriver(page));
    expect(errors.filter((error) => !error.includes('injected'))).toEqual([]);
  },
});

export { expect };
