import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCountries } from '@/lib/queries/reference';
import { useActiveCircle } from '@/lib/session/activeCircle';

/** Opens the Holidays screen. It belongs inside a ListCard. */
export function HolidaysRow(): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const country = useCountries().data?.find(({ code }) => code === circle.country);
  return (
    <ListRow
      icon="sparkles-outline"
      tint="holiday"
      title={t('holidays.rowTitle')}
      subtitle={circle.holidays_on ? country?.name : t('holidays.off')}
      onPress={() => router.push('/holidays')}
    />
  );
}
