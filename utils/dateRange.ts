import dayjs from 'dayjs';

import { toCalendarDate, type CalendarDate } from './calendarDate';

/** Both bounds are inclusive. */
export type DateRange = { fromDate: CalendarDate; toDate: CalendarDate };

export function getMonthRange(date: CalendarDate): DateRange {
  return {
    fromDate: toCalendarDate(dayjs(date).startOf('month').toDate()),
    toDate: toCalendarDate(dayjs(date).endOf('month').toDate()),
  };
}

export function getFirstDayOfMonth(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(dayjs(date).startOf('month').add(monthOffset, 'month').toDate());
}
