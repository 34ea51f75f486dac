import { checkIosProject } from '@/scripts/checkNative/iosChecks';

const VALID = {
  infoPlist: {
    NSBluetoothAlwaysUsageDescription: 'Connects to your sensor.',
    NSCameraUsageDescription: 'Reads your pulse.',
    NSHealthShareUsageDescription: 'Reads your heart rate.',
    disableMMKVBackup: true,
  },
  entitlements: { 'com.apple.developer.healthkit': true },
};

test('accepts a valid project', () => {
  expect(checkIosProject(VALID)).toEqual([]);
});

test.each([
  ['entitlements', 'aps-environment', 'development'],
  ['entitlements', 'com.apple.developer.healthkit.background-delivery', true],
  ['entitlements', 'com.apple.developer.icloud-services', ['CloudDocuments']],
  ['infoPlist', 'UIBackgroundModes', ['audio']],
  ['infoPlist', 'BGTaskSchedulerPermittedIdentifiers', ['refresh']],
  ['infoPlist', 'UIFileSharingEnabled', true],
  ['infoPlist', 'NSMicrophoneUsageDescription', 'Records.'],
  ['infoPlist', 'NSHealthUpdateUsageDescription', 'Writes.'],
  ['infoPlist', 'NSCameraUsageDescription', ''],
  ['infoPlist', 'NSBluetoothAlwaysUsageDescription', 'Allow $(PRODUCT_NAME) to connect'],
  ['infoPlist', 'NSHealthShareUsageDescription', 'Evenswell wants to read your health data'],
  ['infoPlist', 'disableMMKVBackup', false],
] as const)('rejects %s with %s set to %p', (file, key, value) => {
  expect(checkIosProject({ ...VALID, [file]: { ...VALID[file], [key]: value } })).toEqual([
    expect.stringContaining(key),
  ]);
});

test('reports every missing key', () => {
  expect(checkIosProject({ infoPlist: {}, entitlements: {} })).toEqual(
    Object.keys({ ...VALID.entitlements, ...VALID.infoPlist }).map((key) =>
      expect.stringContaining(key)
    )
  );
});
