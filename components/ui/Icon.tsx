import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PaletteColor } from '@/constants/palette';
import { usePalette } from '@/lib/usePalette';
import { mergeClassNames } from '@/utils/classNames';

import { fillClassNames, type Fill } from './tints';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: PaletteColor };

/** Decorative: the control that contains the icon carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}

type IconCircleProps = IconProps & { tint?: Fill };

export function IconCircle({
  name,
  size = 40,
  tint = 'event',
  color,
}: IconCircleProps): ReactElement {
  return (
    <View
      className={mergeClassNames('items-center justify-center rounded-full', fillClassNames[tint])}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </View>
  );
}
