import { catalogs } from '@/constants/locales';

import { translators } from './translators';

it.each([
  [1, '1 участник'],
  [2, '2 участника'],
  [5, '5 участников'],
  [11, '11 участников'],
  [21, '21 участник'],
])('selects the Russian plural for %i', (count, expectedText) => {
  expect(translators.ru('circles.memberCount', { count })).toBe(expectedText);
});

it("inserts a user's text unchanged", () => {
  expect(translators.en('circles.switchLabel', { name: '$& %{name} <b>' })).toBe(
    '$& %{name} <b>, switch circle',
  );
});

it('translates each server error code in one namespace only', () => {
  const codes = Object.values<object>(catalogs.en).flatMap((catalog) =>
    'errors' in catalog ? Object.keys(catalog.errors as object) : [],
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
