import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Text, type ScrollView } from 'react-native';

import { Page } from '@/components/frame/Page';
import { AppText } from '@/components/ui/AppText';
import { InlineError } from '@/components/ui/InlineError';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { PillButton } from '@/components/ui/PillButton';
import { scriptStrings as strings } from '@/content/strings/scripts';
import { useAppearance } from '@/hooks/useAppearance';
import { useNarration } from '@/hooks/useNarration';
import { applyAlpha } from '@/lib/color';
import type { ScriptDraft } from '@/lib/persistence/scriptDraft';
import { splitSentences } from '@/lib/speech/sentences';
import { estimateSpeechMs } from '@/lib/speech/speechDuration';

const SENTENCE_TOP_MARGIN = 100;

type ScriptReaderProps = { script: ScriptDraft; isBuiltIn: boolean; header: ReactNode };

export function ScriptReader({
  script: { title, body },
  isBuiltIn,
  header,
}: ScriptReaderProps): ReactElement {
  const { palette, isMotionReduced } = useAppearance();
  const { sentenceIndex, hasFailed, playText, stopPlayback } = useNarration();
  const sentences = useMemo(() => splitSentences(body), [body]);
  const scrollRef = useRef<ScrollView>(null);
  const textLayoutRef = useRef({ y: 0, height: 0 });
  const minutes = Math.max(1, Math.round(estimateSpeechMs(body, 1) / 60_000));

  // Nested text reports no layout, so the sentence's offset is estimated from its character index.
  useEffect(() => {
    if (sentenceIndex === null) return;
    const fraction = sentences.slice(0, sentenceIndex).join('').length / body.length;
    const { y, height } = textLayoutRef.current;
    scrollRef.current?.scrollTo({
      y: Math.max(0, y + fraction * height - SENTENCE_TOP_MARGIN),
      animated: !isMotionReduced,
    });
  }, [sentenceIndex, sentences, body, isMotionReduced]);

  return (
    <Page
      header={header}
      scrollRef={scrollRef}
      footer={
        <>
          {hasFailed && <InlineError message={strings.noVoice} />}
          {sentenceIndex === null ? (
            <PillButton
              variant="primary"
              icon="play"
              label={strings.play}
              onPress={() => playText(body)}
            />
          ) : (
            <PillButton variant="primary" icon="stop" label={strings.stop} onPress={stopPlayback} />
          )}
        </>
      }
    >
      <Panel>
        <PanelHeader
          icon={isBuiltIn ? 'book' : 'create'}
          color={isBuiltIn ? 'visualize' : 'warmth'}
          title={title}
          caption={
            isBuiltIn ? strings.formatBuiltInCaption(minutes) : strings.formatOwnCaption(minutes)
          }
        />
        <AppText
          testID="script-body"
          onLayout={({ nativeEvent }) => {
            textLayoutRef.current = nativeEvent.layout;
          }}
        >
          {sentences.map((sentence, index) =>
            index === sentenceIndex ? (
              <Text
                key={index}
                testID="current-sentence"
                style={{ backgroundColor: applyAlpha(palette.accent, 0.3) }}
              >
                {sentence}
              </Text>
            ) : (
              sentence
            )
          )}
        </AppText>
      </Panel>
    </Page>
  );
}
