import { expect, test } from './support/app';

for (const path of ['/session', '/source-check', '/summary', '/settings', '/quick-reset']) {
  test(`a link to ${path} cannot bypass the disclaimer`, async ({ app, page }) => {
    await page.goto(path);
    await expect(app.getButton('I understand')).toBeVisible();
    expect(await app.readSpokenSentences()).toEqual([]);
  });
}

test('a cold start from the Quick Reset link runs it, and then shows Home', async ({
  app,
  page,
}) => {
  await app.openHome();
  await page.goto('/quick-reset');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.pressButton('End');
  await expect(app.getText('Day 1')).toBeVisible();
  expect((await app.readStoredLogs()).resetLogs).toMatchObject([{ completed: false }]);
});

test('Quick Reset starts from every tab and returns to it', async ({ app, page }) => {
  await app.openHome();
  for (const tabName of ['Space', 'Scripts', 'Home', 'Progress', 'Settings']) {
    await app.openTab(tabName);
    await app.pressButton('Quick Reset');
    await app.pressButton('End');
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(tabName);
  }
});

test('Back asks before ending a session, and saves the summary once', async ({ app, page }) => {
  await app.openHome();
  await app.startSimulatedSession();
  await app.skipSeconds(1000);
  await app.pressSystemBack();
  await app.pressButton('End session');
  await expect(app.getText('Day 1 done')).toBeVisible();
  await app.pressSystemBack();
  await expect(app.getText('Day 2')).toBeVisible();
  expect((await app.readStoredLogs()).sessionLogs).toHaveLength(1);
});

test('Help opens from the pause screen and returns to the paused session', async ({ app }) => {
  await app.openHome();
  await app.startSimulatedSession();
  await app.pressButton('Pause');
  await app.pressButton('Help');
  await expect(app.getText('Practise safely')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Resume session');
  await expect(app.getButton('Pause')).toBeVisible();
});

test('a session that was killed resumes where its checkpoint was', async ({ app, page }) => {
  await app.openHome();
  await app.startSimulatedSession();
  await app.skipSeconds(600);
  await page.reload();
  await app.pressButton('Resume session');
  await app.pressButton('Use simulated');
  await expect(page.getByRole('timer')).toHaveText(/^(10:0|9:[45])/);
  await app.skipSeconds(620);
  await app.pressButton('Save');
  expect((await app.readStoredLogs()).sessionLogs).toMatchObject([
    { minutes: 20, completed: true },
  ]);
});

test('eyes-closed mode ignores taps and wakes on a long press', async ({ app, page }) => {
  await app.openHome();
  await app.startSimulatedSession();
  await app.pressButton('Eyes closed');
  const wakeButton = app.getButton('Press and hold to wake the screen');
  await page.mouse.click(195, 400);
  await wakeButton.click();
  await expect(app.getText('SIMULATED SIGNAL')).toBeVisible();
  await expect(app.getButton('Pause')).toBeHidden();
  await wakeButton.hover();
  await page.mouse.down();
  await expect(app.getButton('Pause')).toBeVisible();
  await page.mouse.up();
  await expect(app.getButton('Pause')).toBeVisible();
});

test('leaving Source check turns the torch off', async ({ app }) => {
  await app.openHome();
  await app.setOptions({ cameraInput: { kind: 'synthetic' } });
  await app.pressButton(/^Start session/);
  await expect.poll(app.isTorchOn).toBe(true);
  await app.pressButton('Help');
  await expect.poll(app.isTorchOn).toBe(false);
  await app.pressButton('Back');
  await expect.poll(app.isTorchOn).toBe(true);
  await app.pressButton('Back');
  await expect.poll(app.isTorchOn).toBe(false);
});

test('reduced motion paces the breath with opacity and a constant size', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openHome();
  await app.freezeClock();
  await app.pressButton('Quick Reset');
  const orb = page.getByTestId('phase-visual').locator('> div').last();
  await app.runSeconds(2);
  await expect(orb).toHaveCSS('opacity', '0.3');
  const emptyBox = await orb.boundingBox();
  for (let second = 0; second < 8; second++) await app.runSeconds(1);
  await expect(orb).toHaveCSS('opacity', '1');
  expect(await orb.boundingBox()).toEqual(emptyBox);
});

test('the dev panel labels each fake that it turns on', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.launchApp();
  await page.getByLabel('Replace history').selectOption('Day 15');
  await page.getByLabel('Fake watch').selectOption('Every second');
  await expect(page.getByRole('heading', { name: 'Day 15' })).toBeVisible();
  await expect(app.getText('FAKE INPUT: watch, history')).toBeVisible();
  expect((await page.getByRole('main').boundingBox())?.width).toBe(390);
});

test('an unknown link opens Home', async ({ app, page }) => {
  await app.openHome();
  await page.goto('/no/such/page');
  await expect(app.getText('Day 1')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a double tap does not press the control that appears under it', async ({ app, page }) => {
    await app.openHome({ hasRealClock: true });
    await app.pressButton(/^Start session/);
    const { x, y, width, height } = (await app.getButton('Use simulated').boundingBox())!;
    const session = await page.context().newCDPSession(page);
    const startSeconds = Date.now() / 1000;
    async function tapAtOffset(offsetSeconds: number) {
      const timestamp = startSeconds + offsetSeconds;
      const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints,
        timestamp,
      });
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
    }

    await tapAtOffset(0);
    await expect(app.getButton('Pause')).toBeVisible();
    await tapAtOffset(0.2);
    await expect(page.getByRole('timer')).toHaveText(/^19:5[0-7]$/);
    await tapAtOffset(2);
    await expect(app.getButton('Resume')).toBeVisible();
  });
});

test('the keyboard order leaves out hidden tabs', async ({ app, page }) => {
  await app.openHome();
  await app.openTab('Space');
  await app.openTab('Home');
  for (let index = 0; index < 14; index++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});
