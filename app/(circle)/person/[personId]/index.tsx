import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PersonScreen } from '@/components/people/PersonScreen';

export default function PersonRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  return <PersonScreen personId={personId} />;
}
