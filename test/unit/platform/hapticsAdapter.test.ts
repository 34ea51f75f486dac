import { ImpactFeedbackStyle } from 'expo-haptics';

import { createHapticsAdapter } from '@/platform/haptics/hapticsAdapter';
import { flushMicrotasks } from '@/test/fakes/fakeClock';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['light', ImpactFeedbackStyle.Light],
  ['medium', ImpactFeedbackStyle.Medium],
  ['heavy', ImpactFeedbackStyle.Heavy],
] as const)('plays a %s impact', (strength, expectedStyle) => {
  const impactAsync = jest.fn().mockResolvedValue(undefined);
  createHapticsAdapter({ ImpactFeedbackStyle, impactAsync }).playImpact(strength);
  expect(impactAsync.mock.calls).toEqual([[expectedStyle]]);
});

test('logs once on a device without haptics', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const impactAsync = () => Promise.reject(new Error('unavailable'));
  const haptics = createHapticsAdapter({ ImpactFeedbackStyle, impactAsync });
  haptics.playImpact('light');
  haptics.playImpact('heavy');
  await flushMicrotasks();
  expect(warn.mock.calls).toEqual([['haptics.playImpact failed: unavailable']]);
});
