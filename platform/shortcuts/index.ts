import * as linking from 'expo-linking';
import * as notifications from 'expo-notifications';
import * as quickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { ShortcutService } from '@/lib/services';

import { createShortcutAdapter } from './shortcutAdapter';

export function createDeviceShortcuts(): ShortcutService {
  return createShortcutAdapter(
    { linking, notifications, quickActions },
    Platform.OS === 'ios' ? 'ios' : 'android'
  );
}
