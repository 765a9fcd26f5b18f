import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewStoryScreen, type NewStoryParams } from '@/components/stories/NewStoryScreen';

export default function NewStoryRoute(): ReactElement {
  const params = useLocalSearchParams<NewStoryParams>();
  return <NewStoryScreen {...params} />;
}
