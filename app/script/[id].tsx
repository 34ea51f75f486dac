import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { ScriptActions } from '@/components/scripts/ScriptActions';
import { ScriptReader } from '@/components/scripts/ScriptReader';
import { EmptyBox } from '@/components/ui/EmptyBox';
import builtInScripts from '@/content/builtInScripts.json';
import { scriptStrings } from '@/content/strings/scripts';
import { useAppStore } from '@/hooks/useRuntime';

export default function ScriptScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ownScript = useAppStore('scripts', (state) =>
    state.scripts.find((script) => script.id === id)
  );
  const script = ownScript ?? builtInScripts.find((candidate) => candidate.id === id);
  const header = (
    <HeaderBar hasBack title={scriptStrings.detailTitle}>
      {ownScript && <ScriptActions id={id} />}
    </HeaderBar>
  );

  return script ? (
    <ScriptReader script={script} isBuiltIn={!ownScript} header={header} />
  ) : (
    <Page header={header}>
      <EmptyBox icon="document-outline" message={scriptStrings.missing} />
    </Page>
  );
}
