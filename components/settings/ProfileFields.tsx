import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Banner, FormSelectField, FormTextField } from '@/components/ui';
import { getErrorMessage } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { useCountries, useTimeZones } from '@/lib/queries/reference';
import { createTimeZoneOptions } from '@/utils/timeZoneOptions';

import type { ProfileValues } from './useProfileForm';

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { t } = useTranslation();
  const countries = useCountries();
  const timeZones = useTimeZones();
  const [countryCode, timeZoneId] = useWatch({ control, name: ['country', 'time_zone'] });
  const countryOptions = useMemo(
    () => countries.data?.map(({ code, name }) => ({ value: code, label: name })) ?? [],
    [countries.data],
  );
  const timeZoneOptions = useMemo(
    () => createTimeZoneOptions(timeZones.data ?? [], timeZoneId, countryCode),
    [timeZones.data, timeZoneId, countryCode],
  );
  const failedQueries = [countries, timeZones].filter((query) => query.isLoadingError);

  return (
    <>
      <FormTextField
        control={control}
        name="display_name"
        label={t('settings.profile.nameLabel')}
        hint={t('settings.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {failedQueries.length > 0 && (
        <Banner
          title={t('settings.profile.listsFailed')}
          message={getErrorMessage(failedQueries[0].error, t)}
          action={{
            label: t('common.retry'),
            onPress: () => failedQueries.forEach((query) => void query.refetch()),
          }}
        />
      )}
      <FormSelectField
        control={control}
        name="country"
        label={t('settings.profile.countryLabel')}
        hint={t('settings.profile.countryHint')}
        options={countryOptions}
        isSearchable
      />
      <FormSelectField
        control={control}
        name="time_zone"
        label={t('settings.profile.timeZoneLabel')}
        hint={t('settings.profile.timeZoneHint')}
        options={timeZoneOptions}
        isSearchable
      />
    </>
  );
}
