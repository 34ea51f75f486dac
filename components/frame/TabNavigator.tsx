import { withLayoutContext } from 'expo-router';
import { TabActions, TabRouter, useNavigationBuilder } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabBar } from './TabBar';

const PRELOAD_INTERVAL_MS = 300;

type TabSceneProps = { isShown: boolean; preloadDelayMs: number; children: ReactNode };

/** Mounts `children` when first shown or after `preloadDelayMs`, and then keeps them mounted. */
function TabScene({ isShown, preloadDelayMs, children }: TabSceneProps): ReactElement {
  const [isMounted, setIsMounted] = useState(isShown);
  if (isShown && !isMounted) setIsMounted(true);
  useEffect(() => {
    const timerId = setTimeout(() => setIsMounted(true), preloadDelayMs);
    return () => clearTimeout(timerId);
  }, [preloadDelayMs]);

  return (
    <View
      testID="tab-scene"
      aria-hidden={!isShown}
      style={isShown ? StyleSheet.absoluteFill : styles.hidden}
    >
      {isMounted && children}
    </View>
  );
}

type TabViewProps = {
  scenes: { name: string; content: ReactElement }[];
  focusedName: string;
  onNavigate: (routeName: string) => void;
};

/** Shows a selected tab at once, and navigates after that frame has been drawn. */
function TabView({ scenes, focusedName, onNavigate }: TabViewProps): ReactElement {
  const [pendingName, setPendingName] = useState<string | null>(null);
  const shownName = pendingName ?? focusedName;

  useEffect(() => {
    if (pendingName === null) return undefined;
    let timerId: ReturnType<typeof setTimeout> | undefined;
    const frameId = requestAnimationFrame(() => {
      timerId = setTimeout(() => {
        onNavigate(pendingName);
        setPendingName(null);
      });
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timerId);
    };
  }, [pendingName, onNavigate]);

  return (
    <View style={StyleSheet.absoluteFill} collapsable={false}>
      {scenes.map(({ name, content }, index) => (
        <TabScene
          key={name}
          isShown={name === shownName}
          preloadDelayMs={index * PRELOAD_INTERVAL_MS}
        >
          {content}
        </TabScene>
      ))}
      <TabBar selectedRouteName={shownName} onSelect={setPendingName} />
    </View>
  );
}

function RoutedTabs({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
  });
  return (
    <NavigationContent>
      <TabView
        scenes={state.routes.map(({ key, name }) => ({ name, content: descriptors[key].render() }))}
        focusedName={state.routes[state.index].name}
        onNavigate={(routeName) => navigation.dispatch(TabActions.jumpTo(routeName))}
      />
    </NavigationContent>
  );
}

/** The router's own `Tabs` shows a tab only after the whole navigation tree has rendered again. */
export const TabNavigator = withLayoutContext(RoutedTabs);

const styles = StyleSheet.create({
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, zIndex: -1 },
});
