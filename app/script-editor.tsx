import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { HeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { DraftField } from '@/components/scripts/DraftField';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PillButton } from '@/components/ui/PillButton';
import { commonStrings } from '@/content/strings/common';
import { scriptStrings } from '@/content/strings/scripts';
import { useGoBack } from '@/hooks/useAppStage';
import { useAppStore } from '@/hooks/useRuntime';
import { validateScriptDraft, type ScriptDraft } from '@/lib/persistence/scriptDraft';

const strings = scriptStrings.editor;
const DRAFT_FIELDS = ['title', 'body'] as const;
const EMPTY_DRAFT: ScriptDraft = { title: '', body: '' };

export default function ScriptEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { scripts, createScript, updateScript } = useAppStore('scripts', (state) => state);
  const script = scripts.find((candidate) => candidate.id === id);
  const savedDraft = script ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState<ScriptDraft>(savedDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);
  const navigation = useNavigation();
  const goBack = useGoBack();

  const hasChanges = DRAFT_FIELDS.some((field) => draft[field] !== savedDraft[field]);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function saveDraft(): void {
    setHasSubmitted(true);
    if (isSavedRef.current || Object.keys(validateScriptDraft(draft)).length > 0) return;
    isSavedRef.current = script ? updateScript(script.id, draft) : createScript(draft);
    if (isSavedRef.current) goBack();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <Page
        header={<HeaderBar hasBack title={script ? strings.editTitle : strings.createTitle} />}
        footer={<PillButton variant="primary" label={commonStrings.save} onPress={saveDraft} />}
      >
        {DRAFT_FIELDS.map((field) => (
          <DraftField
            key={field}
            field={field}
            value={draft[field]}
            hasSubmitted={hasSubmitted}
            onChangeText={(text) => setDraft((current) => ({ ...current, [field]: text }))}
          />
        ))}
      </Page>
      {blockedAction && (
        <ConfirmDialog
          text={strings.discardDialog}
          onClose={() => setBlockedAction(null)}
          onConfirm={() => navigation.dispatch(blockedAction)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
