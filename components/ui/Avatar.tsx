import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tints, type Tint } from '@/constants/palette';
import { mergeClassNames } from '@/utils/classNames';
import { getInitials } from '@/utils/text';

import { Text } from './Text';
import { fillClassNames, type Fill } from './tints';

function getAvatarTint(id: string): Tint {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tints[checksum % tints.length];
}

type AvatarProps = {
  /** Selects the tint, so a record has the same one everywhere. */
  id: string;
  name: string;
  size?: number;
  tint?: Fill;
  /** Drawn over the initials, which show while it loads or if it fails. */
  source?: ImageSource | null;
};

/** Decorative: the name is always next to it or in its control's label. */
export function Avatar({ id, name, size = 46, tint, source }: AvatarProps): ReactElement {
  const fontSize = Math.round(size * 0.36);
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-full',
        fillClassNames[tint ?? getAvatarTint(id)],
      )}
      style={{ width: size, height: size }}
    >
      <Text
        variant="name"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </Text>
      {source && (
        <Image
          source={source}
          recyclingKey={id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
