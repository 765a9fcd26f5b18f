import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { getErrorMessage } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';

/** The error state of one section, on a screen whose other content has loaded. */
export function RetryRow({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="refresh-outline"
        tint="neutral"
        title={t('common.retry')}
        subtitle={getErrorMessage(error, t)}
        trailing={null}
        onPress={onRetry}
      />
    </ListCard>
  );
}
