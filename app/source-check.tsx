import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBar, HelpAction } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { SourceCard } from '@/components/sourceCheck/SourceCard';
import { PillButton } from '@/components/ui/PillButton';
import { SPACE } from '@/constants/metrics';
import { heartStrings } from '@/content/strings/heart';
import { sourceCheckStrings as strings } from '@/content/strings/sourceCheck';
import { useAppStore } from '@/hooks/useRuntime';
import { useSourcePreview } from '@/hooks/useSourcePreview';
import { SOURCE_KINDS } from '@/lib/sourceKind';
import { isSourceReady } from '@/store/heartStore';

export default function SourceCheckScreen(): ReactElement {
  const preferredSource = useAppStore('settings', (state) => state.settings.preferredSource);
  const startSession = useAppStore('session', (state) => state.startSession);
  const [selectedKind, setSelectedKind] = useState(preferredSource);
  const isReady = useAppStore(
    'heart',
    (state) => state.source === selectedKind && isSourceReady(state)
  );
  const kinds = [preferredSource, ...SOURCE_KINDS.filter((kind) => kind !== preferredSource)];
  useSourcePreview(selectedKind);

  return (
    <Page
      header={
        <HeaderBar hasBack title={strings.title}>
          <HelpAction />
        </HeaderBar>
      }
      footer={
        <>
          <PillButton
            variant="primary"
            label={strings.begin}
            disabled={!isReady}
            onPress={() => startSession(selectedKind)}
          />
          <PillButton label={heartStrings.useSimulated} onPress={() => startSession('simulated')} />
        </>
      }
    >
      <View role="radiogroup" aria-label={strings.title} style={styles.sources}>
        {kinds.map((kind) => (
          <SourceCard
            key={kind}
            kind={kind}
            isSelected={kind === selectedKind}
            onSelect={() => setSelectedKind(kind)}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ sources: { gap: SPACE.sm } });
