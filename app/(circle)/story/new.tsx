import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewStoryScreen, type NewStoryParams } from '@/components/stories/NewStoryScreen';

export default function NewStoryRoute(): ReactElement {
  const { personId, questionId, title } = useLocalSearchParams<NewStoryParams>();
  return <NewStoryScreen personId={personId} questionId={questionId} title={title} />;
}
