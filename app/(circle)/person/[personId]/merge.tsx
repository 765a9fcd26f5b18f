import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MergePersonScreen } from '@/components/imports/MergePersonScreen';

export default function MergePersonRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  return <MergePersonScreen personId={personId} />;
}
