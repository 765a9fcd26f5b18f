import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewPersonScreen } from '@/components/people/NewPersonScreen';

export default function NewPersonRoute(): ReactElement {
  const { name, isMe } = useLocalSearchParams<{ name?: string; isMe?: string }>();
  return <NewPersonScreen name={name} isMe={isMe === 'true'} />;
}
