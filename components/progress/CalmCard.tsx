import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { progressStrings } from '@/content/strings/progress';
import type { SessionLog } from '@/lib/persistence/schemas';
import { getCalmComparison, MAX_CALM_RATING } from '@/lib/program/trend';

const strings = progressStrings.calm;

export function CalmCard({ logs }: { logs: SessionLog[] }): ReactElement {
  const { baseline, recent } = getCalmComparison(logs);
  const rows = [
    { label: strings.baseline, calm: baseline, color: 'textSecondary' },
    { label: strings.recent, calm: recent, color: 'warmth' },
  ] as const;

  return (
    <Panel>
      <PanelHeader icon="happy" color="warmth" title={strings.title} caption={strings.caption} />
      {rows.map(({ label, calm, color }) => (
        <View key={label} accessible style={layoutStyles.stack}>
          <View style={layoutStyles.spreadRow}>
            <AppText style={layoutStyles.fill}>{label}</AppText>
            <AppText
              variant={calm === null ? 'caption' : 'subheading'}
              color={calm === null ? 'textSecondary' : 'text'}
            >
              {calm?.toFixed(1) ?? strings.unrated}
            </AppText>
          </View>
          <ProgressTrack fraction={(calm ?? 0) / MAX_CALM_RATING} color={color} height={8} />
        </View>
      ))}
    </Panel>
  );
}
