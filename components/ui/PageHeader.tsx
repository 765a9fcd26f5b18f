import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';

export type PageHeaderProps = {
  /** The line above the title: the circle switcher. */
  eyebrow?: ReactNode;
  title: string;
  subtitle?: string;
  action?: ReactNode;
};

/** The header of a tab. */
export function PageHeader({ eyebrow, title, subtitle, action }: PageHeaderProps): ReactElement {
  return (
    <View>
      {eyebrow}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ScreenTitle buttonCount={action ? 1 : 0} numberOfLines={2}>
            {title}
          </ScreenTitle>
          {subtitle ? <Text className="text-text-muted">{subtitle}</Text> : null}
        </View>
        {action}
      </View>
    </View>
  );
}
