import { DEFAULT_SETTINGS } from '@/lib/persistence/defaultSettings';
import { captureWarnings, launchApp } from '@/test/unit/persistence/harness';

captureWarnings();

test('updateSettings merges into the defaults and persists', () => {
  const app = launchApp();
  expect(app.settings.updateSettings({ voiceOn: false })).toBe(true);
  expect(app.settings.updateSettings({ theme: 'light' })).toBe(true);
  const expected = { ...DEFAULT_SETTINGS, voiceOn: false, theme: 'light' };
  expect(app.settings.settings).toEqual(expected);
  expect(launchApp(app.disk).settings.settings).toEqual(expected);
});

test('an out-of-range setting fails and changes nothing', () => {
  const app = launchApp();
  expect(app.settings.updateSettings({ voiceRate: 3, theme: 'light' })).toBe(false);
  expect(app.settings.settings).toEqual(DEFAULT_SETTINGS);
  expect(app.storage.saveFailureCount).toBe(1);
  expect(app.disk.writes).toEqual([]);
});
