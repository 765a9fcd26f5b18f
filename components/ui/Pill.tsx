import type { ReactElement } from 'react';

import { mergeClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PillProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  'aria-label'?: string;
};

export function Pill({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  'aria-label': ariaLabel = label,
}: PillProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-[27px] border px-4 py-1.5',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      {icon && <Icon name={icon} size={17} color={isSelected ? 'onPrimary' : 'text'} />}
      <Text
        variant="strong"
        className={mergeClassNames(
          'shrink text-[15px] leading-[20px]',
          isSelected && 'text-on-primary',
        )}
      >
        {label}
      </Text>
    </Touchable>
  );
}
