import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard, ListRow, Section, Skeleton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMonthOccurrences, type Occurrence } from '@/lib/queries/occurrences';
import { useToday } from '@/lib/useToday';
import { formatWeekdayAndDate, getDaysBetween, type CalendarDate } from '@/utils/calendarDate';

import { getOccurrenceKey, OccurrenceRow } from '../OccurrenceRow';
import { RetryRow } from '../RetryRow';
import { filterByKind, YEAR_DAY_COUNT, type DateFilter } from './dateListItems';
import { MonthCalendar } from './MonthCalendar';

function DayAgenda(props: { date: CalendarDate; occurrences: Occurrence[] }): ReactElement {
  const { date, occurrences } = props;
  const { t } = useTranslation();
  return (
    <ListCard>
      {occurrences.map((occurrence) => (
        <OccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} />
      ))}
      {occurrences.length === 0 && (
        <ListRow
          icon="add"
          tint="neutral"
          title={t('dates.list.emptyDay')}
          subtitle={t('dates.list.addOnDay')}
          onPress={() => router.push(`/date/new?kind=event&date=${date}`)}
        />
      )}
    </ListCard>
  );
}

type MonthViewProps = {
  filter: DateFilter;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** The year ahead. It stands in for a month that is still loading or is not cached. */
  upcomingOccurrences: Occurrence[];
};

/** The month's calendar and the agenda of its selected day. */
export function MonthView(props: MonthViewProps): ReactElement {
  const { filter, selectedDate, onSelect, upcomingOccurrences } = props;
  const { t, locale } = useTranslation();
  const today = useToday();
  const query = useMonthOccurrences(selectedDate);
  const occurrences = filterByKind(query.data ?? upcomingOccurrences, filter);
  const dayCount = getDaysBetween(today, selectedDate);
  const isDayKnown = query.data !== undefined || (dayCount >= 0 && dayCount <= YEAR_DAY_COUNT);
  const todayAction = { label: t('dates.calendar.backToToday'), onPress: () => onSelect(today) };

  function renderAgenda(): ReactElement {
    if (isDayKnown) {
      const agenda = occurrences.filter(({ date }) => date === selectedDate);
      return <DayAgenda date={selectedDate} occurrences={agenda} />;
    }
    if (query.error) {
      return <RetryRow error={query.error} onRetry={() => void query.refetch()} />;
    }
    return <Skeleton className="h-[68px] rounded-3xl" />;
  }

  return (
    <View className="gap-3">
      <MonthCalendar selectedDate={selectedDate} onSelect={onSelect} occurrences={occurrences} />
      <Section
        title={formatWeekdayAndDate(selectedDate, locale)}
        action={selectedDate === today ? undefined : todayAction}
      >
        {renderAgenda()}
      </Section>
    </View>
  );
}
