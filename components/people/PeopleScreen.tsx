import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CircleHeader } from '@/components/circles/CircleHeader';
import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePeople } from '@/lib/queries/people';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';
import { useIsLargeText } from '@/lib/useIsLargeText';

import { FirstSteps } from './FirstSteps';
import { PeopleList } from './PeopleList';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePeople();
  const refreshCircle = useRefreshCircle();
  const count = query.data?.length ?? 0;
  // The header is fixed, so with large text a subtitle would leave little room for the list.
  const isLargeText = useIsLargeText();

  const header = (
    <CircleHeader
      title={t('people.title')}
      subtitle={count > 0 && !isLargeText ? t('people.count', { count }) : undefined}
      action={
        <IconButton
          icon="person-add-outline"
          label={t('people.add')}
          onPress={() => router.push('/person/new')}
        />
      }
    />
  );

  return (
    <Screen header={header} isScrollable={count === 0} onRefresh={refreshCircle}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton className="h-[54px]" />
            <SkeletonList rowCount={7} />
          </>
        }
      >
        {(people) =>
          people.length > 0 ? (
            <PeopleList people={people} onRefresh={refreshCircle} />
          ) : (
            <EmptyState title={t('people.empty.title')} message={t('people.empty.message')}>
              <FirstSteps />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
