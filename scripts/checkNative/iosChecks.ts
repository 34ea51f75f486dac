import { compareSets, compareValues } from './violations';

export type PropertyList = Record<string, unknown>;
export type IosProject = { infoPlist: PropertyList; entitlements: PropertyList };

const EXPECTED_ENTITLEMENTS = ['com.apple.developer.healthkit'];
const EXPECTED_PURPOSE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
];
const FORBIDDEN_KEYS = [
  'BGTaskSchedulerPermittedIdentifiers',
  'UIBackgroundModes',
  'UIFileSharingEnabled',
];
/** Matches an empty string and the defaults that the libraries' plugins write. */
const PLACEHOLDER_PURPOSE = /^\s*$|\$\(PRODUCT_NAME\)|wants to read your health data/;

export function checkIosProject({ infoPlist, entitlements }: IosProject): string[] {
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [
    ...compareSets('entitlement', Object.keys(entitlements), EXPECTED_ENTITLEMENTS),
    ...compareSets('purpose string', purposeKeys, EXPECTED_PURPOSE_KEYS),
    ...purposeKeys
      .filter((key) => PLACEHOLDER_PURPOSE.test(String(infoPlist[key])))
      .map((key) => `${key} is empty or a library default`),
    ...FORBIDDEN_KEYS.filter((key) => key in infoPlist).map(
      (key) => `Unexpected Info.plist key: ${key}`
    ),
    ...compareValues('disableMMKVBackup', infoPlist.disableMMKVBackup, true),
  ];
}
