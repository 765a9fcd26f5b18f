import { addDays, formatCalendarDate, formatWeekdayAndDate, getDaysBetween } from './calendarDate';

it('adds days across a year boundary', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

it.each([
  ['2027-03-01', '2027-04-01', 31],
  ['2027-01-11', '2027-01-10', -1],
])('counts the days from %s to %s', (fromDate, toDate, expectedDayCount) => {
  expect(getDaysBetween(fromDate, toDate)).toBe(expectedDayCount);
});

it('capitalizes the Russian weekday and declines the month', () => {
  expect(formatWeekdayAndDate('2027-01-11', 'ru')).toBe('Понедельник, 11 января');
});

it('abbreviates a Russian weekday to two letters', () => {
  expect(formatCalendarDate('2027-01-14', 'ddd', 'ru')).toBe('чт');
});
