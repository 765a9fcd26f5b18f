import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';

import { Badge, IconButton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { PhotoRead } from '@/services/api';

import { PhotoImage } from './PhotoImage';

const CONTROL_MARGIN = 16;

function FittedPhoto({ photo }: { photo: PhotoRead }): ReactElement {
  const windowSize = useWindowDimensions();
  return (
    <View style={fitContainer(photo.width / photo.height, windowSize)}>
      {/* Already cached, so it shows while the full size loads, and offline. */}
      <PhotoImage photoId={photo.id} size="medium" contentFit="contain" />
      <PhotoImage photoId={photo.id} size="full" contentFit="contain" />
    </View>
  );
}

type PhotoViewerProps = { photos: PhotoRead[]; initialIndex?: number; onClose: () => void };

/** Full screen. Pinch or double-tap zooms, a swipe sideways pages, and one downwards closes. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const position = { number: index + 1, total: photos.length };

  function showPhoto(newIndex: number): void {
    galleryRef.current?.setIndex(newIndex);
    setIndex(newIndex);
  }

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'down') {
      onClose();
    }
  }

  return (
    <Modal
      aria-label={t('photos.label')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'black' }}>
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo) => <FittedPhoto photo={photo} />}
          initialIndex={initialIndex}
          windowSize={3}
          gap={CONTROL_MARGIN}
          onIndexChange={setIndex}
          onSwipe={handleSwipe}
        />
        <View className="absolute left-5" style={{ top: insets.top + CONTROL_MARGIN }}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {photos.length > 1 && (
          <View
            className="absolute flex-row items-center gap-4 self-center"
            style={{ bottom: insets.bottom + CONTROL_MARGIN }}
          >
            <IconButton
              icon="chevron-back"
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <Badge label={t('photos.position', position)} tint="surface" />
            <IconButton
              icon="chevron-forward"
              label={t('photos.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
