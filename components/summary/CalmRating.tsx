import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { getSelectionColors } from '@/components/ui/SegmentedField';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER } from '@/constants/metrics';
import { summaryStrings as strings } from '@/content/strings/summary';
import { useAppearance } from '@/hooks/useAppearance';
import { CALM_RATINGS } from '@/lib/program/trend';

type CalmRatingProps = { value: number | null; onChange: (value: number | null) => void };

/** Pressing the chosen rating again clears it. */
export function CalmRating({ value, onChange }: CalmRatingProps): ReactElement {
  const { palette } = useAppearance();
  return (
    <Panel>
      <PanelHeader
        icon="happy"
        color="warmth"
        title={strings.calmTitle}
        caption={strings.calmCaption}
      />
      <View role="radiogroup" aria-label={strings.calmTitle} style={styles.options}>
        {CALM_RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={strings.formatCalmOption(rating)}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? null : rating)}
            style={[
              layoutStyles.center,
              styles.option,
              rating === value ? getSelectionColors(palette) : { backgroundColor: palette.inset },
            ]}
          >
            <AppText variant="heading">{rating}</AppText>
          </Touchable>
        ))}
      </View>
      <View style={layoutStyles.spreadRow}>
        {[strings.calmLowest, strings.calmHighest].map((label) => (
          <AppText key={label} variant="caption" color="textSecondary">
            {label}
          </AppText>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: '18%',
    minHeight: 56,
    borderRadius: CORNER.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
