import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { HolidaysRow } from '@/components/holidays/HolidaysRow';
import {
  EmptyState,
  ListCard,
  ListCardItem,
  ScreenList,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDateEvents } from '@/lib/queries/dates';
import type { Occurrence } from '@/lib/queries/occurrences';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';
import { useToday } from '@/lib/useToday';
import { formatRelativeDay, getDaysBetween } from '@/utils/calendarDate';

import { DateEventRow } from '../DateEventRow';
import { OccurrenceRow } from '../OccurrenceRow';
import {
  buildMonthItems,
  buildOtherItems,
  filterByKind,
  keepNextOccurrences,
  type DateFilter,
  type DateListItem,
} from './dateListItems';
import { MonthView } from './MonthView';

const MAX_COUNTDOWN_DAYS = 14;

export function openNewDate(filter: DateFilter): void {
  router.push(filter === 'all' ? '/date/new' : `/date/new?kind=${filter}`);
}

function DateListRow({ item }: { item: DateListItem }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (item.type === 'heading') {
    return (
      <Text variant="label" role="heading" className="px-1 pb-2 pt-4">
        {item.title}
      </Text>
    );
  }
  if (item.type === 'event') {
    return (
      <ListCardItem index={item.index} count={item.count}>
        <DateEventRow event={item.event} />
      </ListCardItem>
    );
  }
  const dayCount = getDaysBetween(today, item.occurrence.date);
  const note = dayCount <= MAX_COUNTDOWN_DAYS ? formatRelativeDay(dayCount, t) : undefined;
  return (
    <ListCardItem index={item.index} count={item.count}>
      <OccurrenceRow occurrence={item.occurrence} variant="dated" note={note} />
    </ListCardItem>
  );
}

type DateListProps = { filter: DateFilter; occurrences: Occurrence[] };

export function DateList({ filter, occurrences }: DateListProps): ReactElement {
  const { t, locale } = useTranslation();
  const today = useToday();
  const refreshCircle = useRefreshCircle();
  const [selectedDate, setSelectedDate] = useState(today);
  const { data: events } = useDateEvents({ kind: ['anniversary', 'holiday', 'event'] });
  const hasOccurrences = filterByKind(occurrences, filter).length > 0;
  const isTodayInAgenda = selectedDate === today;

  const items = useMemo(() => {
    const upcomingEventIds = new Set(occurrences.map(({ event_id }) => event_id));
    const otherEvents = (events ?? []).filter(({ id }) => !upcomingEventIds.has(id));
    const nextOccurrences = keepNextOccurrences(filterByKind(occurrences, filter)).filter(
      ({ date }) => date !== today || !isTodayInAgenda,
    );
    return [
      ...buildMonthItems(nextOccurrences, locale),
      ...buildOtherItems(filterByKind(otherEvents, filter), t),
    ];
  }, [occurrences, events, filter, today, isTodayInAgenda, locale, t]);

  const holidaysCard = (filter === 'all' || filter === 'holiday') && (
    <ListCard className="mt-5">
      <HolidaysRow />
    </ListCard>
  );
  const isEmpty = !hasOccurrences && items.length === 0;
  const header = isEmpty ? (
    <EmptyState
      icon="calendar-outline"
      title={t(`dates.list.emptyTitles.${filter}`)}
      message={t('dates.list.emptyMessage')}
      action={{ label: t('dates.add'), onPress: () => openNewDate(filter) }}
      className="pt-12"
    />
  ) : (
    <View className="gap-3">
      <MonthView
        filter={filter}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
        upcomingOccurrences={occurrences}
      />
      {items.at(1)?.type === 'occurrence' && (
        <View className="-mb-4">
          <SectionHeader title={t('dates.list.comingUp')} />
        </View>
      )}
    </View>
  );

  return (
    <ScreenList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <DateListRow item={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={<>{holidaysCard}</>}
      onRefresh={refreshCircle}
    />
  );
}
