import { NavigationBar } from 'expo-navigation-bar';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppNavigator } from '@/components/frame/AppNavigator';
import { MessageHost } from '@/components/frame/MessageHost';
import { ProblemPage } from '@/components/frame/ProblemPage';
import { CrisisCard } from '@/components/help/CrisisCard';
import { problemStrings } from '@/content/strings/problem';
import { AppearanceContext, useResolvedAppearance } from '@/hooks/useAppearance';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { useQuickResetShortcut } from '@/hooks/useQuickResetShortcut';
import { runDetached } from '@/lib/logger';

runDetached('preventAutoHideAsync', SplashScreen.preventAutoHideAsync());

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ProblemPage {...problemStrings.crash} onRetry={() => runDetached('retry', retry())}>
      <CrisisCard />
    </ProblemPage>
  );
}

function LoadedApp(): ReactElement {
  const appearance = useResolvedAppearance();
  const { pageTop } = appearance.palette;
  const barContentStyle = appearance.colorScheme === 'dark' ? 'light' : 'dark';
  useQuickResetShortcut();
  useEffect(() => SplashScreen.hide(), []);
  useEffect(
    () => runDetached('setBackgroundColorAsync', setBackgroundColorAsync(pageTop)),
    [pageTop]
  );

  return (
    <AppearanceContext value={appearance}>
      <GestureHandlerRootView>
        <StatusBar style={barContentStyle} />
        <NavigationBar style={barContentStyle} />
        <AppNavigator />
        <MessageHost />
      </GestureHandlerRootView>
    </AppearanceContext>
  );
}

export default function RootLayout(): ReactElement | null {
  return useBundledFonts() ? <LoadedApp /> : null;
}
