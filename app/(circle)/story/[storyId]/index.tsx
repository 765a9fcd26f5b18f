import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StoryScreen } from '@/components/stories/StoryScreen';

export default function StoryRoute(): ReactElement {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  return <StoryScreen storyId={storyId} />;
}
