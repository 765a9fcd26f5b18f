import { z } from 'zod';

import type { Translate } from '@/constants/locales';

const MINUTES_PER_DAY = 24 * 60;
export const MAX_DURATION_DAYS = 7;

const draftSchema = z.object({
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  endDayOffset: z.number(),
});

/** Users pick an end time (`HH:mm`), while the server stores a duration. */
export type ScheduleDraft = z.infer<typeof draftSchema>;
export type Schedule = { start_time: string | null; duration_min: number | null };

function parseMinutes(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function formatMinutes(minuteCount: number): string {
  const parts = [Math.floor(minuteCount / 60) % 24, minuteCount % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function toScheduleDraft({ start_time, duration_min }: Partial<Schedule>): ScheduleDraft {
  if (!start_time) {
    return { startTime: null, endTime: null, endDayOffset: 0 };
  }
  const start = parseMinutes(start_time);
  const end = start + (duration_min ?? 0);
  return {
    startTime: formatMinutes(start),
    endTime: duration_min ? formatMinutes(end) : null,
    endDayOffset: Math.floor(end / MINUTES_PER_DAY),
  };
}

function parseScheduleDraft({ startTime, endTime, endDayOffset }: ScheduleDraft): Schedule {
  if (!startTime || !endTime) {
    return { start_time: startTime, duration_min: null };
  }
  const end = endDayOffset * MINUTES_PER_DAY + parseMinutes(endTime);
  return { start_time: startTime, duration_min: end - parseMinutes(startTime) };
}

function isDurationValid({ duration_min: duration }: Schedule): boolean {
  return duration === null || (duration >= 1 && duration <= MAX_DURATION_DAYS * MINUTES_PER_DAY);
}

/** Moves the end with the start, so that the duration stays. */
export function changeStartTime(draft: ScheduleDraft, startTime: string): ScheduleDraft {
  const schedule = parseScheduleDraft(draft);
  return isDurationValid(schedule)
    ? toScheduleDraft({ ...schedule, start_time: startTime })
    : { ...draft, startTime };
}

function getEarliestEndDayOffset({ startTime, endTime }: ScheduleDraft): number {
  return startTime && endTime && endTime < startTime ? 1 : 0;
}

/** The end day follows `endTime` across midnight, unless the user chose a later day. */
export function changeEndTime(draft: ScheduleDraft, endTime: string): ScheduleDraft {
  const changedDraft = { ...draft, endTime };
  if (draft.endDayOffset > getEarliestEndDayOffset(draft)) {
    return changedDraft;
  }
  return { ...changedDraft, endDayOffset: getEarliestEndDayOffset(changedDraft) };
}

export function createScheduleSchema(t: Translate): z.ZodType<Schedule, ScheduleDraft> {
  return draftSchema
    .transform(parseScheduleDraft)
    .refine(isDurationValid, t('dates.editor.problems.duration'));
}

export function formatEndDay(endDayOffset: number, t: Translate): string {
  if (endDayOffset === 0) {
    return t('dates.endDays.same');
  }
  return endDayOffset === 1
    ? t('dates.endDays.next')
    : t('dates.endDays.later', { count: endDayOffset });
}

/** "13:00–16:00" or "22:00–02:00, the next day". Empty for an all-day event. */
export function formatSchedule(schedule: Schedule, t: Translate): string {
  const { startTime, endTime, endDayOffset } = toScheduleDraft(schedule);
  const times = [startTime, endTime].filter(Boolean).join('–');
  return endDayOffset > 0 ? `${times}, ${formatEndDay(endDayOffset, t).toLowerCase()}` : times;
}
