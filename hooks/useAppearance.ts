import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/palettes';
import { TEXT_SCALE_LIMIT, TEXT_SIZE_SCALES } from '@/constants/typography';
import { runDetached } from '@/lib/logger';

import { useAppStore } from './useRuntime';

/** Below these window sizes, divided by the text scale, layouts switch to their compact form. */
const NARROW_WIDTH = 330;
const SHORT_HEIGHT = 760;

export type Appearance = {
  palette: Palette;
  colorScheme: 'dark' | 'light';
  /** The text size setting multiplied by the system's font scale. */
  textScale: number;
  isMotionReduced: boolean;
  isNarrow: boolean;
  isShort: boolean;
};

/** The default value serves the error boundary, which renders outside the provider. */
export const AppearanceContext = createContext<Appearance>({
  palette: DARK_PALETTE,
  colorScheme: 'dark',
  textScale: 1,
  isMotionReduced: false,
  isNarrow: false,
  isShort: false,
});

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    runDetached(
      'isReduceMotionEnabled',
      AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced)
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Combines the settings with the system's preferences into the value of `AppearanceContext`. */
export function useResolvedAppearance(): Appearance {
  const theme = useAppStore('settings', (state) => state.settings.theme);
  const textSize = useAppStore('settings', (state) => state.settings.textSize);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const { fontScale, width, height } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const textScale = Math.min(TEXT_SCALE_LIMIT, TEXT_SIZE_SCALES[textSize] * fontScale);
  const isNarrow = width / textScale < NARROW_WIDTH;
  const isShort = height / textScale < SHORT_HEIGHT;

  return useMemo(() => {
    const palette = colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
    return { palette, colorScheme, textScale, isMotionReduced, isNarrow, isShort };
  }, [colorScheme, textScale, isMotionReduced, isNarrow, isShort]);
}
