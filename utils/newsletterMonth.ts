import dayjs from 'dayjs';

import type { Locale } from '@/constants/locales';

import { formatCalendarDate, type CalendarDate } from './calendarDate';
import { capitalize } from './text';

/** Formats a `YYYY-MM` month: "January 2027". */
export function formatIssueMonth(month: string, locale: Locale): string {
  return capitalize(formatCalendarDate(`${month}-01`, 'MMMM YYYY', locale));
}

/** Returns the 1st of the month after `today`: "1 February", with a no-break space. */
export function formatNextIssueDate(today: CalendarDate, locale: Locale): string {
  return dayjs(today).startOf('month').add(1, 'month').locale(locale).format('D\u00A0MMMM');
}
