import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewDateScreen, type NewDateParams } from '@/components/dates/editor/NewDateScreen';

export default function NewDateRoute(): ReactElement {
  return <NewDateScreen {...useLocalSearchParams<NewDateParams>()} />;
}
