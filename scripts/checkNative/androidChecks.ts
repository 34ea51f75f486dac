import { mergePermissions } from './permissionMerge';
import { compareSets, compareValues } from './violations';
import { selectAttributes, type XmlAttributes, type XmlElement } from './xmlElements';

export type AndroidProject = {
  releaseManifest: XmlElement[];
  mainManifest: XmlElement[];
  libraryManifests: XmlElement[][];
  extractionRules: XmlElement[];
  minSdkVersion: number;
};

export const EXTRACTION_RULES_RESOURCE = 'xml/data_extraction_rules';

/** Every permission of a release build. docs/privacy.md gives the purpose of each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION maxSdkVersion=30',
  'android.permission.ACCESS_FINE_LOCATION maxSdkVersion=30',
  'android.permission.BLUETOOTH maxSdkVersion=30',
  'android.permission.BLUETOOTH_ADMIN maxSdkVersion=30',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN usesPermissionFlags=neverForLocation',
  'android.permission.CAMERA',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.health.READ_HEART_RATE',
];
const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': `@${EXTRACTION_RULES_RESOURCE}`,
  'android:enableOnBackInvokedCallback': 'false',
};
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const HEALTH_CONNECT_MIN_SDK_VERSION = 26;
/** The Health Connect rationale up to Android 13 and from Android 14, and the app's URL scheme. */
const REQUIRED_INTENT_FILTER_VALUES = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
  'evenswell',
];

function formatPermission(attributes: XmlAttributes): string {
  const restrictions = ['maxSdkVersion', 'usesPermissionFlags']
    .filter((name) => attributes[`android:${name}`] !== undefined)
    .map((name) => `${name}=${attributes[`android:${name}`]}`);
  return [attributes['android:name'], ...restrictions].join(' ');
}

function checkPermissions(manifests: XmlElement[][]): string[] {
  const permissions = new Set(mergePermissions(manifests).map(formatPermission));
  return compareSets('release permission', [...permissions], EXPECTED_PERMISSIONS);
}

function checkApplicationAttributes(elements: XmlElement[]): string[] {
  const applications = selectAttributes(elements, 'manifest/application');
  return Object.entries(EXPECTED_APPLICATION_ATTRIBUTES).flatMap(([name, expected]) =>
    compareValues(name, applications.find((attributes) => name in attributes)?.[name], expected)
  );
}

function checkForegroundServices(elements: XmlElement[]): string[] {
  return selectAttributes(elements, 'manifest/application/service')
    .filter((attributes) => 'android:foregroundServiceType' in attributes)
    .map((attributes) => `Unexpected foreground service: ${attributes['android:name']}`);
}

function checkExtractionRules(rules: XmlElement[]): string[] {
  return ['cloud-backup', 'device-transfer'].flatMap((section) => {
    const excludedDomains = selectAttributes(rules, `data-extraction-rules/${section}/exclude`)
      .filter(({ path }) => path === '.')
      .map(({ domain }) => String(domain));
    return compareSets(`${section} exclusion`, excludedDomains, STORAGE_DOMAINS);
  });
}

function checkIntentFilters(manifest: XmlElement[]): string[] {
  const values = manifest
    .filter(({ path }) => path.includes('/intent-filter/'))
    .flatMap(({ attributes }) => Object.values(attributes));
  return REQUIRED_INTENT_FILTER_VALUES.filter((value) => !values.includes(value)).map(
    (value) => `Missing intent filter: ${value}`
  );
}

function checkMinSdkVersion(version: number): string[] {
  if (version >= HEALTH_CONNECT_MIN_SDK_VERSION) return [];
  return [`minSdkVersion is ${version}, expected at least ${HEALTH_CONNECT_MIN_SDK_VERSION}`];
}

export function checkAndroidProject(project: AndroidProject): string[] {
  const manifests = [project.releaseManifest, project.mainManifest, ...project.libraryManifests];
  return [
    ...checkPermissions(manifests),
    ...checkApplicationAttributes(manifests.flat()),
    ...checkForegroundServices(manifests.flat()),
    ...checkExtractionRules(project.extractionRules),
    ...checkIntentFilters(project.mainManifest),
    ...checkMinSdkVersion(project.minSdkVersion),
  ];
}
