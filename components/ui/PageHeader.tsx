import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/lib/useIsLargeText';

import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';

export type PageHeaderProps = {
  /** The line above the title: the circle switcher. */
  eyebrow?: ReactNode;
  title: string;
  subtitle?: string;
  action?: ReactNode;
};

/** The header of a tab. With large text, `action` moves up to leave the title a whole line. */
export function PageHeader({ eyebrow, title, subtitle, action }: PageHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const titleAction = isLargeText ? null : action;
  return (
    <View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">{eyebrow}</View>
        {isLargeText && action}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ScreenTitle buttonCount={titleAction ? 1 : 0} numberOfLines={2}>
            {title}
          </ScreenTitle>
          {subtitle ? <Text className="text-text-muted">{subtitle}</Text> : null}
        </View>
        {titleAction}
      </View>
    </View>
  );
}
