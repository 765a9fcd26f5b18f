import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { mergeClassNames } from '@/utils/classNames';

type PhotoFrameProps = { aspectRatio: number; className?: string; children: ReactNode };

/** Reserves a photo's space. Its icon shows while the photo loads, and offline. */
export function PhotoFrame({ aspectRatio, className, children }: PhotoFrameProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-2xl bg-tint-neutral',
        className,
      )}
      style={{ aspectRatio }}
    >
      <Icon name="image-outline" size={26} color="textMuted" />
      {children}
    </View>
  );
}
