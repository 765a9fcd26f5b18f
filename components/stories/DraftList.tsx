import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { getDraftKey, useStoryDraftsStore, type DraftTarget } from '@/lib/stores/storyDrafts';

function openEditor({ storyId, personId, questionId, deletedStoryId }: DraftTarget): void {
  if (storyId) {
    router.push(`/story/${storyId}/edit`);
  } else {
    router.push({ pathname: '/story/new', params: { personId, questionId, deletedStoryId } });
  }
}

/** The active circle's unfinished stories. */
export function DraftList(): ReactElement | null {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const allDrafts = useStoryDraftsStore((state) => state.drafts);
  const drafts = Object.values(allDrafts).filter(({ target }) => target.circleId === circle.id);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {drafts.map(({ target, values }) => (
        <ListRow
          key={getDraftKey(target)}
          icon="pencil-outline"
          tint="birthday"
          title={values.title.trim() || t('stories.draft.untitled')}
          subtitle={t('stories.draft.label')}
          onPress={() => openEditor(target)}
        />
      ))}
    </ListCard>
  );
}
