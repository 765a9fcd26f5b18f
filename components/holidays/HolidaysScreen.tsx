import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useHolidays } from '@/lib/queries/holidays';
import { useToday } from '@/lib/useToday';

import { HolidaySettings } from './HolidaySettings';
import { HolidayYear } from './HolidayYear';

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(dayjs(useToday()).year());
  const query = useHolidays(year);

  return (
    <Screen header={<ScreenHeader title={t('holidays.title')} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(holidays) => (
          <>
            <HolidaySettings holidays={holidays} />
            <HolidayYear holidays={holidays} onYearChange={setYear} />
            <Button
              variant="secondary"
              icon="add"
              label={t('holidays.addOwn')}
              onPress={() => router.push('/date/new?kind=holiday')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
