import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { PillButton } from '@/components/ui/PillButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SignalNotice } from '@/hooks/useSignalNotice';

const NOTICE_ICONS = {
  heat: 'thermometer',
  cooldown: 'flash-off',
  weak: 'finger-print',
  lost: 'pulse',
  failed: 'pulse',
} as const;

export function SignalNoticeContent({ notice }: { notice: SignalNotice }): ReactElement {
  useAnnouncement(notice.title);
  return (
    <>
      <PanelHeader
        icon={NOTICE_ICONS[notice.kind]}
        color="warning"
        title={notice.title}
        caption={notice.message}
      />
      <View style={layoutStyles.wrapRow}>
        {notice.actions.map((action) => (
          <PillButton key={action.label} isInRow {...action} />
        ))}
      </View>
    </>
  );
}
