import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoSource } from '@/lib/usePhotoSource';
import type { PhotoSize } from '@/services/api';

type PhotoImageProps = { photoId: string; size: PhotoSize; contentFit?: ImageContentFit };

/** Fills its parent. Decorative: the enclosing control has the label. */
export function PhotoImage({ photoId, size, contentFit }: PhotoImageProps): ReactElement {
  return (
    <Image
      source={usePhotoSource(photoId, size)}
      recyclingKey={photoId}
      contentFit={contentFit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
