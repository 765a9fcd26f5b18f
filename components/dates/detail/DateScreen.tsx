import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DateEvent } from '@/lib/queries/dates';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';

import { DateEventQueryState } from '../DateEventQueryState';
import { isPersonDateKind } from '../dateKinds';
import { NextDatesCard } from '../NextDatesCard';
import { DateFacts } from './DateFacts';
import { DateHero } from './DateHero';
import { DatePeople } from './DatePeople';
import { DateReminders } from './DateReminders';
import { DeleteDateButton } from './DeleteDateButton';

function DateDetails({ event }: { event: DateEvent }): ReactElement {
  const { t } = useTranslation();
  const refreshCircle = useRefreshCircle();
  const nextDates = event.next_occurrences.map(({ date }) => date);
  const isMoving = event.rule_type !== 'fixed' && nextDates.length > 1;
  const editButton = event.can_edit && (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => router.push(`/date/${event.id}/edit`)}
    />
  );

  return (
    <Screen header={<ScreenHeader action={editButton} />} onRefresh={refreshCircle}>
      <DateHero event={event} />
      <DateFacts event={event} />
      {isMoving && (
        <NextDatesCard
          title={t('dates.detail.nextDates')}
          dates={nextDates}
          note={event.rule_type === 'islamic' ? t('dates.preview.estimated') : undefined}
        />
      )}
      <DatePeople event={event} />
      {nextDates.length > 0 ? (
        <DateReminders event={event} />
      ) : (
        <Banner icon="notifications-off-outline" message={t('dates.detail.noNextDate')} />
      )}
      {!event.can_edit && (
        <Banner icon="lock-closed-outline" message={t('dates.detail.readOnly')} />
      )}
      {event.can_edit && !isPersonDateKind(event.kind) && <DeleteDateButton eventId={event.id} />}
    </Screen>
  );
}

export function DateScreen({ eventId }: { eventId: string }): ReactElement {
  return (
    <DateEventQueryState eventId={eventId}>
      {(event) => <DateDetails event={event} />}
    </DateEventQueryState>
  );
}
