import type { ReactElement } from 'react';

import { QueryState, Screen, ScreenHeader, Skeleton, SkeletonList } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDateEvent, type DateEvent } from '@/lib/queries/dates';

type DateEventQueryStateProps = { eventId: string; children: (event: DateEvent) => ReactElement };

/** Renders the screen that `children` returns once the event is available. */
export function DateEventQueryState({ eventId, children }: DateEventQueryStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState
      query={useDateEvent(eventId)}
      notFound={{ title: t('dates.detail.notFound'), message: t('dates.detail.notFoundMessage') }}
      skeleton={
        <>
          <Skeleton className="h-24 w-24 self-center rounded-full" />
          <Skeleton className="mb-3 h-8 w-48 self-center" />
          <SkeletonList rowCount={3} />
        </>
      }
      renderFallback={(state) => <Screen header={<ScreenHeader />}>{state}</Screen>}
    >
      {children}
    </QueryState>
  );
}
