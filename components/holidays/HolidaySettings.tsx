import { useMemo, type ReactElement } from 'react';

import { Banner, ListCard, ListRow, OptionSheet, SwitchRow, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useUpdateHolidaySettings } from '@/lib/queries/holidays';
import { useCountries } from '@/lib/queries/reference';
import type { HolidaysRead } from '@/services/api';

const WHOLE_COUNTRY = '';
const MAX_REGIONS_WITHOUT_SEARCH = 10;

export function HolidaySettings({ holidays }: { holidays: HolidaysRead }): ReactElement {
  const { t } = useTranslation();
  const { data: countries } = useCountries();
  const update = useUpdateHolidaySettings();
  const countrySheet = useSheet();
  const regionSheet = useSheet();
  const { country, region, regions, can_edit: canEdit } = holidays;
  const pendingValue = update.isPending ? update.variables?.holidays_on : undefined;
  const countryOptions = useMemo(
    () => (countries ?? []).map(({ code, name }) => ({ value: code, label: name })),
    [countries],
  );
  const regionOptions = [
    { value: WHOLE_COUNTRY, label: t('holidays.wholeCountry') },
    ...regions.map(({ code, name }) => ({ value: code, label: name })),
  ];
  const countryName = countryOptions.find(({ value }) => value === country)?.label ?? country;
  const regionName = regions.find(({ code }) => code === region)?.name;

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="sparkles-outline"
          tint="holiday"
          title={t('holidays.show')}
          subtitle={t('holidays.showHint')}
          value={pendingValue ?? holidays.holidays_on}
          isDisabled={!canEdit}
          onChange={(isOn) => update.mutate({ holidays_on: isOn })}
        />
        <ListRow
          icon="earth-outline"
          tint="event"
          title={t('holidays.country')}
          subtitle={countryName ?? t('ui.choose')}
          onPress={canEdit ? countrySheet.open : undefined}
        />
        {regions.length > 0 && (
          <ListRow
            icon="location-outline"
            tint="birthday"
            title={t('holidays.region')}
            subtitle={regionName ?? t('holidays.regionHint')}
            onPress={canEdit ? regionSheet.open : undefined}
          />
        )}
      </ListCard>
      {!canEdit && (
        <Banner icon="lock-closed-outline" message={t('holidays.errors.holidays_editor_only')} />
      )}
      <OptionSheet
        sheet={countrySheet}
        title={t('holidays.country')}
        options={countryOptions}
        isSearchable
        value={country}
        onChange={(code) => update.mutate({ country: code })}
      />
      <OptionSheet
        sheet={regionSheet}
        title={t('holidays.region')}
        options={regionOptions}
        isSearchable={regions.length > MAX_REGIONS_WITHOUT_SEARCH}
        value={region ?? WHOLE_COUNTRY}
        onChange={(code) => update.mutate({ region: code || null })}
      />
    </>
  );
}
