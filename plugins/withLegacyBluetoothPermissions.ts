import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ANDROID_11_API_LEVEL = '30';
const LEGACY_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
];

/**
 * Limits the permissions that a Bluetooth scan needs up to Android 11 to those versions. The
 * manifest of react-native-ble-manager declares location for every version, and its own plugin does
 * not override that. Listed after that plugin, this one runs first and prevents duplicate entries.
 */
const withLegacyBluetoothPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !LEGACY_PERMISSIONS.includes(permission.$['android:name'])
    );
    const limitedPermissions = LEGACY_PERMISSIONS.map((name) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': ANDROID_11_API_LEVEL,
        'tools:node': 'replace',
      },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...limitedPermissions];
    return modConfig;
  });

export default withLegacyBluetoothPermissions;
