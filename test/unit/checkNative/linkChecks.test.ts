import { listNativeDependencies } from '@/scripts/checkNative/autolinking';
import { checkLinkedPackages } from '@/scripts/checkNative/linkChecks';

test('accepts linked dependencies and transitive libraries', () => {
  expect(checkLinkedPackages(['expo-audio'], ['expo-audio', 'expo-modules-core'])).toEqual([]);
});

test('rejects a native dependency that is not linked', () => {
  expect(checkLinkedPackages(['expo-audio'], [])).toEqual([
    'Native library is not autolinked: expo-audio',
  ]);
});

test.each(['expo-updates', '@sentry/react-native'])('rejects %s', (name) => {
  expect(checkLinkedPackages([], [name])).toEqual([expect.stringContaining(name)]);
});

test.each([
  ['@kingstinct/react-native-healthkit', ['ios']],
  ['react-native-health-connect', ['android']],
  ['react-native-reanimated', ['android', 'ios']],
  ['expo-speech', ['android', 'ios']],
  ['zod', []],
])('finds native code in %s for %p', (name, expectedPlatforms) => {
  const platforms = (['android', 'ios'] as const).filter((platform) =>
    listNativeDependencies(platform).includes(name)
  );
  expect(platforms).toEqual(expectedPlatforms);
});
