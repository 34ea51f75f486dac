import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconAction } from '@/components/ui/IconAction';
import { scriptStrings as strings } from '@/content/strings/scripts';
import { useGoBack } from '@/hooks/useAppStage';
import { useAppStore } from '@/hooks/useRuntime';

export function ScriptActions({ id }: { id: string }): ReactElement {
  const deleteScript = useAppStore('scripts', (state) => state.deleteScript);
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconAction
        icon="create-outline"
        label={strings.edit}
        onPress={() => router.navigate({ pathname: '/script-editor', params: { id } })}
      />
      <IconAction
        icon="trash-outline"
        label={strings.delete}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          text={strings.deleteDialog}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            if (deleteScript(id)) goBack();
          }}
        />
      )}
    </>
  );
}
