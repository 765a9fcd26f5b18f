import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditStoryScreen } from '@/components/stories/EditStoryScreen';

export default function EditStoryRoute(): ReactElement {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  return <EditStoryScreen storyId={storyId} />;
}
