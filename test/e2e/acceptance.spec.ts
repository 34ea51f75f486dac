import { expect, test } from './support/app';

const SCORE_LABEL = /: (100|\d{1,2}), (Low|Medium|High)$/;

test('acceptance 1: First launch', async ({ app, page }) => {
  await app.launchApp();
  await expect(page.getByText('It is not science, medicine or professional care')).toBeVisible();
  await expect(app.getText('Call 988')).toBeVisible();
  await expect(page.getByText('FAKE INPUT')).toBeHidden();
  await app.pressButton('I understand');

  await expect(app.getText('Day 1')).toBeVisible();
  await expect(app.getText('Week 1 · Foundation')).toBeVisible();
  await expect(app.getText('20 min')).toBeVisible();
  await expect(page.getByLabel('Streak: 0 days', { exact: true })).toBeVisible();
});

test('acceptance 2: Simulated session', async ({ app, page }) => {
  await app.openHome();
  await app.startLiveSession('Simulated');
  for (let minute = 0; minute < 17; minute++) {
    await expect(app.getText('SIMULATED SIGNAL')).toBeInViewport();
    await app.runSeconds(60);
  }
  await expect(page.getByTestId('coherence-gauge')).toHaveAccessibleName(/^Simulated coherence/);
  await app.pressButton('Pause');
  await expect(app.getText('SIMULATED SIGNAL')).toBeInViewport();
  await app.endSession();
  await expect(app.getText('Day 1 done')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getText('Day 2')).toBeVisible();

  const { sessionLogs } = await app.readStoredLogs();
  expect(sessionLogs).toMatchObject([{ dayNumber: 1, completed: true, source: 'simulated' }]);
  await app.openTab('Progress');
  const firstCell = page.getByTestId('progress-grid').getByRole('button').first();
  await expect(firstCell).toHaveAccessibleName('Thursday 7 January, Done, Day 1');
});

test('acceptance 3: Incomplete session', async ({ app, page }) => {
  await app.openHome();
  await app.startSimulatedSession();
  await app.runSeconds(600);
  await app.pressButton('End');
  await expect(page.getByText('does not count as complete')).toBeVisible();
  await app.pressButton('End session');
  await expect(page.getByLabel('Practised: 10 min')).toBeVisible();
  await app.pressButton('Save');

  expect((await app.readStoredLogs()).sessionLogs).toMatchObject([{ completed: false }]);
  await expect(app.getText('Day 1')).toBeVisible();
});

test('acceptance 4: Camera permission denied', async ({ app, page }) => {
  await app.openHome();
  await app.setOptions({ isCameraRefused: true });
  await app.pressButton(/^Start session/);

  await expect(page.getByTestId('source-camera')).toContainText('Not permitted');
  await expect(app.getButton('Open settings')).toBeVisible();
  await expect(app.getButton('Begin')).toBeDisabled();
  await app.pressButton('Use simulated');
  await expect(app.getText('SIMULATED SIGNAL')).toBeVisible();
});

test('acceptance 5: Coherence gauge with watch', async ({ app, page }) => {
  await app.openHome();
  await app.setOptions({ watchMode: 'everySecond' });
  await app.freezeClock();
  await app.startLiveSession('Watch');
  const gauge = page.getByTestId('coherence-gauge');

  await expect(gauge).toContainText('Warming up');
  await app.runSeconds(63.9);
  await expect(gauge).toContainText('Warming up');
  await app.runSeconds(1.1);
  await expect(gauge).toHaveAccessibleName(SCORE_LABEL);
  await app.runSeconds(55);
  await expect(gauge).toHaveAccessibleName('Coherence · Estimate: 100, High');
});

test('acceptance 6: Watch signal lost', async ({ app, page }) => {
  await app.openHome();
  await app.setOptions({ watchMode: 'everySecond' });
  await app.freezeClock();
  await app.startLiveSession('Watch');
  await app.runSeconds(10);
  await app.setOptions({ watchMode: 'silent' });
  await app.runSeconds(13);
  await expect(app.getText('Watch signal lost')).toBeHidden();
  await app.runSeconds(2);

  await expect(app.getText('Watch signal lost')).toBeVisible();
  await expect(page.getByTestId('coherence-gauge')).toBeHidden();
  await expect(page.getByTestId('heart-rate')).toBeHidden();
  for (const expectedStep of ['Breathe in', 'Hold', 'Breathe out']) {
    await expect(page.getByTestId('breath-step')).toHaveText(expectedStep);
    await app.runSeconds(4);
  }

  await app.setOptions({ watchMode: 'everySecond' });
  await app.runSeconds(2);
  await expect(page.getByTestId('coherence-gauge')).toBeVisible();
});

test('acceptance 7: Quick Reset', async ({ app, page }) => {
  await app.openHome();
  await app.freezeClock();
  await app.pressButton('Quick Reset');
  await expect(page.getByRole('timer')).toHaveText('1:00');
  await app.runSeconds(59);
  await expect(page.getByRole('timer')).toHaveText('0:01');
  await app.runSeconds(2);

  await expect(app.getText('Day 1')).toBeVisible();
  const spokenSentences = await app.readSpokenSentences();
  expect(spokenSentences.filter((sentence) => sentence === 'Breathe in')).toHaveLength(4);
  expect((await app.readStoredLogs()).resetLogs).toMatchObject([{ completed: true }]);
});

