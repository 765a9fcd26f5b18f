import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OpenLinkScreen } from '@/components/reminders/OpenLinkScreen';

export default function OpenLinkRoute(): ReactElement {
  const { circleId, path } = useLocalSearchParams<{ circleId?: string; path?: string }>();
  return <OpenLinkScreen circleId={circleId} path={path} />;
}
