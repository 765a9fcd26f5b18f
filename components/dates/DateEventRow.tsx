import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DateEvent } from '@/lib/queries/dates';
import { formatCalendarDate } from '@/utils/calendarDate';
import { joinDetails } from '@/utils/text';

import { getOccurrenceAppearance } from './dateKinds';

/** A stored date with its next occurrence, which may be years away or may not exist. */
export function DateEventRow({ event }: { event: DateEvent }): ReactElement {
  const { t, locale } = useTranslation();
  const next = event.next_occurrences.at(0);
  const date = next?.date ?? event.rule.date;

  return (
    <ListRow
      {...getOccurrenceAppearance(next ?? event)}
      title={next?.label ?? event.title}
      subtitle={joinDetails([
        next?.detail ?? t(`dates.kinds.${event.kind}`),
        date && formatCalendarDate(date, 'D MMMM YYYY', locale),
      ])}
      onPress={() => router.push(`/date/${event.id}`)}
    />
  );
}
