import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/palette';
import { useIsLargeText } from '@/lib/useIsLargeText';
import { mergeClassNames } from '@/utils/classNames';

import { Button } from './Button';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import type { LabelledAction } from './SectionHeader';
import { Text } from './Text';

type BannerProps = {
  title?: string;
  message: string;
  icon?: IconName;
  tint?: Tint;
  action?: LabelledAction;
  className?: string;
};

export function Banner({
  title,
  message,
  icon = 'information-circle-outline',
  tint = 'neutral',
  action,
  className,
}: BannerProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card tint={tint} className={mergeClassNames('flex-row gap-3', className)}>
      {!isLargeText && <IconCircle name={icon} size={34} tint="surface" />}
      <View className="flex-1 justify-center">
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="secondary" className={mergeClassNames(!title && 'text-text')}>
          {message}
        </Text>
        {action && <Button {...action} size="small" className="mt-2.5 self-start" />}
      </View>
    </Card>
  );
}
