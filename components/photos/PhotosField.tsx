import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, Icon, IconCircle, Text, Touchable, useSheet } from '@/components/ui';
import { MAX_PHOTOS_PER_STORY } from '@/constants/storyLimits';
import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import { mergeClassNames } from '@/utils/classNames';
import type { FormPhoto } from '@/utils/storyForm';

import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';
import { PhotoSourceSheet } from './PhotoSourceSheet';

function getPhotoKey(photo: FormPhoto): string {
  return 'uri' in photo ? photo.uri : photo.id;
}

type PhotoTileProps = {
  photo: FormPhoto;
  number: number;
  isRefused: boolean;
  onRemove: () => void;
};

function PhotoTile({ photo, number, isRefused, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-1/3 p-1">
      <PhotoFrame
        aspectRatio={1}
        className={mergeClassNames(isRefused && 'border-4 border-danger')}
      >
        {'uri' in photo ? (
          <Image source={photo.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        ) : (
          <PhotoImage photoId={photo.id} size="thumbnail" />
        )}
      </PhotoFrame>
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        className="absolute right-0.5 top-0.5 h-11 w-11 items-center justify-center"
      >
        <IconCircle name="close" size={28} tint="surface" />
      </Touchable>
    </View>
  );
}

function AddPhotosButton({
  isTile,
  onPress,
}: {
  isTile: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={mergeClassNames('p-1', isTile ? 'w-1/3' : 'w-full')}>
      <Touchable
        aria-label={t('photos.add')}
        onPress={onPress}
        className={mergeClassNames(
          'items-center justify-center gap-2 border border-dashed border-control',
          isTile ? 'aspect-square rounded-2xl' : 'min-h-[54px] flex-row rounded-[27px] px-4',
        )}
      >
        <Icon name={isTile ? 'add' : 'images-outline'} size={isTile ? 30 : 20} color="primary" />
        {!isTile && <Text variant="link">{t('photos.add')}</Text>}
      </Touchable>
    </View>
  );
}

type PhotosFieldProps = {
  value: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
  /** Marks the picked file that the server refused. */
  refusedUri: string | null;
};

export function PhotosField({ value, onChange, refusedUri }: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  const sheet = useSheet();
  const remainingCount = MAX_PHOTOS_PER_STORY - value.length;
  const hasRefusedPhoto = value.some((photo) => getPhotoKey(photo) === refusedUri);

  function removePhoto(removedPhoto: FormPhoto): void {
    onChange(value.filter((photo) => photo !== removedPhoto));
    if ('uri' in removedPhoto) {
      photoPicker.deletePhoto(removedPhoto);
    }
  }

  return (
    <Field
      label={t('photos.label')}
      hint={remainingCount > 0 ? undefined : t('photos.limit', { limit: MAX_PHOTOS_PER_STORY })}
      error={hasRefusedPhoto ? t('photos.refused') : undefined}
    >
      <View className="-m-1 flex-row flex-wrap">
        {value.map((photo, index) => (
          <PhotoTile
            key={getPhotoKey(photo)}
            photo={photo}
            number={index + 1}
            isRefused={getPhotoKey(photo) === refusedUri}
            onRemove={() => removePhoto(photo)}
          />
        ))}
        {remainingCount > 0 && <AddPhotosButton isTile={value.length > 0} onPress={sheet.open} />}
      </View>
      <PhotoSourceSheet
        sheet={sheet}
        title={t('photos.add')}
        maxCount={remainingCount}
        isSquare={false}
        onPick={(files) => onChange([...value, ...files])}
      />
    </Field>
  );
}
