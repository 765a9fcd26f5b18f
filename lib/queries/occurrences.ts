import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useActiveCircle } from '@/lib/session/activeCircle';
import { useToday } from '@/lib/useToday';
import { listOccurrences, type OccurrenceRead } from '@/services/api';
import { addDays, type CalendarDate } from '@/utils/calendarDate';
import { getMonthRange, type DateRange } from '@/utils/dateRange';

export type Occurrence = OccurrenceRead;

const UPCOMING_DAY_COUNT = 60;

export function getOccurrencesKey(circleId: string): QueryKey {
  return ['circles', circleId, 'occurrences'];
}

/** A no-break space keeps «90 лет» on one line. */
export function formatOccurrenceLabel({ label }: Occurrence): string {
  return label.replace(/(\d) /g, '$1\u00a0');
}

async function fetchOccurrences(circleId: string, range: DateRange): Promise<Occurrence[]> {
  const { data } = await listOccurrences({
    path: { circle_id: circleId },
    query: { from_date: range.fromDate, to_date: range.toDate },
  });
  return data.map((item) => ({ ...item, label: formatOccurrenceLabel(item) }));
}

/**
 * Occurrences from today on. The key holds no date, so yesterday's cached list still serves
 * offline, less the days that have passed.
 */
export function useUpcomingOccurrences(
  dayCount = UPCOMING_DAY_COUNT,
): UseQueryResult<Occurrence[]> {
  const { id: circleId } = useActiveCircle();
  const today = useToday();
  return useQuery({
    queryKey: [...getOccurrencesKey(circleId), 'upcoming', dayCount],
    queryFn: () =>
      fetchOccurrences(circleId, { fromDate: today, toDate: addDays(today, dayCount) }),
    select: useCallback(
      (occurrences: Occurrence[]) => occurrences.filter(({ date }) => date >= today),
      [today],
    ),
  });
}

/** Occurrences in the month that contains `date`. */
export function useMonthOccurrences(date: CalendarDate): UseQueryResult<Occurrence[]> {
  const { id: circleId } = useActiveCircle();
  const range = getMonthRange(date);
  return useQuery({
    queryKey: [...getOccurrencesKey(circleId), 'month', range.fromDate],
    queryFn: () => fetchOccurrences(circleId, range),
  });
}
