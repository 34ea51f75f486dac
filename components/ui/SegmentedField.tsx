import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CORNER, OUTLINE_WIDTH, SPACE } from '@/constants/metrics';
import type { Palette } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';
import { applyAlpha } from '@/lib/color';

import { AppText } from './AppText';
import { FieldLabel, type FieldLabelProps } from './FieldLabel';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

type SegmentedFieldProps<Value extends string> = FieldLabelProps & {
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function getSelectionColors(palette: Palette): ViewStyle {
  return { backgroundColor: applyAlpha(palette.accent, 0.2), borderColor: palette.accent };
}

export function SegmentedField<Value extends string>(
  props: SegmentedFieldProps<Value>
): ReactElement {
  const { label, hint, options, value, onChange } = props;
  const { palette, isNarrow } = useAppearance();
  const values = Object.keys(options) as Value[];

  return (
    <View style={layoutStyles.stack}>
      <FieldLabel label={label} hint={hint} />
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: palette.inset }]}
      >
        {values.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[
              layoutStyles.center,
              styles.segment,
              isNarrow && values.length > 3 && styles.halfWidth,
              option === value && getSelectionColors(palette),
            ]}
          >
            <AppText variant="label" color={option === value ? 'text' : 'textSecondary'}>
              {options[option]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER.sm },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xxs,
    borderRadius: CORNER.sm,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
  },
  halfWidth: { minWidth: '50%' },
});
