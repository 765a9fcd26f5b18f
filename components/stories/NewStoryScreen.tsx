import type { ReactElement } from 'react';

import { useActiveCircle } from '@/lib/session/activeCircle';
import { useAreDraftsRestored } from '@/lib/stores/storyDrafts';

import { StoryForm } from './StoryForm';

export type NewStoryParams = {
  /** The person to tag. With `questionId`, also the person who was asked. */
  personId?: string;
  questionId?: string;
  deletedStoryId?: string;
  title?: string;
};

export function NewStoryScreen({
  personId,
  questionId,
  deletedStoryId,
  title,
}: NewStoryParams): ReactElement | null {
  const { id: circleId } = useActiveCircle();
  if (!useAreDraftsRestored()) {
    return null;
  }
  return (
    <StoryForm
      target={{ circleId, personId, questionId, deletedStoryId }}
      defaults={{ title, person_ids: personId ? [personId] : [] }}
    />
  );
}
