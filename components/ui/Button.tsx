import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { PaletteColor } from '@/constants/palette';
import { usePalette } from '@/lib/usePalette';
import { mergeClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'text' },
  danger: { className: 'bg-danger', color: 'onPrimary' },
  text: { className: 'px-3', color: 'primary' },
  dangerText: { className: 'px-3', color: 'danger' },
} satisfies Record<string, { className: string; color: PaletteColor }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
  'aria-label'?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { className: variantClassName, color } = variants[variant];
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-[27px] py-2',
        size === 'large' ? 'min-h-[54px] px-6' : 'min-h-11 px-[18px]',
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={palette[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant="link"
        className={mergeClassNames('shrink text-center', size === 'large' && 'text-base')}
        style={{ color: palette[color] }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
