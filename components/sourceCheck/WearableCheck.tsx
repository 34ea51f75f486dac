import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TextAction } from '@/components/ui/TextAction';
import { commonStrings } from '@/content/strings/common';
import { sourceCheckStrings as strings } from '@/content/strings/sourceCheck';
import { useAppStore, useServices } from '@/hooks/useRuntime';

import { ReadingLine } from './ReadingLine';

export function openSensorScreen(): void {
  router.navigate('/sensor');
}

export function WearableCheck({ kind }: { kind: 'watch' | 'bluetooth' }): ReactElement {
  const signal = useAppStore('heart', (state) => state.signal);
  const openAccessSettings = useAppStore('heart', (state) => state.openAccessSettings);
  const { isDenialHidden } = useServices().heartSources.watch;
  const silentMessages = {
    watch: isDenialHidden ? strings.watchSilentOrDenied : strings.watchSilent,
    bluetooth: strings.sensorSilent,
  };
  const pendingMessage = signal === 'lost' ? silentMessages[kind] : strings.waiting;

  return (
    <>
      <ReadingLine message={signal === 'live' ? strings.readyToBegin : pendingMessage} />
      {kind === 'watch' && signal === 'lost' && isDenialHidden && (
        <TextAction label={commonStrings.openSettings} onPress={() => openAccessSettings(kind)} />
      )}
      {kind === 'bluetooth' && (
        <TextAction label={strings.changeSensor} onPress={openSensorScreen} />
      )}
    </>
  );
}
