import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
];

/** Google Play treats the hardware behind a permission as required unless it is marked optional. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name'])
    );
    const optionalFeatures = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' as const },
    }));
    manifest['uses-feature'] = [...otherFeatures, ...optionalFeatures];
    return modConfig;
  });

export default withOptionalHardware;
