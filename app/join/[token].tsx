import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JoinScreen } from '@/components/invites/JoinScreen';

export default function JoinRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <JoinScreen key={token} token={token} />;
}
