import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CORNER, OUTLINE_WIDTH, SPACE, TOUCH_TARGET_SIZE } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText, getScaledFont } from './AppText';
import { InlineError } from './InlineError';
import { layoutStyles } from './layoutStyles';

const MULTILINE_MIN_HEIGHT = 96;

type TextFieldProps = Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'placeholder' | 'multiline'
> & {
  label: string;
  counter: string;
  error: string | null;
};

/** A multiline field fills the free height and scrolls inside, which keeps its caret visible. */
export function TextField({ label, counter, error, ...inputProps }: TextFieldProps): ReactElement {
  const { palette, textScale, colorScheme } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getScaledFont('body', textScale);
  const idleBorderColor = isFocused ? palette.accent : palette.border;

  return (
    <View style={[styles.field, inputProps.multiline && styles.growing]}>
      <View style={layoutStyles.spreadRow}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {counter}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { fontFamily, fontSize, color: palette.text, backgroundColor: palette.card },
          { borderColor: error ? palette.error : idleBorderColor },
        ]}
        {...inputProps}
      />
      {error !== null && <InlineError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xxs },
  growing: { flexGrow: 1 },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.sm,
    borderWidth: OUTLINE_WIDTH,
  },
  multiline: { flexGrow: 1, height: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
});
