import { BREATH_PATTERNS, getLungVolume } from '@/lib/session/breathPattern';

test.each([
  ['standard', -3000, 0],
  ['standard', 2000, 0.5],
  ['standard', 4000, 1],
  ['standard', 8000, 1],
  ['standard', 11000, 0.5],
  ['standard', 14000, 0],
  ['noHold', 4000, 1],
  ['noHold', 7000, 0.5],
  ['noHold', 10000, 0],
] as const)('the %s pattern at %d ms has lung volume %d', (patternId, breathTimeMs, expected) => {
  expect(getLungVolume(BREATH_PATTERNS[patternId], breathTimeMs)).toBeCloseTo(expected);
});
