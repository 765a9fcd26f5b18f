import type { Locale, Translate } from '@/constants/locales';

import {
  addDays,
  formatCalendarDate,
  formatDayAndMonth,
  formatMonth,
  type CalendarDate,
} from './calendarDate';
import { capitalize } from './text';

export const LUNAR_RULE_TYPES = ['hebrew', 'islamic', 'chinese'] as const;
export const RULE_TYPES = [
  'fixed',
  'one_time',
  'nth_weekday',
  'easter_offset',
  ...LUNAR_RULE_TYPES,
] as const;

export type RuleType = (typeof RULE_TYPES)[number];
export type LunarRuleType = (typeof LUNAR_RULE_TYPES)[number];

export type RuleFields = {
  month?: number | null;
  day?: number | null;
  /** ISO: 1 is Monday. */
  weekday?: number | null;
  n?: number | null;
  church?: 'western' | 'orthodox' | null;
  offset_days?: number | null;
  date?: CalendarDate | null;
};

export type Rule = { rule_type: RuleType; rule: RuleFields };

export const LAST_WEEK = -1;
export const WEEKS = [1, 2, 3, 4, LAST_WEEK];
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
/** From Tishrei, as on a Jewish calendar. Plain Adar (13) comes before the rarer Adar I (12). */
const HEBREW_MONTH_ORDER = [7, 8, 9, 10, 11, 13, 12, 1, 2, 3, 4, 5, 6];
const HEBREW_MONTH_KEYS = [
  'nisan',
  'iyar',
  'sivan',
  'tammuz',
  'av',
  'elul',
  'tishrei',
  'cheshvan',
  'kislev',
  'tevet',
  'shevat',
  'adarI',
  'adar',
] as const;
const ISLAMIC_MONTH_KEYS = [
  'muharram',
  'safar',
  'rabiI',
  'rabiII',
  'jumadaI',
  'jumadaII',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhuAlQadah',
  'dhuAlHijjah',
] as const;
const WEEK_KEYS = ['first', 'second', 'third', 'fourth', 'last'] as const;
/** The grammatical gender of each Russian weekday, from Monday. */
const WEEKDAY_GENDERS = [
  'masculine',
  'masculine',
  'feminine',
  'masculine',
  'feminine',
  'feminine',
  'neuter',
] as const;
const REFERENCE_MONDAY = '2001-01-01';

export function isLunarRuleType(type: RuleType): type is LunarRuleType {
  return LUNAR_RULE_TYPES.some((lunarType) => lunarType === type);
}

/** The month numbers of the rule type's calendar, in display order. */
export function getRuleMonths(type: RuleType): number[] {
  return type === 'hebrew' ? HEBREW_MONTH_ORDER : MONTHS;
}

export function formatRuleMonth(
  type: RuleType,
  month: number,
  t: Translate,
  locale: Locale,
): string {
  switch (type) {
    case 'hebrew':
      return t(`dates.hebrewMonths.${HEBREW_MONTH_KEYS[month - 1]}`);
    case 'islamic':
      return t(`dates.islamicMonths.${ISLAMIC_MONTH_KEYS[month - 1]}`);
    case 'chinese':
      return t('dates.rules.chineseMonth', { month });
    default:
      return capitalize(formatMonth(month, locale));
  }
}

export function formatWeekday(weekday: number, locale: Locale, template = 'dddd'): string {
  return formatCalendarDate(addDays(REFERENCE_MONDAY, weekday - 1), template, locale);
}

/** "Last", in the form that agrees with `weekday`. */
export function formatWeek(n: number, weekday: number, t: Translate): string {
  return t(`dates.weeks.${WEEKDAY_GENDERS[weekday - 1]}.${WEEK_KEYS[WEEKS.indexOf(n)]}`);
}

function describeEasterRule(rule: RuleFields, t: Translate): string {
  const church = rule.church ?? 'western';
  if (!rule.offset_days) {
    return t(`dates.rules.${church}`);
  }
  return t(rule.offset_days < 0 ? 'dates.rules.beforeEaster' : 'dates.rules.afterEaster', {
    count: Math.abs(rule.offset_days),
    easter: t(`dates.rules.easterGenitive.${church}`),
  });
}

/** "Every year on 11 January", "Last Sunday of May" or "14 Adar". */
export function describeRule({ rule_type, rule }: Rule, t: Translate, locale: Locale): string {
  const month = rule.month ?? 1;
  const day = rule.day ?? 1;
  const weekday = rule.weekday ?? 1;
  switch (rule_type) {
    case 'fixed':
      return t('dates.rules.fixed', { date: formatDayAndMonth(month, day, locale) });
    case 'one_time':
      return rule.date ? formatCalendarDate(rule.date, 'D MMMM YYYY', locale) : '';
    case 'nth_weekday':
      return t('dates.rules.nthWeekday', {
        week: formatWeek(rule.n ?? 1, weekday, t),
        weekday: formatWeekday(weekday, locale),
        // dayjs gives the Russian genitive («мая») only after a day number.
        month: formatDayAndMonth(month, 1, locale).replace('1 ', ''),
      });
    case 'easter_offset':
      return describeEasterRule(rule, t);
    default:
      return t(rule_type === 'chinese' ? 'dates.rules.chineseDate' : 'dates.rules.lunarDate', {
        day,
        month: formatRuleMonth(rule_type, month, t, locale),
      });
  }
}
