import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/lib/useIsLargeText';
import { mergeClassNames } from '@/utils/classNames';

import { Button } from './Button';
import { Text } from './Text';

export type LabelledAction = { label: string; onPress: () => void };

type SectionHeaderProps = {
  title: string;
  /** `label` is the small uppercase heading of settings groups. */
  variant?: 'section' | 'label';
  action?: LabelledAction;
};

export function SectionHeader({
  title,
  variant = 'section',
  action,
}: SectionHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={mergeClassNames(
        isLargeText ? 'items-start' : 'flex-row items-center justify-between gap-3',
        variant === 'section' ? 'min-h-11' : 'px-1 pb-2 pt-2',
      )}
    >
      <Text
        variant={variant}
        role="heading"
        className={mergeClassNames(
          isLargeText ? 'self-stretch' : 'flex-1',
          variant === 'section' && 'py-2',
        )}
      >
        {title}
      </Text>
      {action && (
        <Button
          {...action}
          variant="text"
          size="small"
          className={isLargeText ? '-ml-3 max-w-full' : '-mr-3 max-w-[55%]'}
        />
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View className="gap-2.5">{children}</View>
    </View>
  );
}
