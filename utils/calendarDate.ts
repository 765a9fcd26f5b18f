import dayjs from 'dayjs';
import 'dayjs/locale/ru';
import updateLocale from 'dayjs/plugin/updateLocale';

import type { Locale, Translate } from '@/constants/locales';

import { capitalize } from './text';

// dayjs abbreviates Russian weekdays to three letters («чтв»), which Russian calendars do not.
dayjs.extend(updateLocale);
dayjs.updateLocale('ru', { weekdaysShort: ['вс', 'пн', 'вт', 'ср', 'чт', 'пт', 'сб'] });

/** A `YYYY-MM-DD` string. It has no time zone, and two of them compare as strings. */
export type CalendarDate = string;

/** A leap year, for formatting and validating a day whose year is unknown. */
export const PLACEHOLDER_YEAR = 2000;

/** Returns the date that `instant` has in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Negative when `toDate` is earlier. Both are parsed as UTC, so clock changes have no effect. */
export function getDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return dayjs(new Date(toDate)).diff(new Date(fromDate), 'hour') / 24;
}

/** `template` uses dayjs tokens. In Russian, `D MMMM` declines the month: «11 января». */
export function formatCalendarDate(date: CalendarDate, template: string, locale: Locale): string {
  return dayjs(date).locale(locale).format(template);
}

/** "Monday, 11 January" */
export function formatWeekdayAndDate(date: CalendarDate, locale: Locale): string {
  return capitalize(formatCalendarDate(date, 'dddd, D MMMM', locale));
}

/** `month` is 1 to 12. The result is in the nominative, lowercase in Russian. */
export function formatMonth(month: number, locale: Locale, template = 'MMMM'): string {
  return dayjs(new Date(PLACEHOLDER_YEAR, month - 1))
    .locale(locale)
    .format(template);
}

/** "11 January". `month` is 1 to 12. */
export function formatDayAndMonth(month: number, day: number, locale: Locale): string {
  return dayjs(new Date(PLACEHOLDER_YEAR, month - 1, day))
    .locale(locale)
    .format('D MMMM');
}

/** `month` is 1 to 12. */
export function getDaysInMonth(month: number, year = PLACEHOLDER_YEAR): number {
  return new Date(year, month, 0).getDate();
}

/** "today", "tomorrow" or "in 3 days", in lowercase. */
export function formatRelativeDay(dayCount: number, t: Translate): string {
  if (dayCount === 0) {
    return t('ui.relativeDay.today');
  }
  if (dayCount === 1) {
    return t('ui.relativeDay.tomorrow');
  }
  return t('ui.relativeDay.inDays', { count: dayCount });
}
