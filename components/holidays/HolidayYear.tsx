import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayColumn } from '@/components/dates/OccurrenceRow';
import { Banner, IconButton, ListCard, ListRow, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { HolidaysRead } from '@/services/api';
import { formatCalendarDate } from '@/utils/calendarDate';
import { capitalize } from '@/utils/text';

type HolidayYearProps = { holidays: HolidaysRead; onYearChange: (year: number) => void };

export function HolidayYear({ holidays, onYearChange }: HolidayYearProps): ReactElement {
  const { t, locale } = useTranslation();
  const { year, items } = holidays;

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center">
        <Text variant="section" role="heading" aria-live="polite" className="flex-1">
          {t('holidays.yearTitle', { year })}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-back"
          color="primary"
          label={t('holidays.previousYear')}
          onPress={() => onYearChange(year - 1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          color="primary"
          label={t('holidays.nextYear')}
          onPress={() => onYearChange(year + 1)}
        />
      </View>
      {items.length === 0 ? (
        <Banner message={t(holidays.country ? 'holidays.noData' : 'holidays.noCountry')} />
      ) : (
        <>
          {!holidays.is_translated && (
            <Banner icon="language-outline" message={t('holidays.notTranslated')} />
          )}
          <ListCard>
            {items.map(({ date, name }) => (
              <ListRow
                key={`${date} ${name}`}
                leading={<DayColumn date={date} captionTemplate="MMM" />}
                title={name}
                subtitle={capitalize(formatCalendarDate(date, 'dddd', locale))}
              />
            ))}
          </ListCard>
        </>
      )}
    </View>
  );
}
