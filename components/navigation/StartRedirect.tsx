import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useStartRoute } from '@/lib/session/useAccess';

/** An unguarded target for code that cannot know which routes are open to the user. */
export function StartRedirect(): ReactElement {
  return <Redirect href={useStartRoute()} />;
}
