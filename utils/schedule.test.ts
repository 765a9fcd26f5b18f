import { translators } from '@/lib/i18n/translators';

import {
  changeEndTime,
  changeStartTime,
  createScheduleSchema,
  formatSchedule,
  toScheduleDraft,
} from './schedule';

const schema = createScheduleSchema(translators.en);
const AFTERNOON = { startTime: '13:00', endTime: '16:00', endDayOffset: 0 };

it.each([1, 180, 1440, 10080])('keeps a duration of %i minutes through the form', (duration) => {
  const draft = toScheduleDraft({ start_time: '22:30:00', duration_min: duration });

  expect(schema.parse(draft)).toEqual({ start_time: '22:30', duration_min: duration });
});

it.each([
  ['13:00', 0],
  ['13:01', 7],
])('rejects an end at %s, %i days after a start at 13:00', (endTime, endDayOffset) => {
  expect(schema.safeParse({ startTime: '13:00', endTime, endDayOffset }).success).toBe(false);
});

it('says when an event ends after midnight', () => {
  expect(formatSchedule({ start_time: '22:00:00', duration_min: 240 }, translators.en)).toBe(
    '22:00–02:00, ends the next day',
  );
});

it('keeps the duration when the start moves', () => {
  expect(changeStartTime(AFTERNOON, '22:30')).toEqual({
    startTime: '22:30',
    endTime: '01:30',
    endDayOffset: 1,
  });
});

it('ends on the next day when the end time is before the start time', () => {
  expect(changeEndTime(AFTERNOON, '04:00').endDayOffset).toBe(1);
});

it('returns to the same day when such an end time is corrected', () => {
  const overnight = changeEndTime(AFTERNOON, '04:00');

  expect(changeEndTime(overnight, '16:00')).toEqual(AFTERNOON);
});

it('keeps an end day that the user chose', () => {
  const weekend = { ...AFTERNOON, endDayOffset: 1 };

  expect(changeEndTime(weekend, '18:00').endDayOffset).toBe(1);
});
