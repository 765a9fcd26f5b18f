import { z } from 'zod';

import type { Translate } from '@/lib/i18n';
import type { DateEvent, PersonDateInput, PersonDateKind } from '@/lib/queries/dates';
import type { Person } from '@/lib/queries/people';
import {
  createDateValueSchema,
  toDateValueDraft,
  type DateValueDraft,
} from '@/utils/dateValueDraft';
import { createOffsetsSchema, DEFAULT_OFFSETS_DAYS } from '@/utils/reminderOffsets';
import { isLunarRuleType } from '@/utils/rule';
import { createRuleSchema, toRuleDraft, type RuleDraft } from '@/utils/ruleDraft';

export type PersonDateFormValues = {
  date: DateValueDraft;
  /** Null for the Gregorian calendar, whose rule the server takes from `date`. */
  rule: RuleDraft | null;
  offsets_days: number[];
};

export function toPersonDateFormValues(
  kind: PersonDateKind,
  person: Person,
  event?: DateEvent,
): PersonDateFormValues {
  return {
    date: toDateValueDraft(kind === 'birthday' ? person.birth : person.death),
    rule: event && isLunarRuleType(event.rule_type) ? toRuleDraft(event) : null,
    offsets_days: event?.offsets_days ?? DEFAULT_OFFSETS_DAYS,
  };
}

export function createPersonDateSchema(
  t: Translate,
): z.ZodType<PersonDateInput, PersonDateFormValues> {
  return z
    .object({
      date: createDateValueSchema(t),
      rule: createRuleSchema(t).nullable(),
      offsets_days: createOffsetsSchema(t),
    })
    .refine(({ date, rule }) => date !== null || rule !== null, {
      path: ['date'],
      message: t('dates.personDate.dateRequired'),
    })
    .transform(({ rule, ...values }): PersonDateInput => {
      return rule && isLunarRuleType(rule.rule_type)
        ? { ...values, rule_type: rule.rule_type, rule: rule.rule }
        : { ...values, rule_type: 'fixed' };
    });
}
