import { z } from 'zod';

import type { Translate } from '@/constants/locales';

import { getDaysInMonth } from './calendarDate';
import type { DateValue } from './dateValue';

const draftSchema = z.object({
  day: z.string(),
  month: z.number().nullable(),
  year: z.string(),
  isApproximate: z.boolean(),
});

/** What the user has typed into a DateValueField. The filled parts determine the precision. */
export type DateValueDraft = z.infer<typeof draftSchema>;

type DraftProblem = 'invalidYear' | 'invalidDay' | 'missingMonth' | 'missingDayOrYear';

/** A two-digit year is a mistake, while imported ancestors can have three. */
const YEAR_PATTERN = /^[1-9]\d{2,3}$/;

export function toDateValueDraft(value?: DateValue | null): DateValueDraft {
  return {
    day: value?.day?.toString() ?? '',
    month: value?.month ?? null,
    year: value?.year?.toString() ?? '',
    isApproximate: value?.precision === 'approx_year',
  };
}

export function findDraftProblem({ day, month, year }: DateValueDraft): DraftProblem | null {
  if (year && !YEAR_PATTERN.test(year)) {
    return 'invalidYear';
  }
  if (!month) {
    return day ? 'missingMonth' : null;
  }
  if (!day) {
    return year ? null : 'missingDayOrYear';
  }
  const dayCount = getDaysInMonth(month, year ? Number(year) : undefined);
  return Number(day) >= 1 && Number(day) <= dayCount ? null : 'invalidDay';
}

/** Converts a draft that has no problem. Returns null for an empty one. */
export function parseDateValueDraft(draft: DateValueDraft): DateValue | null {
  const { month } = draft;
  const year = draft.year ? Number(draft.year) : null;
  if (draft.day) {
    return { precision: 'day', year, month, day: Number(draft.day) };
  }
  if (month) {
    return { precision: 'month', year, month, day: null };
  }
  if (year) {
    return { precision: draft.isApproximate ? 'approx_year' : 'year', year, month, day: null };
  }
  return null;
}

/** Validates a DateValueField and outputs its DateValue, or null when it is empty. */
export function createDateValueSchema(t: Translate): z.ZodType<DateValue | null, DateValueDraft> {
  return draftSchema.transform((draft, context) => {
    const problem = findDraftProblem(draft);
    if (problem) {
      context.addIssue({ code: 'custom', message: t(`ui.dateValue.problems.${problem}`) });
      return z.NEVER;
    }
    return parseDateValueDraft(draft);
  });
}
