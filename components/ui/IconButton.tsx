import type { ReactElement } from 'react';

import type { PaletteColor } from '@/constants/palette';
import { mergeClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: PaletteColor;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        'h-[46px] w-[46px] items-center justify-center rounded-full',
        variant === 'outlined' && 'border border-border bg-surface',
        isDisabled && 'opacity-50',
        className,
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
