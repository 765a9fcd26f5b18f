import type { DateEventRead, OccurrenceRead } from '@/services/api';

/** Returns an occurrence of the picnic as the API does, with `overrides` applied. */
export function createTestOccurrence(overrides: Partial<OccurrenceRead> = {}): OccurrenceRead {
  return {
    event_id: 'picnic',
    date: '2027-05-30',
    label: 'Picnic',
    detail: 'Event',
    kind: 'event',
    is_remembrance: false,
    person_id: null,
    kinship_label: null,
    years: null,
    start_time: null,
    ends_at: null,
    is_muted: false,
    ...overrides,
  };
}

/** Returns a picnic on the last Sunday of May as the API does, with `overrides` applied. */
export function createTestDateEvent(overrides: Partial<DateEventRead> = {}): DateEventRead {
  return {
    id: 'picnic',
    version: 1,
    kind: 'event',
    title: 'Picnic',
    rule_type: 'nth_weekday',
    rule: { month: 5, weekday: 7, n: -1 },
    person_id: null,
    relation_id: null,
    start_time: null,
    duration_min: null,
    time_zone: null,
    base_year: null,
    year_precision: 'year',
    offsets_days: [3, 0],
    can_edit: true,
    is_muted: false,
    next_occurrences: [createTestOccurrence()],
    ...overrides,
  };
}
