import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AskInTimeScreen } from '@/components/questions/AskInTimeScreen';

export default function AskInTimeRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId?: string }>();
  return <AskInTimeScreen initialPersonId={personId} />;
}
