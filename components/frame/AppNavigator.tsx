import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useAppearance } from '@/hooks/useAppearance';
import { useAppStage } from '@/hooks/useAppStage';
import { useAppStore } from '@/hooks/useRuntime';

const STAGE_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

/** When a stage's routes are removed, the router opens the first route that remains. */
export function AppNavigator(): ReactElement {
  const { palette, isMotionReduced } = useAppearance();
  const stage = useAppStage();
  const isInQuickReset = useAppStore('session', (state) => state.active?.kind === 'quickReset');

  useEffect(() => {
    if (isInQuickReset) router.navigate('/quick-reset');
  }, [isInQuickReset]);

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: palette.pageTop },
      }}
    >
      <Stack.Protected guard={stage === 'storageProblem'}>
        <Stack.Screen name="storage-problem" options={STAGE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'welcome'}>
        <Stack.Screen name="welcome" options={STAGE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'session'}>
        <Stack.Screen name="session" options={STAGE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'summary'}>
        <Stack.Screen name="summary" options={STAGE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'completion'}>
        <Stack.Screen name="completion" options={STAGE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'main'}>
        <Stack.Screen name="(tabs)" options={STAGE_OPTIONS} />
        <Stack.Screen name="source-check" />
        <Stack.Screen name="sensor" />
        <Stack.Screen name="script/[id]" />
        <Stack.Screen name="script-editor" />
      </Stack.Protected>
      <Stack.Protected guard={isInQuickReset}>
        <Stack.Screen name="quick-reset" options={STAGE_OPTIONS} />
      </Stack.Protected>
      <Stack.Screen name="help" />
      <Stack.Screen name="privacy" />
    </Stack>
  );
}
