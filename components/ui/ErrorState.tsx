import type { ReactElement } from 'react';

import { getErrorMessage, getErrorStatus, isOfflineError } from '@/lib/errors';
import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';

import { EmptyState } from './EmptyState';

export type NotFoundText = { title?: string; message?: string };

function NotFoundState({ title, message }: NotFoundText): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="leaf-outline"
      tint="neutral"
      title={title ?? t('ui.notFound.title')}
      message={message ?? t('ui.notFound.message')}
      action={{ label: t('ui.goBack'), onPress: goBack }}
    />
  );
}

export function NotAllowedState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tint="neutral"
      title={t('ui.notAllowedTitle')}
      message={message}
      action={{ label: t('ui.goBack'), onPress: goBack }}
    />
  );
}

function OfflineState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tint="neutral"
      title={t('ui.offline.title')}
      message={t('ui.offline.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

type ErrorStateProps = { error: unknown; onRetry: () => void; notFound?: NotFoundText };

/** Offers a retry, except for 403 and 404, which a retry cannot fix. */
export function ErrorState({ error, onRetry, notFound }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const status = getErrorStatus(error);
  if (isOfflineError(error)) {
    return <OfflineState onRetry={onRetry} />;
  }
  if (status === 404) {
    return <NotFoundState {...notFound} />;
  }
  if (status === 403) {
    return <NotAllowedState message={getErrorMessage(error, t)} />;
  }
  return (
    <EmptyState
      icon="rainy-outline"
      tint="holiday"
      title={t('ui.errorTitle')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
