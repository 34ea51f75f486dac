import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/** Removes INTERNET from release builds only, since a debug build loads its bundle from Metro. */
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withoutReleaseInternet;
