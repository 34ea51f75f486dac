import { checkAndroidProject } from '@/scripts/checkNative/androidChecks';
import { parseXmlElements } from '@/scripts/checkNative/xmlElements';

const declarePermission = (name: string, attributes = '', tag = 'uses-permission') =>
  `<${tag} android:name="android.permission.${name}" ${attributes}/>`;
const declarePermissions = (names: string[], attributes = '') =>
  names.map((name) => declarePermission(name, attributes)).join('');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');

const VALID = {
  release: declarePermission('INTERNET', 'tools:node="remove"'),
  main: `
    ${declarePermissions(['INTERNET', 'CAMERA', 'BLUETOOTH_CONNECT', 'health.READ_HEART_RATE'])}
    ${declarePermissions(
      ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN'],
      'android:maxSdkVersion="30" tools:node="replace"'
    )}
    ${declarePermission('BLUETOOTH_SCAN', 'android:usesPermissionFlags="neverForLocation"')}
    ${declarePermission('READ_EXTERNAL_STORAGE', 'tools:node="remove"')}
    <application android:allowBackup="false" android:enableOnBackInvokedCallback="false"
      android:dataExtractionRules="@xml/data_extraction_rules">
      <activity><intent-filter>
        <action android:name="androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE"/>
        <data android:scheme="evenswell"/>
      </intent-filter></activity>
      <activity-alias><intent-filter>
        <action android:name="android.intent.action.VIEW_PERMISSION_USAGE"/>
      </intent-filter></activity-alias>
    </application>`,
  library: declarePermissions([
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]),
  cloudBackup: EXCLUSIONS,
  deviceTransfer: EXCLUSIONS,
  minSdkVersion: '26',
};

async function getViolations(overrides: Partial<typeof VALID>) {
  const sources = { ...VALID, ...overrides };
  const parseManifest = (body: string) => parseXmlElements(`<manifest>${body}</manifest>`);
  return checkAndroidProject({
    releaseManifest: await parseManifest(sources.release),
    mainManifest: await parseManifest(sources.main),
    libraryManifests: [await parseManifest(sources.library)],
    extractionRules: await parseXmlElements(`<data-extraction-rules>
      <cloud-backup>${sources.cloudBackup}</cloud-backup>
      <device-transfer>${sources.deviceTransfer}</device-transfer>
    </data-extraction-rules>`),
    minSdkVersion: Number(sources.minSdkVersion),
  });
}

test('accepts a valid project', async () => {
  expect(await getViolations({})).toEqual([]);
});

describe.each(['release', 'main', 'library'] as const)('the %s manifest', (source) => {
  test.each([
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
    'FOREGROUND_SERVICE',
    'health.WRITE_HEART_RATE',
    'health.READ_HEALTH_DATA_IN_BACKGROUND',
  ])('may not declare %s', async (name) => {
    expect(await getViolations({ [source]: VALID[source] + declarePermission(name) })).toEqual([
      `Unexpected release permission: android.permission.${name}`,
    ]);
  });
});

test.each([
  ['release', VALID.release, '', 'android.permission.INTERNET'],
  ['main', 'tools:node="remove"', '', 'READ_EXTERNAL_STORAGE'],
  ['main', 'tools:node="replace"', '', 'ACCESS_FINE_LOCATION'],
  ['main', declarePermission('CAMERA'), '', 'Missing release permission'],
  ['main', 'allowBackup="false"', 'allowBackup="true"', 'android:allowBackup'],
  ['main', 'android:dataExtractionRules', 'other', 'android:dataExtractionRules'],
  ['main', 'Callback="false"', 'Callback="true"', 'android:enableOnBackInvokedCallback'],
  ['main', 'PERMISSIONS_RATIONALE', '', 'ACTION_SHOW_PERMISSIONS_RATIONALE'],
  ['main', 'VIEW_PERMISSION_USAGE', '', 'VIEW_PERMISSION_USAGE'],
  ['main', 'evenswell', 'other', 'Missing intent filter: evenswell'],
  ['cloudBackup', '"file" path="."', '"file" path="a"', 'Missing cloud-backup exclusion: file'],
  ['deviceTransfer', '<exclude', '<include', 'Missing device-transfer exclusion: root'],
  ['minSdkVersion', '26', '24', 'minSdkVersion is 24'],
  ['minSdkVersion', '26', 'unset', 'minSdkVersion is NaN'],
] as const)('rejects %s with %p changed to %p', async (source, text, replacement, expected) => {
  expect(await getViolations({ [source]: VALID[source].replace(text, replacement) })).toEqual([
    expect.stringContaining(expected),
  ]);
});

test('a removal does not cover the same permission under the sdk-23 tag', async () => {
  const library = VALID.library + declarePermission('INTERNET', '', 'uses-permission-sdk-23');
  expect(await getViolations({ library })).toEqual([expect.stringContaining('INTERNET')]);
});

test('a removal in a library does not cover a permission of the app', async () => {
  expect(await getViolations({ release: '', library: VALID.library + VALID.release })).toEqual([
    expect.stringContaining('INTERNET'),
  ]);
});

test('rejects a foreground service in a library', async () => {
  const library = `${VALID.library}<application>
    <service android:name=".Playback" android:foregroundServiceType="mediaPlayback"/>
  </application>`;
  expect(await getViolations({ library })).toEqual(['Unexpected foreground service: .Playback']);
});
