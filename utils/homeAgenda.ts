import { addDays, type CalendarDate } from './calendarDate';

export const AGENDA_DAY_COUNT = 30;

const MAX_HERO_COUNT = 2;
const TILE_COUNT = 2;
/** With fewer rows, the tiles would only repeat the list right below them. */
const MIN_ROW_COUNT_FOR_TILES = 4;

type AgendaItem = { date: CalendarDate; kind: string; event_id: string | null };

export type HomeAgenda<Item> = {
  /** Today's occurrences, or else the circle's next one. */
  heroes: Item[];
  /** The next occurrence of two kinds other than the heroes', or none. */
  tiles: Item[];
  /** The next 30 days, without today's heroes. */
  rows: Item[];
};

/** The cache may be days old, so past occurrences are dropped here. */
export function selectAgendaItems<Item extends AgendaItem>(
  occurrences: readonly Item[],
  today: CalendarDate,
): Item[] {
  const lastDate = addDays(today, AGENDA_DAY_COUNT);
  return occurrences.filter(({ date }) => date >= today && date <= lastDate);
}

function selectTiles<Item extends AgendaItem>(items: Item[]): Item[] {
  const firstOfEachKind = items.filter(
    (item, index) => items.findIndex(({ kind }) => kind === item.kind) === index,
  );
  return firstOfEachKind.length < TILE_COUNT ? [] : firstOfEachKind.slice(0, TILE_COUNT);
}

/** `occurrences` must be sorted by date. Public holidays have no `event_id` and are never heroes. */
export function buildHomeAgenda<Item extends AgendaItem>(
  occurrences: readonly Item[],
  today: CalendarDate,
): HomeAgenda<Item> {
  const items = selectAgendaItems(occurrences, today);
  const circleItems = items.filter((item) => item.event_id !== null);
  const todayHeroes = circleItems.filter(({ date }) => date === today).slice(0, MAX_HERO_COUNT);
  const heroes = todayHeroes.length > 0 ? todayHeroes : circleItems.slice(0, 1);
  const rows = items.filter((item) => !todayHeroes.includes(item));
  const tileCandidates = rows.filter((item) => heroes.every(({ kind }) => kind !== item.kind));
  return {
    heroes,
    tiles: rows.length < MIN_ROW_COUNT_FOR_TILES ? [] : selectTiles(tileCandidates),
    rows,
  };
}
