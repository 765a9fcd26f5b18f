import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, IconButton, MenuSheet, Sheet, useSheet, type MenuItem } from '@/components/ui';
import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';
import { useDeleteStory, useRestoreStory, type Story } from '@/lib/queries/stories';
import { showToast } from '@/lib/stores/toast';

import { describeEditRefusal } from './describeStory';

/** The header button that offers Edit and Delete, or explains why the viewer has neither. */
export function StoryMenu({ story }: { story: Story }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const deletion = useDeleteStory(story.id);
  const restoration = useRestoreStory(story.id);

  function handleDeleted(): void {
    goBack();
    showToast({
      message: t('stories.page.deleted'),
      tone: 'info',
      action: {
        label: t('common.undo'),
        onPress: () =>
          restoration.mutate(undefined, { successMessage: t('stories.page.restored') }),
      },
    });
  }

  const items: MenuItem[] = [
    {
      title: t('stories.page.edit'),
      icon: 'create-outline',
      tint: 'event',
      onPress: () => router.push(`/story/${story.id}/edit`),
    },
    {
      title: t('stories.page.delete'),
      subtitle: t('stories.page.deleteHint'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deletion.mutate(undefined, { onSuccess: handleDeleted }),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('stories.page.menu')} onPress={sheet.open} />
      {story.can_edit ? (
        <MenuSheet sheet={sheet} title={t('stories.page.menu')} items={items} />
      ) : (
        <Sheet sheet={sheet} title={t('stories.page.menu')}>
          <Banner icon="lock-closed-outline" message={describeEditRefusal(story, t)} />
        </Sheet>
      )}
    </>
  );
}
