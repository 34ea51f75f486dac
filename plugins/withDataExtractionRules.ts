import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'xml/data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: join(platformProjectRoot, `app/src/main/res/${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS },
        },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` alone does not stop device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@${RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
