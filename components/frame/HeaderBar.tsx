import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SPACE } from '@/constants/metrics';
import { commonStrings } from '@/content/strings/common';
import { useGoBack } from '@/hooks/useAppStage';
import { useAppStore } from '@/hooks/useRuntime';

import { FloatingBar } from './FloatingBar';

/** The window width at which the longest title fits at text scale 1. */
const BASE_WINDOW_WIDTH = 330;
const MAX_TITLE_SCALE = 1.15;

export function BarTitle({ title }: { title: string }): ReactElement {
  const maxScale = Math.min(MAX_TITLE_SCALE, useWindowDimensions().width / BASE_WINDOW_WIDTH);
  return (
    <AppText variant="barTitle" role="heading" maxScale={maxScale} style={layoutStyles.fill}>
      {title}
    </AppText>
  );
}

function BackAction(): ReactElement {
  return <IconAction icon="chevron-back" label={commonStrings.back} onPress={useGoBack()} />;
}

type HeaderBarProps = { title: string; hasBack?: boolean; children?: ReactNode };

export function HeaderBar({ title, hasBack = false, children }: HeaderBarProps): ReactElement {
  return (
    <FloatingBar edge="top" style={[styles.bar, !hasBack && styles.withoutBack]}>
      {hasBack && <BackAction />}
      <BarTitle title={title} />
      {children}
    </FloatingBar>
  );
}

export function openHelp(): void {
  router.navigate('/help');
}

export function HelpAction(): ReactElement {
  return <IconAction icon="help-buoy-outline" label={commonStrings.help} onPress={openHelp} />;
}

export function TabHeaderBar({ title }: { title: string }): ReactElement {
  const startQuickReset = useAppStore('session', (state) => state.startQuickReset);
  return (
    <HeaderBar title={title}>
      <IconAction icon="leaf-outline" label={commonStrings.quickReset} onPress={startQuickReset} />
      <HelpAction />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.xxs },
  withoutBack: { paddingLeft: SPACE.md },
});
