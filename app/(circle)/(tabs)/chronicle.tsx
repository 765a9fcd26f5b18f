import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChronicleScreen } from '@/components/stories/ChronicleScreen';

export default function ChronicleRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId?: string }>();
  return <ChronicleScreen personId={personId} />;
}
