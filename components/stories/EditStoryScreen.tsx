import type { ReactElement } from 'react';

import { NotAllowedState, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Story } from '@/lib/queries/stories';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { getStoryDraft, useAreDraftsRestored } from '@/lib/stores/storyDrafts';

import { describeEditRefusal } from './describeStory';
import { StoryForm } from './StoryForm';
import { StoryQueryState } from './StoryQueryState';

export function EditStoryScreen({ storyId }: { storyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { id: circleId } = useActiveCircle();
  const target = { circleId, storyId };

  function renderEditor(story: Story): ReactElement {
    // A member who has lost the right to edit can still copy or discard their draft.
    if (story.can_edit || getStoryDraft(target)) {
      return <StoryForm target={target} story={story} />;
    }
    return (
      <Screen header={<ScreenHeader navigation="close" />}>
        <NotAllowedState message={describeEditRefusal(story, t)} />
      </Screen>
    );
  }

  if (!useAreDraftsRestored()) {
    return null;
  }
  return <StoryQueryState storyId={storyId}>{renderEditor}</StoryQueryState>;
}
