import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddRelativeScreen } from '@/components/relations/AddRelativeScreen';

export default function AddRelationRoute(): ReactElement {
  const { personId, role } = useLocalSearchParams<{ personId: string; role?: string }>();
  return <AddRelativeScreen personId={personId} role={role} />;
}
