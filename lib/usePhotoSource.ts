import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useActiveCircle } from '@/lib/session/activeCircle';
import type { PhotoSize } from '@/services/api';
import { apiUrl, getAuthorizationHeaders } from '@/services/httpClient';

/** Returns the authorized expo-image source of a photo in the active circle. */
export function usePhotoSource(
  photoId: string | null | undefined,
  size: PhotoSize,
): ImageSource | null {
  const { id: circleId } = useActiveCircle();
  return useMemo(() => {
    if (!photoId) {
      return null;
    }
    const uri = `${apiUrl}/circles/${circleId}/photos/${photoId}?size=${size}`;
    return { uri, headers: getAuthorizationHeaders() };
  }, [circleId, photoId, size]);
}
