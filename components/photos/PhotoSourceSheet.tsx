import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import {
  ConfirmSheet,
  MenuSheet,
  useSheet,
  type MenuItem,
  type SheetController,
} from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';
import type { LocalFile } from '@/services/device/fileUploader';
import type { PhotoRequest } from '@/services/device/photoPicker';

type PhotoSourceSheetProps = Omit<PhotoRequest, 'source'> & {
  sheet: SheetController;
  title: string;
  /** Called with at least one photo. */
  onPick: (photos: LocalFile[]) => void;
  otherItems?: MenuItem[];
};

/** Offers the photo library and the camera. */
export function PhotoSourceSheet({
  sheet,
  title,
  onPick,
  otherItems = [],
  ...request
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  const deniedSheet = useSheet();

  async function pickPhotos(source: PhotoRequest['source']): Promise<void> {
    try {
      const result = await photoPicker.pickPhotos({ ...request, source });
      if (result.status === 'cameraDenied') {
        deniedSheet.open();
      } else if (result.photos.length > 0) {
        onPick(result.photos);
      }
    } catch {
      showToast({ message: t('photos.pickFailed'), tone: 'error' });
    }
  }

  const sourceItems: MenuItem[] = [
    {
      title: t('photos.library'),
      icon: 'images-outline',
      tint: 'holiday',
      onPress: () => void pickPhotos('library'),
    },
    {
      title: t('photos.camera'),
      subtitle: t('photos.cameraHint'),
      icon: 'camera-outline',
      tint: 'birthday',
      onPress: () => void pickPhotos('camera'),
    },
  ];

  return (
    <>
      <MenuSheet sheet={sheet} title={title} items={[...sourceItems, ...otherItems]} />
      <ConfirmSheet
        sheet={deniedSheet}
        title={t('photos.cameraDenied.title')}
        message={t('photos.cameraDenied.message')}
        confirmLabel={t('photos.cameraDenied.action')}
        onConfirm={() => void openSettings()}
      />
    </>
  );
}
