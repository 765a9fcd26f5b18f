import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  getHolidays,
  updateHolidaySettings,
  type HolidaySettingsUpdate,
  type HolidaysRead,
} from '@/services/api';

import { circleListKey } from './queryClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useHolidays(year: number): UseQueryResult<HolidaysRead> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: ['circles', circleId, 'holidays', year],
    queryFn: async () =>
      (await getHolidays({ path: { circle_id: circleId }, query: { year } })).data,
    placeholderData: keepPreviousData,
  });
}

/** Stays pending until the screen's own query shows the change. */
export function useUpdateHolidaySettings(): ApiMutation<unknown, HolidaySettingsUpdate> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body: HolidaySettingsUpdate) =>
      updateHolidaySettings({ path: { circle_id: circleId }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['circles', circleId] }),
    invalidates: [circleListKey],
  });
}
