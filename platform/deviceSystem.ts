import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, BackHandler } from 'react-native';

import type { SystemService } from '@/lib/services';

export const deviceSystem: SystemService = {
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
  getRegionCode: () => getLocales()[0].regionCode,
  interceptBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
