import appConfig from '@/app.json';
import { isQuickResetUrl, QUICK_RESET_ACTION_ID } from '@/platform/shortcuts/quickResetIds';
import { createShortcutAdapter } from '@/platform/shortcuts/shortcutAdapter';
import { createFakeShortcutLibraries } from '@/test/fakes/fakeShortcutLibraries';

const LAUNCHER_ITEM = { id: QUICK_RESET_ACTION_ID, title: 'Quick Reset' };

function startApp(device = createFakeShortcutLibraries()) {
  const shortcuts = createShortcutAdapter(device.libraries, 'android');
  const listener = jest.fn();
  return { device, shortcuts, listener, unsubscribe: shortcuts.onQuickResetRequest(listener) };
}

describe.each([
  { name: 'link', sendRequest: (device) => device.openUrl('evenswell://quick-reset') },
  {
    name: 'notification action',
    sendRequest: (device, date) => device.pressNotification(QUICK_RESET_ACTION_ID, date),
  },
  {
    name: 'launcher shortcut',
    initialAction: LAUNCHER_ITEM,
    sendRequest: (device) => device.pressLauncherItem(LAUNCHER_ITEM),
  },
])('the $name', ({ sendRequest, initialAction }) => {
  test('is delivered once for each use while the app runs', () => {
    const { device, listener, shortcuts, unsubscribe } = startApp();
    sendRequest(device, 1);
    sendRequest(device, 2);
    unsubscribe();
    shortcuts.onQuickResetRequest(listener);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('is delivered only to the first listener after a cold start', () => {
    const device = createFakeShortcutLibraries(initialAction);
    sendRequest(device, 1);
    const { listener, shortcuts, unsubscribe } = startApp(device);
    const laterListener = jest.fn();
    shortcuts.onQuickResetRequest(laterListener)();
    unsubscribe();
    shortcuts.onQuickResetRequest(laterListener);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(laterListener).not.toHaveBeenCalled();
  });

  test('is delivered once when a cold start reports it as a value and as an event', () => {
    const device = createFakeShortcutLibraries(initialAction);
    const shortcuts = createShortcutAdapter(device.libraries, 'ios');
    sendRequest(device, 1);
    const listener = jest.fn();
    shortcuts.onQuickResetRequest(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('waits for the next listener when there is none', () => {
    const { device, listener, shortcuts, unsubscribe } = startApp();
    unsubscribe();
    sendRequest(device, 1);
    expect(listener).not.toHaveBeenCalled();
    shortcuts.onQuickResetRequest(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('dismisses the notification, and ignores a repeated event for the same delivery', () => {
  const { device, listener } = startApp();
  device.pressNotification(QUICK_RESET_ACTION_ID, 1);
  device.pressNotification(QUICK_RESET_ACTION_ID, 1);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(device.state.dismissedIds).toEqual(['daily']);
});

test('ignores a tap on the reminder itself, another link and another launcher item', () => {
  const { device, listener } = startApp();
  device.pressNotification('expo.modules.notifications.actions.DEFAULT', 1);
  device.openUrl('evenswell://progress');
  device.pressLauncherItem({ id: 'other', title: 'Other' });
  expect(listener).not.toHaveBeenCalled();
});

test('registers the launcher shortcut with an Android icon that app.json defines', () => {
  const { launcherItems } = startApp().device.state;
  expect(launcherItems).toMatchObject([LAUNCHER_ITEM]);
  expect(appConfig.expo.plugins).toContainEqual([
    'expo-quick-actions',
    { androidIcons: { [String(launcherItems[0].icon)]: expect.anything() } },
  ]);
});

test.each([
  ['evenswell://quick-reset', true],
  ['evenswell:///quick-reset/', true],
  ['Evenswell://quick-reset?from=widget', true],
  ['evenswell://quick-reset-later', false],
  ['evenswell://scripts/quick-reset', false],
  ['other://quick-reset', false],
  ['', false],
])('isQuickResetUrl(%p) is %p', (url, expected) => {
  expect(isQuickResetUrl(url)).toBe(expected);
});
