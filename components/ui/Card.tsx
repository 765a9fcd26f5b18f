import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/palette';
import { mergeClassNames } from '@/utils/classNames';

import { fillClassNames } from './tints';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** Replaces the outlined surface with a pastel fill. */
  tint?: Tint;
  onPress?: () => void;
  className?: string;
  'aria-label'?: string;
};

export function Card({ tint, onPress, className, ...props }: CardProps): ReactElement {
  const cardClassName = mergeClassNames(
    'rounded-3xl p-4',
    tint ? fillClassNames[tint] : 'border border-border bg-surface',
    className,
  );
  if (onPress) {
    return <Touchable onPress={onPress} className={cardClassName} {...props} />;
  }
  return <View className={cardClassName} {...props} />;
}
