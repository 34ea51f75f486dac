import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

type IconActionProps = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

export function IconAction({ icon, label, onPress, disabled }: IconActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={layoutStyles.center}>
      <Icon name={icon} size={26} />
    </Touchable>
  );
}
