import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditDateScreen } from '@/components/dates/editor/EditDateScreen';

export default function EditDateRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EditDateScreen eventId={eventId} />;
}
