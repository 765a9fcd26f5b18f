import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCommitProgress } from '@/lib/queries/imports';

import { ImportProgress } from './ImportProgress';

export function CommitProgress({ importId }: { importId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: fraction = 0 } = useCommitProgress(importId);
  return (
    <Screen>
      <ImportProgress
        title={t('imports.committing.title')}
        message={t('imports.committing.message')}
        progress={fraction > 0 ? fraction : undefined}
      />
    </Screen>
  );
}
