import { readFileSync } from 'node:fs';

import { expect, test } from './support/app';

test('export, erase and import restore identical data', async ({ app }) => {
  const exportData = async () => JSON.parse(readFileSync(await app.exportBackup(), 'utf8')).data;
  await app.openHome({ completedCount: 12, scriptCount: 3 });
  await app.openTab('Settings');
  const expectedData = await exportData();
  const backupPath = await app.exportBackup();

  await app.pressButton('Erase all data');
  await app.pressButton('Erase everything');
  await app.pressButton('I understand');
  await expect(app.getText('Day 1')).toBeVisible();
  await app.openTab('Settings');
  await app.pickBackupFile(backupPath);
  await app.pressButton('Replace my data');

  await expect(app.getText('Backup imported')).toBeVisible();
  expect(await exportData()).toEqual(expectedData);
});

test('Restart program returns to day 1 and keeps scripts', async ({ app }) => {
  await app.openHome({ completedCount: 12, scriptCount: 1 });
  await app.openTab('Settings');
  await app.pressButton('Restart program');
  await app.pressButton('Restart');
  expect(await app.readStoredLogs()).toEqual({ sessionLogs: [], resetLogs: [] });
  await app.openTab('Scripts');
  await expect(app.getScriptRow('Before the Monday meeting')).toBeVisible();
});

test('scenario 9: Home, Space and Progress move to the new date at midnight', async ({
  app,
  page,
}) => {
  await app.openHome({ completedCount: 2 });
  await expect(page.getByLabel('Streak: 2 days', { exact: true })).toBeVisible();
  await app.openTab('Space');
  await page.getByRole('checkbox', { name: 'Light' }).check();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Light' })).toBeChecked();

  await app.skipSeconds(17 * 3600);
  await expect(page.getByRole('checkbox', { name: 'Light' })).not.toBeChecked();
  await app.openTab('Home');
  await expect(page.getByLabel('Streak: 0 days', { exact: true })).toBeVisible();
  await app.openTab('Progress');
  await expect(app.getButton('Friday 8 January, Today, Day 3')).toBeVisible();
});

test('pasted text is kept whole, and markup, emoji and Hebrew stay text', async ({ app, page }) => {
  const body = '<b>bold</b> <img src=x onerror=alert(1)> 👩‍👩‍👧 שלום עולם';
  await app.openHome();
  await app.openTab('Scripts');
  await app.pressButton('New');
  await page.getByLabel('Title').fill('   ');
  await page.getByLabel('Body').fill('a'.repeat(4005));
  await app.pressButton('Save');
  await expect(app.getText('Give your script a title')).toBeVisible();
  await expect(app.getText('Shorten this by 5 characters')).toBeVisible();
  await expect(page.getByLabel('Body')).toHaveValue('a'.repeat(4005));

  await page.getByLabel('Title', { exact: true }).fill('<h1>Mixed</h1>');
  await page.getByLabel('Body').fill(body);
  await app.pressButton('Save');
  await app.getScriptRow('<h1>Mixed</h1>').click();
  await expect(page.getByTestId('script-body')).toHaveText(body);
});

test('a failed save is reported and keeps the draft', async ({ app, page }) => {
  await app.openHome();
  await app.openTab('Scripts');
  await app.pressButton('New');
  await page.getByLabel('Title').fill('Keep me');
  await page.getByLabel('Body').fill('Every word.');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {};
  });
  await app.pressButton('Save');
  await expect(page.getByTestId('message')).toContainText('That was not saved');
  await expect(page.getByLabel('Body')).toHaveValue('Every word.');
});

test('script playback highlights its sentence and stops on leaving', async ({ app, page }) => {
  await app.openHome();
  await app.openTab('Scripts');
  await app.getScriptRow('Awake at night').click();
  await app.freezeClock();
  await app.pressButton('Play aloud');
  await app.runSeconds(3);
  const spokenSentences = await app.readSpokenSentences();
  await expect(page.getByTestId('current-sentence')).toHaveText(spokenSentences[1]);
  await app.pressButton('Back');
  await expect(app.getText('My scripts')).toBeVisible();
  await app.runSeconds(30);
  expect(await app.readSpokenSentences()).toEqual(spokenSentences);
});
