import { useMemo } from 'react';

import { useUpcomingOccurrences } from '@/lib/queries/occurrences';
import { useToday } from '@/lib/useToday';
import { getDaysBetween } from '@/utils/calendarDate';
import { selectAgendaItems } from '@/utils/homeAgenda';

/** Day counts by person ID, for living people with a birthday in the next 30 days. */
export type DaysUntilBirthdays = Map<string, number>;

/** Reads occurrences rather than birth dates, because a birthday can follow a lunar calendar. */
export function useDaysUntilBirthdays(): DaysUntilBirthdays {
  const today = useToday();
  const { data: occurrences } = useUpcomingOccurrences();
  return useMemo(() => {
    const daysUntil: DaysUntilBirthdays = new Map();
    for (const occurrence of selectAgendaItems(occurrences ?? [], today)) {
      if (occurrence.person_id && occurrence.kind === 'birthday' && !occurrence.is_remembrance) {
        daysUntil.set(occurrence.person_id, getDaysBetween(today, occurrence.date));
      }
    }
    return daysUntil;
  }, [occurrences, today]);
}
