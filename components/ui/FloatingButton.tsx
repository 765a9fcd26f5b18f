import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type FloatingButtonProps = { label: string; onPress: () => void; icon?: IconName };

/** Pass it as Screen's `floatingButton`, which reserves room for it below the content. */
export function FloatingButton({
  label,
  onPress,
  icon = 'add',
}: FloatingButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={{ boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)' }}
    >
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}
