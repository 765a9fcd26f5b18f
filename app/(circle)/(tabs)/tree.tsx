import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TreeScreen } from '@/components/tree/TreeScreen';

export default function TreeRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId?: string }>();
  return <TreeScreen personId={personId} />;
}
