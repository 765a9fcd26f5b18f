import { translators } from '@/lib/i18n';

import { formatDateValue, type DateValue } from './dateValue';
import { findDraftProblem, parseDateValueDraft, toDateValueDraft } from './dateValueDraft';

const cases: [DateValue, string, string][] = [
  [{ precision: 'day', year: 1990, month: 6, day: 10 }, '10 June 1990', '10 июня 1990'],
  [{ precision: 'day', year: null, month: 2, day: 29 }, '29 February', '29 февраля'],
  [{ precision: 'month', year: 1962, month: 5, day: null }, 'May 1962', 'май 1962'],
  [{ precision: 'year', year: 987, month: null, day: null }, '987', '987'],
  [{ precision: 'approx_year', year: 1934, month: null, day: null }, 'around 1934', 'около 1934'],
];

it.each(cases)('formats %j in both languages', (value, expectedEnglish, expectedRussian) => {
  expect(formatDateValue(value, translators.en, 'en')).toBe(expectedEnglish);
  expect(formatDateValue(value, translators.ru, 'ru')).toBe(expectedRussian);
});

it.each(cases)('keeps %j unchanged through a draft', (value) => {
  const draft = toDateValueDraft(value);
  expect(findDraftProblem(draft)).toBeNull();
  expect(parseDateValueDraft(draft)).toEqual(value);
});

it('parses an empty draft as no date', () => {
  expect(parseDateValueDraft(toDateValueDraft(null))).toBeNull();
});

it.each([
  [{ day: '29', month: 2, year: '2001' }, 'invalidDay'],
  [{ day: '31', month: 4, year: '' }, 'invalidDay'],
  [{ day: '0', month: 4, year: '' }, 'invalidDay'],
  [{ day: '5', month: null, year: '1990' }, 'missingMonth'],
  [{ day: '', month: 3, year: '' }, 'missingDayOrYear'],
  [{ day: '', month: null, year: '37' }, 'invalidYear'],
])('rejects the draft %j as %s', (parts, expectedProblem) => {
  expect(findDraftProblem({ ...parts, isApproximate: false })).toBe(expectedProblem);
});
