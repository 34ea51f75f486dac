import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export type FieldLabelProps = { label: string; hint?: string };

export function FieldLabel({ label, hint }: FieldLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <AppText variant="subheading">{label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
