import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useTranslation, type Translate } from '@/lib/i18n';
import type { DateEvent, DateEventInput } from '@/lib/queries/dates';
import { createOffsetsSchema, DEFAULT_OFFSETS_DAYS } from '@/utils/reminderOffsets';
import { createRuleSchema, toRuleDraft, type RuleDraft } from '@/utils/ruleDraft';
import { createScheduleSchema, toScheduleDraft, type ScheduleDraft } from '@/utils/schedule';

const MAX_TITLE_LENGTH = 100;
const START_YEAR_PATTERN = /^([12]\d{3})?$/;

export const EVENT_KINDS = ['anniversary', 'holiday', 'event'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** Field names match the request's where they can, so that the server's field errors reach them. */
export type EventFormValues = {
  kind: EventKind;
  title: string;
  rule: RuleDraft;
  schedule: ScheduleDraft;
  base_year: string;
  isYearApproximate: boolean;
  person_id: string | null;
  relation_id: string | null;
  offsets_days: number[];
};

export type EventFormState = UseFormReturn<EventFormValues, unknown, DateEventInput>;

export function toEventFormValues(event: Partial<DateEvent>): EventFormValues {
  const kind = EVENT_KINDS.find((eventKind) => eventKind === event.kind) ?? 'event';
  return {
    kind,
    title: event.title ?? '',
    rule: toRuleDraft({ rule_type: event.rule_type ?? 'fixed', rule: event.rule ?? {} }),
    schedule: toScheduleDraft(event),
    base_year: event.base_year?.toString() ?? '',
    isYearApproximate: event.year_precision === 'approx_year',
    person_id: event.person_id ?? null,
    relation_id: event.relation_id ?? null,
    offsets_days: event.offsets_days ?? DEFAULT_OFFSETS_DAYS,
  };
}

/** Which optional fields the form shows. What a hidden field holds is not saved. */
export function getVisibleFields(
  values: EventFormValues,
): Record<'schedule' | 'startYear' | 'couple' | 'person', boolean> {
  const isAnniversary = values.kind === 'anniversary';
  return {
    schedule: values.kind === 'event' || values.schedule.startTime !== null,
    startYear: values.rule.type !== 'one_time',
    couple: isAnniversary,
    person: !isAnniversary || values.relation_id === null,
  };
}

function clearHiddenFields(values: EventFormValues): EventFormValues {
  const isVisible = getVisibleFields(values);
  return {
    ...values,
    base_year: isVisible.startYear ? values.base_year : '',
    relation_id: isVisible.couple ? values.relation_id : null,
    person_id: isVisible.person ? values.person_id : null,
  };
}

function createEventSchema(t: Translate): z.ZodType<DateEventInput, EventFormValues> {
  const fields = z.object({
    kind: z.enum(EVENT_KINDS),
    title: z
      .string()
      .trim()
      .min(1, t('dates.editor.titleRequired'))
      .max(MAX_TITLE_LENGTH, t('common.maxLength', { count: MAX_TITLE_LENGTH })),
    rule: createRuleSchema(t),
    schedule: createScheduleSchema(t),
    base_year: z.string().regex(START_YEAR_PATTERN, t('ui.dateValue.problems.invalidYear')),
    isYearApproximate: z.boolean(),
    person_id: z.string().nullable(),
    relation_id: z.string().nullable(),
    offsets_days: createOffsetsSchema(t),
  });
  return z
    .transform(clearHiddenFields)
    .pipe(fields)
    .transform(({ rule, schedule, base_year, isYearApproximate, ...values }): DateEventInput => ({
      ...values,
      ...rule,
      ...schedule,
      base_year: base_year ? Number(base_year) : null,
      year_precision: base_year && isYearApproximate ? 'approx_year' : 'year',
    }));
}

export function useEventForm(event: Partial<DateEvent>): EventFormState {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(createEventSchema(t)),
    defaultValues: toEventFormValues(event),
  });
}
