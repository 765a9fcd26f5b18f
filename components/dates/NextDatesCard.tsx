import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatCalendarDate, type CalendarDate } from '@/utils/calendarDate';

type NextDatesCardProps = {
  title: string;
  dates?: CalendarDate[];
  note?: string;
  children?: ReactNode;
};

export function NextDatesCard({
  title,
  dates = [],
  note,
  children,
}: NextDatesCardProps): ReactElement {
  const { locale } = useTranslation();
  const monthTemplate = dates.length > 1 ? 'D MMM' : 'D MMMM';
  return (
    <Card tint="event" className="gap-1.5">
      <Text variant="label">{title}</Text>
      {dates.length > 0 && (
        <View aria-live="polite" className="flex-row flex-wrap justify-between gap-x-3 gap-y-1.5">
          {dates.map((date) => (
            <View
              key={date}
              accessible
              role="group"
              aria-label={formatCalendarDate(date, 'D MMMM YYYY', locale)}
            >
              <Text variant="name">{formatCalendarDate(date, monthTemplate, locale)}</Text>
              <Text variant="secondary">{formatCalendarDate(date, 'YYYY · ddd', locale)}</Text>
            </View>
          ))}
        </View>
      )}
      {note ? <Text variant="secondary">{note}</Text> : null}
      {children}
    </Card>
  );
}
