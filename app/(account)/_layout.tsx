import type { ReactElement } from 'react';

import { GroupStack } from '@/components/navigation/GroupStack';

export default function AccountLayout(): ReactElement {
  return <GroupStack firstRoute="circles" />;
}
