import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard, ListRow, Section, Skeleton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDateEvents, type DateEvent } from '@/lib/queries/dates';
import { usePerson } from '@/lib/queries/people';

import { DateEventRow } from './DateEventRow';
import { isPersonDateKind } from './dateKinds';
import { RetryRow } from './RetryRow';

/** The birthday of someone who has died is hidden unless remembrance is on. */
function isListed(event: DateEvent): boolean {
  return event.next_occurrences.length > 0 || !isPersonDateKind(event.kind);
}

export function PersonDatesSection({ personId }: { personId: string }): ReactElement | null {
  const { t } = useTranslation();
  const person = usePerson(personId).data;
  const query = useDateEvents({ person_id: personId });

  if (!query.data) {
    return (
      <Section title={t('dates.title')}>
        {query.error ? (
          <RetryRow error={query.error} onRetry={() => void query.refetch()} />
        ) : (
          <Skeleton className="h-[68px] rounded-3xl" />
        )}
      </Section>
    );
  }

  const events = query.data.filter(isListed);
  const hasBirthday = query.data.some(({ kind }) => kind === 'birthday');
  const canAddBirthday = !hasBirthday && person?.can_edit && !person.is_deceased;
  if (events.length === 0 && !canAddBirthday) {
    return null;
  }
  return (
    <Section title={t('dates.title')}>
      <ListCard>
        {events.map((event) => (
          <DateEventRow key={event.id} event={event} />
        ))}
        {canAddBirthday && (
          <ListRow
            icon="gift-outline"
            tint="birthday"
            title={t('dates.person.addBirthday')}
            subtitle={t('dates.person.addBirthdayHint')}
            onPress={() => router.push(`/date/new?kind=birthday&personId=${personId}`)}
          />
        )}
      </ListCard>
    </Section>
  );
}
