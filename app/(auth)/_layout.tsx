import type { ReactElement } from 'react';

import { GroupStack } from '@/components/navigation/GroupStack';

export default function AuthLayout(): ReactElement {
  return <GroupStack firstRoute="sign-in" />;
}
