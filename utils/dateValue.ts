import type { Locale, Translate } from '@/constants/locales';

import { formatDayAndMonth, formatMonth, type CalendarDate } from './calendarDate';

/** A calendar date that may be only partly known. `day` precision may have no year. */
export type DateValue = {
  precision: 'day' | 'month' | 'year' | 'approx_year';
  year?: number | null;
  month?: number | null;
  day?: number | null;
};

export function toDateValue(date: CalendarDate): DateValue {
  const [year, month, day] = date.split('-').map(Number);
  return { precision: 'day', year, month, day };
}

/** "1937" or "around 1934". Empty when the year is unknown. */
export function formatDateValueYear({ precision, year }: DateValue, t: Translate): string {
  if (!year) {
    return '';
  }
  return precision === 'approx_year' ? t('ui.dateValue.around', { year }) : String(year);
}

/** "11 January 1937", "11 January", "January 1937", "1937" or "around 1934". */
export function formatDateValue(value: DateValue, t: Translate, locale: Locale): string {
  const year = formatDateValueYear(value, t);
  if (!value.month) {
    return year;
  }
  const withinYear = value.day
    ? formatDayAndMonth(value.month, value.day, locale)
    : formatMonth(value.month, locale);
  return `${withinYear} ${year}`.trim();
}

/** Returns true only if the parts known in both values prove the order. */
export function isDateValueBefore(first: DateValue, second: DateValue): boolean {
  for (const part of ['year', 'month', 'day'] as const) {
    const firstPart = first[part];
    const secondPart = second[part];
    if (!firstPart || !secondPart) {
      return false;
    }
    if (firstPart !== secondPart) {
      return firstPart < secondPart;
    }
  }
  return false;
}