test('acceptance 8: Program to maintenance', async ({ app }) => {
  await app.openHome({ completedCount: 27 });
  await expect(app.getText('Day 28')).toBeVisible();
  await app.startSimulatedSession();
  const phaseSeconds = {
    'Paced breathing': 360,
    'Heart focus': 300,
    'Reset drill': 240,
    Warmth: 300,
  };
  for (const [phaseName, seconds] of Object.entries(phaseSeconds)) {
    await expect(app.getText(phaseName)).toBeVisible();
    await app.skipSeconds(seconds);
  }
  await app.pressButton('Save');
  await expect(app.getText('28 days done')).toBeVisible();
  await app.pressButton('Continue');

  await expect(app.getText('Maintenance')).toBeVisible();
  await expect(app.getText('0/3')).toBeVisible();
  await expect(app.getButton(/^Start session · 18\smin$/)).toBeVisible();
});

test('acceptance 9: User script lifecycle', async ({ app, page }) => {
  await app.openHome();
  await app.openTab('Scripts');
  await expect(app.getText('Write your first reframe')).toBeVisible();
  await app.pressButton('New');
  await page.getByLabel('Title').fill('Monday');
  await page.getByLabel('Body').fill('There is only one thing to do at a time. This will pass.');
  await app.pressButton('Save');

  await app.getScriptRow('Monday').click();
  await app.pressButton('Play aloud');
  await expect(app.getButton('Stop')).toBeVisible();
  await expect(app.getButton('Play aloud')).toBeVisible();
  expect(await app.readSpokenSentences()).toEqual([
    'There is only one thing to do at a time.',
    'This will pass.',
  ]);

  await app.pressButton('Edit');
  await page.getByLabel('Title').fill('Tuesday');
  await app.pressButton('Save');
  await expect(app.getButton('Play aloud')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getScriptRow('Monday')).toBeHidden();

  await app.getScriptRow('Tuesday').click();
  await app.pressButton('Delete');
  await app.pressButton('Delete script');
  await expect(app.getText('Write your first reframe')).toBeVisible();

  await app.getScriptRow('Awake at night').click();
  await expect(app.getButton('Play aloud')).toBeVisible();
  await expect(app.getButton('Delete')).toBeHidden();
  await expect(app.getButton('Edit')).toBeHidden();
});

test('acceptance 10: No heart data stored', async ({ app, page }) => {
  await app.openHome();
  await app.setOptions({ cameraInput: { kind: 'synthetic' } });
  await app.startLiveSession('Camera');
  await app.runSeconds(90);
  await expect(page.getByTestId('coherence-gauge')).toHaveAccessibleName(SCORE_LABEL);
  await app.expectNoStoredHeartData();
  await app.endSession();
  await app.pressButton('Save');

  expect(await app.isTorchOn()).toBe(false);
  await app.expectNoStoredHeartData();
  expect((await app.readStoredLogs()).sessionLogs).toEqual([
    {
      id: expect.any(String),
      dayNumber: 1,
      mode: 'program',
      startedAt: expect.stringMatching(/^2027-01-07T/),
      endedAt: expect.stringMatching(/^2027-01-07T/),
      localDate: '2027-01-07',
      minutes: expect.closeTo(1.5, 0),
      phasesCompleted: 0,
      source: 'camera',
      calm: null,
      completed: false,
    },
  ]);
});

test('acceptance 11: Offline use', async ({ app, page, context, baseURL }) => {
  const externalUrls: string[] = [];
  // A phone has its bundle on disk, so the app's own files are served without the network.
  await context.route('**', (route) => {
    const { href, origin, pathname } = new URL(route.request().url());
    if (origin === baseURL)
      return route.fulfill({ path: `dev/dist${pathname === '/' ? '/index.html' : pathname}` });
    externalUrls.push(href);
    return route.abort();
  });
  page.on('websocket', (socket) => externalUrls.push(socket.url()));
  await context.setOffline(true);

  await app.openHome();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await app.startSimulatedSession();
  await app.runSeconds(1200);
  await app.pressButton('Save');
  await expect(app.getText('Day 2')).toBeVisible();

  for (const [tabName, buttonName, expectedText] of [
    ['Progress', 'Help', 'Practise safely'],
    ['Scripts', /^Awake at night/, 'Play aloud'],
    ['Scripts', 'New', 'New script'],
    ['Settings', /^Privacy/, 'Your heart is not recorded'],
    ['Settings', /^Bluetooth sensor/, 'Find your sensor'],
  ] as const) {
    await app.openTab(tabName);
    await app.pressButton(buttonName);
    await expect(app.getText(expectedText)).toBeVisible();
    await app.pressButton('Back');
  }
  await app.openTab('Space');
  await app.pressButton('Quick Reset');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.runSeconds(61);
  await expect(app.getText('Your room today')).toBeVisible();
  expect(externalUrls).toEqual([]);
});

test('acceptance 12: One session at a time', async ({ app, page }) => {
  await app.openHome();
  await app.startSimulatedSession();
  await page.evaluate(() => window.evenswellDev.requestQuickReset());

  await expect(app.getText('A session is already running')).toBeInViewport();
  await expect(app.getText('Paced breathing')).toBeVisible();
  expect((await app.readStoredLogs()).resetLogs).toEqual([]);
});
