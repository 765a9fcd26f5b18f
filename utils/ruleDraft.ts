import { z } from 'zod';

import type { Translate } from '@/constants/locales';

import { getDaysInMonth } from './calendarDate';
import {
  isLunarRuleType,
  LAST_WEEK,
  RULE_TYPES,
  type Rule,
  type RuleFields,
  type RuleType,
} from './rule';

const MAX_LUNAR_DAY = 30;
const MAX_EASTER_DAY_COUNT = 365;
const SUNDAY = 7;

export const EASTER_DIRECTIONS = ['on', 'before', 'after'] as const;

const draftSchema = z.object({
  type: z.enum(RULE_TYPES),
  month: z.number().nullable(),
  day: z.string(),
  weekday: z.number(),
  n: z.number(),
  church: z.enum(['western', 'orthodox']),
  easterDirection: z.enum(EASTER_DIRECTIONS),
  easterDayCount: z.string(),
  date: z.string().nullable(),
});

/** The inputs of every rule type. Only those of `type` are shown and saved. */
export type RuleDraft = z.infer<typeof draftSchema>;

type RuleProblem = 'chooseMonth' | 'enterDay' | 'invalidDay' | 'chooseDate' | 'easterDayCount';

function getEasterDirection(offsetDays: number): RuleDraft['easterDirection'] {
  if (offsetDays === 0) {
    return 'on';
  }
  return offsetDays < 0 ? 'before' : 'after';
}

export function toRuleDraft({ rule_type, rule }: Rule): RuleDraft {
  const offsetDays = rule.offset_days ?? 0;
  return {
    type: rule_type,
    month: rule.month ?? null,
    day: rule.day?.toString() ?? '',
    weekday: rule.weekday ?? SUNDAY,
    n: rule.n ?? LAST_WEEK,
    church: rule.church ?? 'western',
    easterDirection: getEasterDirection(offsetDays),
    easterDayCount: offsetDays === 0 ? '' : String(Math.abs(offsetDays)),
    date: rule.date ?? null,
  };
}

/** A month number means another month in another calendar, so it does not carry over. */
export function changeRuleType(draft: RuleDraft, type: RuleType): RuleDraft {
  const isOtherCalendar = type !== draft.type && [type, draft.type].some(isLunarRuleType);
  return isOtherCalendar ? { ...draft, type, month: null, day: '' } : { ...draft, type };
}

function findDayProblem({ type, month, day }: RuleDraft): RuleProblem | null {
  if (!day) {
    return 'enterDay';
  }
  if (!month) {
    return 'chooseMonth';
  }
  const dayCount = isLunarRuleType(type) ? MAX_LUNAR_DAY : getDaysInMonth(month);
  return Number(day) >= 1 && Number(day) <= dayCount ? null : 'invalidDay';
}

export function findRuleProblem(draft: RuleDraft): RuleProblem | null {
  switch (draft.type) {
    case 'one_time':
      return draft.date ? null : 'chooseDate';
    case 'nth_weekday':
      return draft.month ? null : 'chooseMonth';
    case 'easter_offset': {
      const dayCount = Number(draft.easterDayCount);
      const isInRange = dayCount >= 1 && dayCount <= MAX_EASTER_DAY_COUNT;
      return draft.easterDirection === 'on' || isInRange ? null : 'easterDayCount';
    }
    default:
      return findDayProblem(draft);
  }
}

function getRuleFields(draft: RuleDraft): RuleFields {
  switch (draft.type) {
    case 'one_time':
      return { date: draft.date };
    case 'nth_weekday':
      return { month: draft.month, weekday: draft.weekday, n: draft.n };
    case 'easter_offset': {
      const dayCount = Number(draft.easterDayCount);
      const offsets = { on: 0, before: -dayCount, after: dayCount };
      return { church: draft.church, offset_days: offsets[draft.easterDirection] };
    }
    default:
      return { month: draft.month, day: Number(draft.day) };
  }
}

/** Returns null while the draft is incomplete or impossible. */
export function parseRuleDraft(draft: RuleDraft): Rule | null {
  return findRuleProblem(draft) ? null : { rule_type: draft.type, rule: getRuleFields(draft) };
}

export function createRuleSchema(t: Translate): z.ZodType<Rule, RuleDraft> {
  return draftSchema.transform((draft, context) => {
    const problem = findRuleProblem(draft);
    if (problem) {
      context.addIssue({ code: 'custom', message: t(`dates.editor.problems.${problem}`) });
      return z.NEVER;
    }
    return { rule_type: draft.type, rule: getRuleFields(draft) };
  });
}
