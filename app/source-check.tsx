import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderBar, HelpAction } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { SourceCard } from '@/components/sourceCheck/SourceCard';
import { PillButton } from '@/components/ui/PillButton';
import { SPACE } from '@/constants/metrics';
import { heartStrings } from '@/content/strings/heart';
import { sourceCheckStrings as strings } from '@/content/strings/sourceCheck';
import { useAppStore, useRuntime } from '@/hooks/useRuntime';
import { useSourcePreview } from '@/hooks/useSourcePreview';
import { SOURCE_KINDS, type SourceKind } from '@/lib/sourceKind';
import type { AppStores } from '@/store/appRuntime';
import { isSourceReady } from '@/store/heartStore';

/** Returns a resumed session's source, or the preferred one, or the last real one if that is blocked. */
function getInitialKind({ settings, practice, heart }: AppStores): SourceKind {
  const { checkpoint, sessionLogs } = practice.getState();
  if (checkpoint) return checkpoint.source;
  const { preferredSource } = settings.getState().settings;
  const availability = heart.getState().availability[preferredSource];
  if (availability !== 'notPermitted' && availability !== 'unsupported') return preferredSource;
  return sessionLogs.findLast((log) => log.source !== 'simulated')?.source ?? preferredSource;
}

export default function SourceCheckScreen(): ReactElement {
  const { stores } = useRuntime();
  const [initialKind] = useState(() => getInitialKind(stores));
  const startSession = useAppStore('session', (state) => state.startSession);
  const [selectedKind, setSelectedKind] = useState(initialKind);
  const isReady = useAppStore(
    'heart',
    (state) => state.source === selectedKind && isSourceReady(state)
  );
  const kinds = [initialKind, ...SOURCE_KINDS.filter((kind) => kind !== initialKind)];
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
