import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from '@/lib/i18n';
import { listCountries, listTimeZones, type CountryRead, type TimeZoneRead } from '@/services/api';

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useCountries(): UseQueryResult<CountryRead[]> {
  const { locale } = useTranslation();
  return useQuery({
    queryKey: ['reference', 'countries', locale],
    queryFn: async ({ signal }) => (await listCountries({ query: { locale }, signal })).data,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}

export function useTimeZones(): UseQueryResult<TimeZoneRead[]> {
  const { locale } = useTranslation();
  return useQuery({
    queryKey: ['reference', 'timeZones', locale],
    queryFn: async ({ signal }) => (await listTimeZones({ query: { locale }, signal })).data,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
