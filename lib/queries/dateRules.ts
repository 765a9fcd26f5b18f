import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  deriveLunarRules,
  listDatePresets,
  previewDates,
  type DatePresetRead,
  type LunarRulesRead,
} from '@/services/api';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Rule } from '@/utils/rule';

/** The next three dates of `rule`. The previous answer stays while a new one loads. */
export function useDatePreview(rule: Rule, fromDate: CalendarDate): UseQueryResult<CalendarDate[]> {
  return useQuery({
    queryKey: ['datePreview', rule, fromDate],
    queryFn: async ({ signal }) =>
      (await previewDates({ body: { ...rule, from_date: fromDate }, signal })).data.dates,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}

export function useLunarRules(date: CalendarDate | null): UseQueryResult<LunarRulesRead> {
  return useQuery({
    queryKey: ['lunarRules', date],
    queryFn: date
      ? async () => (await deriveLunarRules({ query: { gregorian_date: date } })).data
      : skipToken,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}

export function useDatePresets(): UseQueryResult<DatePresetRead[]> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: ['circles', circleId, 'datePresets'],
    queryFn: async () => (await listDatePresets({ path: { circle_id: circleId } })).data,
  });
}
