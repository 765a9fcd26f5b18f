import type { Locale, Translate } from '@/lib/i18n';
import type { DateEvent } from '@/lib/queries/dates';
import type { Occurrence } from '@/lib/queries/occurrences';
import type { DateKind } from '@/services/api';
import { formatCalendarDate } from '@/utils/calendarDate';

import { getOccurrenceKey } from '../OccurrenceRow';

export const YEAR_DAY_COUNT = 365;
export const DATE_FILTERS = ['all', 'birthday', 'anniversary', 'holiday', 'event'] as const;
export type DateFilter = (typeof DATE_FILTERS)[number];

type Row = { key: string; index: number; count: number };

export type DateListItem =
  | { type: 'heading'; key: string; title: string }
  | (Row & { type: 'occurrence'; occurrence: Occurrence })
  | (Row & { type: 'event'; event: DateEvent });

/** A day of death is listed with the anniversaries. */
export function filterByKind<Item extends { kind: DateKind }>(
  items: Item[],
  filter: DateFilter,
): Item[] {
  return items.filter(
    ({ kind }) => filter === 'all' || filter === (kind === 'remembrance' ? 'anniversary' : kind),
  );
}

/** Keeps each event's first occurrence, and every public holiday. */
export function keepNextOccurrences(occurrences: Occurrence[]): Occurrence[] {
  const seenEventIds = new Set<string | null>();
  return occurrences.filter(({ event_id: eventId }) => {
    const isRepeat = eventId !== null && seenEventIds.has(eventId);
    seenEventIds.add(eventId);
    return !isRepeat;
  });
}

export function groupOccurrences(
  occurrences: Occurrence[],
  getKey: (occurrence: Occurrence) => string,
): Map<string, Occurrence[]> {
  const groups = new Map<string, Occurrence[]>();
  for (const occurrence of occurrences) {
    const group = groups.get(getKey(occurrence)) ?? [];
    group.push(occurrence);
    groups.set(getKey(occurrence), group);
  }
  return groups;
}

/** One heading and one card for each month. */
export function buildMonthItems(occurrences: Occurrence[], locale: Locale): DateListItem[] {
  const months = groupOccurrences(occurrences, ({ date }) => date.slice(0, 'YYYY-MM'.length));
  return [...months].flatMap(([month, group]): DateListItem[] => [
    { type: 'heading', key: month, title: formatCalendarDate(group[0].date, 'MMMM YYYY', locale) },
    ...group.map((occurrence, index) => ({
      type: 'occurrence' as const,
      key: getOccurrenceKey(occurrence),
      occurrence,
      index,
      count: group.length,
    })),
  ]);
}

/** Lists the events that have no occurrence in the year ahead, so that they can still be opened. */
export function buildOtherItems(events: DateEvent[], t: Translate): DateListItem[] {
  return (['later', 'past'] as const).flatMap((section): DateListItem[] => {
    const group = events.filter(({ next_occurrences: next }) =>
      section === 'later' ? next.length > 0 : next.length === 0,
    );
    if (group.length === 0) {
      return [];
    }
    return [
      { type: 'heading', key: section, title: t(`dates.list.${section}`) },
      ...group.map((event, index) => ({
        type: 'event' as const,
        key: event.id,
        event,
        index,
        count: group.length,
      })),
    ];
  });
}
