import type { ReactElement } from 'react';

import { QueryState, Screen, ScreenHeader, Skeleton, SkeletonList } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePerson, type Person } from '@/lib/queries/people';

type PersonQueryStateProps = { personId: string; children: (person: Person) => ReactElement };

/** Renders the screen that `children` returns once the person is available. */
export function PersonQueryState({ personId, children }: PersonQueryStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState
      query={usePerson(personId)}
      notFound={{
        title: t('people.person.notFoundTitle'),
        message: t('people.person.notFoundMessage'),
      }}
      skeleton={
        <>
          <Skeleton className="h-28 w-28 self-center rounded-full" />
          <Skeleton className="h-8 w-48 self-center" />
          <Skeleton className="mb-3 w-32 self-center" />
          <SkeletonList rowCount={3} />
        </>
      }
      renderFallback={(state) => <Screen header={<ScreenHeader />}>{state}</Screen>}
    >
      {children}
    </QueryState>
  );
}
