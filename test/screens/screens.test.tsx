import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { createNoFingerScene } from '@/dev/camera/noFingerScene';
import { createFakeApp } from '@/test/fakes/fakeApp';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

import { openTab, pressControl, renderApp, runAndSettle } from './renderApp';

function expectText(text: string | RegExp) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

test('Welcome and Help give the numbers of the region, and lead to Home', async () => {
  const app = await renderApp({ isFirstLaunch: true, isLaunchedByShortcut: true });
  await pressControl(/Call 116 123/);
  await pressControl('Help');
  await pressControl('Change region');
  await pressControl(/New Zealand/, 'radio');
  await pressControl(/Text 1737/);
  expect(app.system.openedUrls).toEqual(['tel:116123', 'sms:1737']);
  await pressControl('Back');
  await pressControl('I understand');
  expectText('Day 1');
  expect(app.speech.sentences).toEqual([]);
});

test('the camera gate opens, and a lifted finger offers the simulated signal', async () => {
  const app = await renderApp();
  await pressControl(/^Start session/);
  await app.runSeconds(4);
  expect(screen.getByRole('button', { name: 'Begin' })).toBeDisabled();
  await app.runSeconds(12);
  await pressControl('Begin');
  expect([app.getPathname(), app.getHeart().signal]).toEqual(['/session', 'live']);
  expectText('Warming up');

  app.camera.setFrameGenerator(createNoFingerScene());
  await app.runSeconds(14);
  expectText('Adjust your finger');
  await pressControl('Switch to simulated');
  expectText('SIMULATED SIGNAL');
  expect(app.camera.isTorchOn()).toBe(false);
});

test('day 28 passes through four phases, the summary and the completion screen', async () => {
  const app = await renderApp({ completedCount: 27, settings: { preferredSource: 'simulated' } });
  await pressControl(/^Start session/);
  await pressControl('Begin');
  await app.runSeconds(70);
  for (const seconds of [300, 300, 240]) await app.skipSeconds(seconds);
  expect(app.system.announcements).toEqual([
    'Paced breathing',
    'Heart focus',
    'Reset drill',
    'Warmth',
  ]);

  await pressControl('Eyes closed');
  expectText('SIMULATED SIGNAL');
  await app.skipSeconds(300);
  await pressControl('Calm 5 of 5', 'radio');
  await runAndSettle(app.system.pressBack);
  expectText('28 days done');
  await pressControl('Continue');
  expectText('0/3');
  expect(app.getPractice().sessionLogs.at(-1)).toMatchObject({ dayNumber: 28, calm: 5 });
});

test('Progress shows maintenance weeks and the sessions of a date', async () => {
  await renderApp({ completedCount: 34 });
  await openTab('Progress');
  expectText('This week');
  await pressControl(/, Done$/);
  expectText(/Completed · /);
});

test('Home links to Space, which saves a check and expands its note, and Back returns', async () => {
  const app = await renderApp();
  await pressControl(/^Set up your room/);
  await pressControl('Sound', 'checkbox');
  await pressControl('Why it helps: Sound');
  expectText(/^Words and alerts/);
  expect(app.stores.space.getState().checksByDate['2027-01-04']).toMatchObject({
    sound: true,
    light: false,
  });
  await runAndSettle(router.back);
  expectText('Day 1');
});

test('a draft survives Back and a Quick Reset, and playback stops in the background', async () => {
  const app = await renderApp();
  await openTab('Scripts');
  await pressControl('New');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Draft');
  fireEvent.changeText(screen.getByLabelText('Body'), 'One. Two.');
  await pressControl('Back');
  await pressControl('Keep writing');
  await runAndSettle(app.shortcuts.requestQuickReset);
  expect(app.getPathname()).toBe('/quick-reset');
  await app.runSeconds(61);
  await pressControl('Save');

  await pressControl(/^Draft/);
  await pressControl('Play aloud');
  expect(app.listActiveResources()).toEqual(['speech', 'wakeLock', 'audioFocus']);
  await runAndSettle(() => app.lifecycle.setForeground(false));
  expect(app.listActiveResources()).toEqual([]);
});

