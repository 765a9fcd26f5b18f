import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  EmptyState,
  IconButton,
  ListCard,
  QueryState,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCircles } from '@/lib/queries/circles';
import { useOptionalActiveCircle } from '@/lib/session/activeCircle';
import { useOpenCircle } from '@/lib/session/useOpenCircle';
import type { CircleRead } from '@/services/api';

import { AddCircleActions } from './AddCircleActions';
import { CircleRow } from './CircleRow';

function CircleList({ circles }: { circles: CircleRead[] }): ReactElement {
  const { t } = useTranslation();
  const openCircle = useOpenCircle();
  if (circles.length === 0) {
    return <EmptyState title={t('circles.emptyTitle')} message={t('circles.emptyMessage')} />;
  }
  return (
    <ListCard>
      {circles.map((circle) => (
        <CircleRow key={circle.id} circle={circle} onPress={() => openCircle(circle.id)} />
      ))}
    </ListCard>
  );
}

export function CirclesScreen(): ReactElement {
  const { t } = useTranslation();
  const circlesQuery = useCircles();
  const activeCircle = useOptionalActiveCircle();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('circles.title')}
          navigation={activeCircle ? 'back' : 'none'}
          action={
            <IconButton
              icon="settings-outline"
              label={t('common.tabs.settings')}
              onPress={() => router.push('/account')}
            />
          }
        />
      }
      onRefresh={circlesQuery.refetch}
      footer={<AddCircleActions onNavigate={router.push} />}
    >
      <QueryState query={circlesQuery}>{(circles) => <CircleList circles={circles} />}</QueryState>
    </Screen>
  );
}
