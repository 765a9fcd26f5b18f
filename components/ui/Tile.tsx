import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/palette';
import { useIsLargeText } from '@/lib/useIsLargeText';
import { mergeClassNames } from '@/utils/classNames';
import { joinLabelParts } from '@/utils/text';

import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';

type ActionTileProps = { title: string; icon: IconName; tint: Tint; onPress: () => void };

type TileProps = ActionTileProps & { subtitle?: string };

type TileRowProps = { children: ReactNode; className?: string };

/** Gives its tiles or buttons equal widths, or stacks them when text is large. */
export function TileRow({ children, className }: TileRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={mergeClassNames('gap-2.5', !isLargeText && 'flex-row', className)}>
      {Children.map(children, (child) => (
        <View className={isLargeText ? undefined : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}

export function Tile({ title, subtitle, icon, tint, onPress }: TileProps): ReactElement {
  return (
    <Card
      tint={tint}
      onPress={onPress}
      aria-label={joinLabelParts([title, subtitle])}
      className="grow"
    >
      <IconCircle name={icon} size={34} tint="surface" />
      <Text variant="name" numberOfLines={3} className="mt-2 text-base">
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </Card>
  );
}

/** A compact tile for a row of quick actions. */
export function ActionTile({ title, icon, tint, onPress }: ActionTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card
      tint={tint}
      onPress={onPress}
      aria-label={title}
      className="min-h-[72px] grow items-center gap-0.5 px-1.5 py-3"
    >
      <Icon name={icon} size={24} />
      <Text
        variant="strong"
        maxFontSizeMultiplier={isLargeText ? 2 : 1.2}
        className="text-center text-sm"
      >
        {title}
      </Text>
    </Card>
  );
}
