import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  ActionTile,
  ListCard,
  ListRow,
  Sheet,
  TileRow,
  type SheetController,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';

export function AddSheet({ sheet }: { sheet: SheetController }): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();

  function createNavigator(href: Parameters<typeof router.push>[0]): () => void {
    return () => sheet.closeThen(() => router.push(href));
  }

  return (
    <Sheet sheet={sheet} title={t('home.add.title')}>
      <TileRow>
        <ActionTile
          title={t('home.add.person')}
          icon="person-add-outline"
          tint="birthday"
          onPress={createNavigator('/person/new')}
        />
        <ActionTile
          title={t('home.add.date')}
          icon="calendar-outline"
          tint="holiday"
          onPress={createNavigator('/date/new')}
        />
        <ActionTile
          title={t('home.add.story')}
          icon="create-outline"
          tint="anniversary"
          onPress={createNavigator('/story/new')}
        />
      </TileRow>
      <ListCard>
        <ListRow
          title={t('people.importContacts')}
          subtitle={t('home.add.contactsHint')}
          icon="people-outline"
          tint="holiday"
          onPress={createNavigator('/import/contacts')}
        />
        <ListRow
          title={t('home.add.file')}
          subtitle={t('home.add.fileHint')}
          icon="document-text-outline"
          tint="neutral"
          onPress={createNavigator('/import/file')}
        />
        {circle.role === 'owner' && (
          <ListRow
            title={t(`people.invite.${circle.type}`)}
            subtitle={t('home.add.inviteHint')}
            icon="link-outline"
            onPress={createNavigator('/circle-settings')}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
