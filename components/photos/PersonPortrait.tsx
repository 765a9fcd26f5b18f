import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import {
  ConfirmSheet,
  Icon,
  ProgressBar,
  Touchable,
  useSheet,
  type MenuItem,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { useSetPortrait } from '@/lib/queries/photos';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoViewer } from './PhotoViewer';

const PORTRAIT_SIZE = 102;

/** The large avatar on Person. Editors change it; other members can only enlarge it. */
export function PersonPortrait({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, progress } = useSetPortrait(person.id);
  const sourceSheet = useSheet();
  const removalSheet = useSheet();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { photo_id: photoId, can_edit: canEdit } = person;
  const openViewer = (): void => setIsViewerOpen(true);

  const avatar = (
    <View className="rounded-full border-2 border-border p-1">
      <PersonAvatar person={person} size={PORTRAIT_SIZE} />
    </View>
  );
  if (!photoId && !canEdit) {
    return avatar;
  }

  const label = t(photoId ? 'photos.portrait.options' : 'photos.portrait.add');
  const portraitItems: MenuItem[] = [
    {
      title: t('photos.portrait.view'),
      icon: 'expand-outline',
      tint: 'event',
      onPress: openViewer,
    },
    {
      title: t('photos.portrait.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: removalSheet.open,
    },
  ];

  return (
    <View className="gap-2">
      <Touchable
        aria-label={label}
        disabled={isPending}
        onPress={canEdit ? sourceSheet.open : openViewer}
      >
        {avatar}
        {canEdit && (
          <View className="absolute bottom-0 right-0 h-9 w-9 items-center justify-center rounded-full border-2 border-background bg-primary">
            <Icon name="camera" size={17} color="onPrimary" />
          </View>
        )}
      </Touchable>
      {progress && (
        <ProgressBar label={t('photos.portrait.sending')} progress={progress.progress} />
      )}
      <PhotoSourceSheet
        sheet={sourceSheet}
        title={label}
        maxCount={1}
        isSquare
        otherItems={photoId ? portraitItems : []}
        onPick={([file]) => mutate(file, { successMessage: t('photos.portrait.saved') })}
      />
      <ConfirmSheet
        sheet={removalSheet}
        title={t('photos.portrait.removeTitle')}
        message={t('photos.portrait.removeMessage')}
        confirmLabel={t('photos.portrait.remove')}
        isDestructive
        onConfirm={() => mutate(null, { successMessage: t('photos.portrait.removed') })}
      />
      {isViewerOpen && photoId && (
        <PhotoViewer
          photos={[{ id: photoId, width: PORTRAIT_SIZE, height: PORTRAIT_SIZE }]}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}
