import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';

import type { ProblemText } from './describeImport';

export function ProblemRow({ title, reason, isExpected }: ProblemText): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={reason}
      icon={isExpected ? 'archive-outline' : 'alert-circle-outline'}
      tint={isExpected ? 'neutral' : 'birthday'}
    />
  );
}
