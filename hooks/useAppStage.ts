import { router, useNavigation } from 'expo-router';

import { useAppStore } from './useRuntime';

export const STAGE_PATHS = {
  storageProblem: '/storage-problem',
  welcome: '/welcome',
  session: '/session',
  summary: '/summary',
  completion: '/completion',
  main: '/',
} as const;

export type AppStage = keyof typeof STAGE_PATHS;

/** The stage decides which routes exist, so no link or Back action can leave it. */
export function useAppStage(): AppStage {
  const isStorageReady = useAppStore('storage', (state) => state.status === 'ready');
  const hasProfile = useAppStore('practice', (state) => state.profile !== null);
  const isInSession = useAppStore('session', (state) => state.active?.kind === 'daily');
  const hasSummary = useAppStore('summary', (state) => state.endedSession !== null);
  const isCompletionPending = useAppStore('summary', (state) => state.isCompletionPending);

  if (!isStorageReady) return 'storageProblem';
  if (!hasProfile) return 'welcome';
  if (isInSession) return 'session';
  if (hasSummary) return 'summary';
  return isCompletionPending ? 'completion' : 'main';
}

/** Returns to the previous screen, or to the stage's first screen when there is none. */
export function useGoBack(): () => void {
  const stage = useAppStage();
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap finds the screen already unfocused.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(STAGE_PATHS[stage]);
  };
}
