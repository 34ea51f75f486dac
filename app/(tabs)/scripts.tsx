import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItemInfo } from 'react-native';

import { TabHeaderBar } from '@/components/frame/HeaderBar';
import { PageFrame, useContentStyle } from '@/components/frame/Page';
import { EmptyBox } from '@/components/ui/EmptyBox';
import { ListRow } from '@/components/ui/ListRow';
import { PanelHeader, type PanelHeaderProps } from '@/components/ui/PanelHeader';
import { PillButton, type PillButtonProps } from '@/components/ui/PillButton';
import { GroupedRow } from '@/components/ui/RowGroup';
import { SPACE } from '@/constants/metrics';
import builtInScripts from '@/content/builtInScripts.json';
import { commonStrings } from '@/content/strings/common';
import { scriptStrings as strings } from '@/content/strings/scripts';
import { useAppStore } from '@/hooks/useRuntime';
import type { Script } from '@/lib/persistence/schemas';

type ListedScript = Pick<Script, 'id' | 'title' | 'body'>;
type ScriptSection = { key: string; header: PanelHeaderProps; data: ListedScript[] };

/** More than one line of the widest layout holds. */
const PREVIEW_LENGTH = 110;

const CREATE_ACTION: PillButtonProps = {
  icon: 'add',
  label: strings.create,
  onPress: () => router.navigate('/script-editor'),
};

function renderScript({
  item,
  index,
  section,
}: SectionListRenderItemInfo<ListedScript, ScriptSection>): ReactElement {
  return (
    <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1} isStandalone>
      <ListRow
        isPreview
        color={section.header.color}
        title={item.title}
        caption={item.body.slice(0, PREVIEW_LENGTH)}
        onPress={() => router.navigate({ pathname: '/script/[id]', params: { id: item.id } })}
      />
    </GroupedRow>
  );
}

export default memo(function ScriptsScreen(): ReactElement {
  const scripts = useAppStore('scripts', (state) => state.scripts);
  const contentStyle = useContentStyle({ hasHeader: true, hasBottomBar: true });
  const createButton = scripts.length > 0 && <PillButton {...CREATE_ACTION} />;
  const sections: ScriptSection[] = [
    {
      key: 'own',
      header: { icon: 'create', color: 'warmth', title: strings.mine, trailing: createButton },
      data: scripts,
    },
    {
      key: 'builtIn',
      header: { icon: 'book', color: 'visualize', title: strings.builtIn },
      data: builtInScripts,
    },
  ];

  return (
    <PageFrame header={<TabHeaderBar title={commonStrings.tabs.scripts} />}>
      <SectionList
        sections={sections}
        initialNumToRender={14}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[contentStyle, styles.list]}
        renderItem={renderScript}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <PanelHeader {...section.header} />
          </View>
        )}
        renderSectionFooter={({ section }) => (
          <View style={styles.sectionFooter}>
            {section.data.length === 0 && (
              <EmptyBox icon="create-outline" message={strings.empty} action={CREATE_ACTION} />
            )}
          </View>
        )}
      />
    </PageFrame>
  );
});

const styles = StyleSheet.create({
  list: { gap: 0 },
  sectionHeader: { paddingTop: SPACE.xxs, paddingBottom: SPACE.sm },
  sectionFooter: { paddingBottom: SPACE.md },
});
