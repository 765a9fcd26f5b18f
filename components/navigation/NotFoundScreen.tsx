import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useStartRoute } from '@/lib/session/useAccess';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const startRoute = useStartRoute();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        tint="neutral"
        title={t('common.pageNotFound.title')}
        message={t('common.pageNotFound.description')}
        action={{
          label: t('common.pageNotFound.action'),
          onPress: () => router.dismissTo(startRoute),
        }}
      />
    </Screen>
  );
}
