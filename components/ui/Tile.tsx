import type { ReactElement } from 'react';

import type { Tint } from '@/constants/palette';
import { joinLabelParts } from '@/utils/text';

import { Card } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';

type ActionTileProps = { title: string; icon: IconName; tint: Tint; onPress: () => void };

type TileProps = ActionTileProps & { subtitle?: string };

/** Tiles share a `flex-row` equally. */
export function Tile({ title, subtitle, icon, tint, onPress }: TileProps): ReactElement {
  return (
    <Card
      tint={tint}
      onPress={onPress}
      aria-label={joinLabelParts([title, subtitle])}
      className="flex-1"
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
  return (
    <Card
      tint={tint}
      onPress={onPress}
      aria-label={title}
      className="min-h-[72px] flex-1 items-center gap-0.5 px-1.5 py-3"
    >
      <Icon name={icon} size={24} />
      <Text variant="strong" maxFontSizeMultiplier={1.3} className="text-center text-sm">
        {title}
      </Text>
    </Card>
  );
}
