import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './useRuntime';

/** Replaces the system Back action with `onBackPress` while the screen has focus. */
export function useBackPress(onBackPress: () => void): void {
  const { system } = useServices();
  useFocusEffect(useCallback(() => system.interceptBackPress(onBackPress), [system, onBackPress]));
}
