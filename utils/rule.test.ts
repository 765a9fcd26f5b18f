import { translators } from '@/lib/i18n/translators';

import { describeRule, type Rule } from './rule';
import { changeRuleType, findRuleProblem, parseRuleDraft, toRuleDraft } from './ruleDraft';

const cases: [Rule, string, string][] = [
  [
    { rule_type: 'fixed', rule: { month: 2, day: 29 } },
    'Every year on 29 February',
    'Каждый год 29 февраля',
  ],
  [{ rule_type: 'one_time', rule: { date: '2027-01-23' } }, '23 January 2027', '23 января 2027'],
  [
    { rule_type: 'nth_weekday', rule: { month: 5, weekday: 7, n: -1 } },
    'Last Sunday of May',
    'Последнее воскресенье мая',
  ],
  [
    { rule_type: 'nth_weekday', rule: { month: 11, weekday: 3, n: 2 } },
    'Second Wednesday of November',
    'Вторая среда ноября',
  ],
  [
    { rule_type: 'easter_offset', rule: { church: 'western', offset_days: 0 } },
    'Western Easter',
    'Католическая Пасха',
  ],
  [
    { rule_type: 'easter_offset', rule: { church: 'orthodox', offset_days: -2 } },
    '2 days before Orthodox Easter',
    'За 2 дня до православной Пасхи',
  ],
  [{ rule_type: 'hebrew', rule: { month: 13, day: 14 } }, '14 Adar', 'Адар, 14-й день'],
  [{ rule_type: 'islamic', rule: { month: 9, day: 1 } }, '1 Ramadan', 'Рамадан, 1-й день'],
  [
    { rule_type: 'chinese', rule: { month: 8, day: 15 } },
    'Month 8, day 15',
    '8-й месяц, 15-й день',
  ],
];

it.each(cases)('describes %j in both languages', (rule, english, russian) => {
  expect(describeRule(rule, translators.en, 'en')).toBe(english);
  expect(describeRule(rule, translators.ru, 'ru')).toBe(russian);
});

it.each(cases)('converts %j to a draft and back', (rule) => {
  expect(parseRuleDraft(toRuleDraft(rule))).toEqual(rule);
});

it.each<[Rule, string]>([
  [{ rule_type: 'fixed', rule: { month: 4, day: 31 } }, 'invalidDay'],
  [{ rule_type: 'hebrew', rule: { month: 1, day: 31 } }, 'invalidDay'],
  [{ rule_type: 'nth_weekday', rule: {} }, 'chooseMonth'],
  [{ rule_type: 'one_time', rule: {} }, 'chooseDate'],
  [{ rule_type: 'easter_offset', rule: { offset_days: 400 } }, 'easterDayCount'],
])('finds the problem of %j', (rule, expectedProblem) => {
  expect(findRuleProblem(toRuleDraft(rule))).toBe(expectedProblem);
});

it('clears the month when the calendar changes', () => {
  const draft = toRuleDraft({ rule_type: 'hebrew', rule: { month: 13, day: 14 } });

  expect(changeRuleType(draft, 'chinese').month).toBeNull();
});
