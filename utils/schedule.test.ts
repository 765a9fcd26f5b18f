import { translators } from '@/lib/i18n/translators';

import { createScheduleSchema, formatSchedule, toScheduleDraft } from './schedule';

const schema = createScheduleSchema(translators.en);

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