test('Settings changes each kind of value, and opens Privacy', async () => {
  const app = await renderApp();
  await openTab('Settings');
  for (const name of ['No hold', 'Watch', 'Light', 'Largest']) await pressControl(name, 'radio');
  for (const name of ['Tones', 'Count every breath', 'Remind me to practise'])
    await pressControl(name, 'switch');
  for (const name of ['Slower voice', 'Slower voice', 'Five minutes earlier', 'Preview voice'])
    await pressControl(name);

  expect(screen.getByRole('button', { name: 'Slower voice' })).toBeDisabled();
  expect(app.getSpokenText()).toBe('This is how I sound.');
  expect(app.reminders.getSchedule()).toMatchObject({ hour: 7, minute: 55 });
  expect(app.stores.settings.getState().settings).toMatchObject({
    breathPattern: 'noHold',
    preferredSource: 'watch',
    theme: 'light',
    textSize: 'largest',
    tonesOn: false,
    spokenCount: 'everyBreath',
    voiceRate: 0.8,
  });
  await pressControl(/^Privacy/);
  expectText('Your heart is not recorded');
  expect(app.listActiveResources()).toEqual([]);
});

test('a sensor is found, remembered and forgotten', async () => {
  const app = await renderApp();
  app.bluetooth.setMode('poweredOff');
  await openTab('Settings');
  await pressControl(/^Bluetooth sensor/);
  await pressControl('Search for sensors');
  expectText(/^Bluetooth is off/);

  app.bluetooth.setMode('strap');
  await pressControl('Search for sensors');
  await app.runSeconds(1);
  await pressControl(/^Fake heart sensor/);
  expect(app.getHeart().availability.bluetooth).toBe('available');
  await pressControl(/^Bluetooth sensor/);
  await pressControl('Forget this sensor');
  expect(app.getHeart().availability.bluetooth).toBe('notPaired');
});

test('a cold start from a shortcut opens Quick Reset, and Back ends it', async () => {
  const app = await renderApp({ isLaunchedByShortcut: true });
  expect(app.getPathname()).toBe('/quick-reset');
  await runAndSettle(app.system.pressBack);
  expect(app.getPathname()).toBe('/');
  expect(app.getPractice().resetLogs).toMatchObject([{ completed: false }]);
});

test('the router follows no link', () => {
  expect(redirectSystemPath({ path: 'evenswell://session', initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'evenswell://settings', initial: false })).toBeNull();
});

test('unreadable storage blocks the app until a retry succeeds', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createFakeStorage();
  storage.failReads();
  await renderApp({ storage, isFirstLaunch: true });
  expectText('Your data did not open');
  expect(storage.writes).toEqual([]);
  storage.clearFailures();
  await pressControl('Try again');
  expectText('I understand');
});

test('a render error shows the error screen, and retry returns to the app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp();
  const interceptBackPress = jest.spyOn(app.system, 'interceptBackPress').mockImplementation(() => {
    throw new Error('injected render failure');
  });
  await pressControl('Quick Reset');
  expectText('Something went wrong');
  expectText('Call 999');
  expect(app.listActiveResources()).toEqual([]);
  interceptBackPress.mockRestore();
  await pressControl('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByTestId('top-bar')).toBeOnTheScreen();
});

test('a lifted finger hides the score, and after the heat warning turns the torch off', async () => {
  const app = await renderApp();
  await runAndSettle(() => app.getSession().startSession('camera'));
  await app.runSeconds(90);
  expectText('High');
  app.camera.setFrameGenerator(createNoFingerScene());
  await app.runSeconds(4);
  expectText('No score');

  await app.skipSeconds(510);
  await app.runSeconds(14);
  expectText('The light is resting');
  expect(app.camera.isTorchOn()).toBe(false);

  app.camera.setPermissionRefused(true);
  await pressControl('Turn the light on');
  expectText(/^Not permitted/);
  await pressControl('Open settings');
  expect(app.system.openedUrls).toEqual(['app-settings:']);
});

test('an unconfirmed skip is withdrawn when its phase ends', async () => {
  const app = await renderApp({ completedCount: 7 });
  await runAndSettle(() => app.getSession().startSession('simulated'));
  await pressControl('Skip');
  expectText('Skip this phase?');
  await app.skipSeconds(725);
  expect(screen.queryByText('Skip this phase?')).toBeNull();
});

test('a session from an earlier date can be saved but not resumed', async () => {
  const killedApp = createFakeApp();
  killedApp.getSession().startSession('simulated');
  const app = await renderApp({ storage: killedApp.storage, startDate: new Date(2027, 0, 7, 9) });
  expect(screen.queryByText('Resume session')).toBeNull();
  await pressControl('Save as it is');
  await pressControl('Save');
  expect(app.getPractice().sessionLogs).toMatchObject([{ localDate: '2027-01-04' }]);
  expectText(/^Start session/);
});
