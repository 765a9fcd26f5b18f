import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/palette';
import { mergeClassNames } from '@/utils/classNames';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import type { LabelledAction } from './SectionHeader';
import { Text } from './Text';
import { fillClassNames } from './tints';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Replaces the logo. */
  icon?: IconName;
  tint?: Tint;
  action?: LabelledAction;
  /** Further actions, at full width. */
  children?: ReactNode;
  className?: string;
};

export function EmptyState({
  title,
  message,
  icon,
  tint = 'event',
  action,
  children,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={mergeClassNames('grow items-center justify-center py-6', className)}>
      <View
        className={mergeClassNames(
          'h-28 w-28 items-center justify-center rounded-full',
          fillClassNames[tint],
        )}
      >
        {icon ? <Icon name={icon} size={46} /> : <Logo size={64} />}
      </View>
      <Text variant="headline" role="heading" className="mt-5 max-w-[300px] text-center">
        {title}
      </Text>
      {message ? (
        <Text className="mt-1.5 max-w-[300px] text-center text-text-muted">{message}</Text>
      ) : null}
      {action && <Button {...action} className="mt-6" />}
      {children ? <View className="mt-6 gap-2.5 self-stretch">{children}</View> : null}
    </View>
  );
}
