import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DateScreen } from '@/components/dates/detail/DateScreen';

export default function DateRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <DateScreen eventId={eventId} />;
}
