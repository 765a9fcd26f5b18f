import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditPersonScreen } from '@/components/people/EditPersonScreen';

export default function EditPersonRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  return <EditPersonScreen personId={personId} />;
}
