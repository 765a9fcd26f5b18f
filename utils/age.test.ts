import { translators } from '@/lib/i18n';

import { formatAgeInWords, formatLifeSummary, getAge, isBirthdayOn, type Lifespan } from './age';
import { toDateValue, type DateValue } from './dateValue';

function createLifespan(birth: DateValue, death: DateValue | null = null): Lifespan {
  return { birth, death, is_deceased: death !== null };
}

describe('getAge', () => {
  it.each([
    ['1990-06-10', '2027-06-09', 36],
    ['1990-06-10', '2027-06-10', 37],
    ['2000-02-29', '2027-02-28', 27],
    ['2000-02-29', '2028-02-28', 27],
    ['2000-02-29', '2028-02-29', 28],
  ])('of a person born %s is exact on %s', (birthDate, today, years) => {
    const age = getAge(createLifespan(toDateValue(birthDate)), today);
    expect(age).toEqual({ years, isApproximate: false });
  });

  it('is approximate for an approximate year', () => {
    const age = getAge(createLifespan({ precision: 'approx_year', year: 1934 }), '2025-03-01');
    expect(age).toEqual({ years: 91, isApproximate: true });
  });

  it('is exact outside a birth month that has no day', () => {
    const age = getAge(createLifespan({ precision: 'month', year: 1950, month: 5 }), '2025-03-01');
    expect(age).toEqual({ years: 74, isApproximate: false });
  });

  it('stops at death', () => {
    const lifespan = createLifespan(toDateValue('1930-01-10'), toDateValue('2010-06-01'));
    expect(getAge(lifespan, '2027-01-11')).toEqual({ years: 80, isApproximate: false });
  });

  it('is unknown for 29 February with no year', () => {
    const lifespan = createLifespan({ precision: 'day', month: 2, day: 29 });
    expect(getAge(lifespan, '2027-01-11')).toBeNull();
  });

  it('is unknown for a birth with no year and a death in 2019', () => {
    const birth: DateValue = { precision: 'day', month: 3, day: 5 };
    const lifespan = createLifespan(birth, { precision: 'year', year: 2019 });
    expect(getAge(lifespan, '2027-01-11')).toBeNull();
  });

  it('is unknown for a deceased person with no death date', () => {
    const lifespan = { birth: toDateValue('1930-01-10'), death: null, is_deceased: true };
    expect(getAge(lifespan, '2027-01-11')).toBeNull();
  });
});

it.each([
  ['2027-02-28', true],
  ['2028-02-28', false],
  ['2028-02-29', true],
])('a birthday of 29 February falls on %s: %s', (date, expected) => {
  expect(isBirthdayOn(toDateValue('2000-02-29'), date)).toBe(expected);
});

it.each([
  [21, '21 год'],
  [22, '22 года'],
  [90, '90 лет'],
])('declines the Russian age %i', (years, expected) => {
  expect(formatAgeInWords({ years, isApproximate: false }, translators.ru)).toBe(expected);
});

it('summarizes a deceased person by years instead of age', () => {
  const lifespan = createLifespan(
    { precision: 'approx_year', year: 1934 },
    { precision: 'year', year: 2019 },
  );
  expect(formatLifeSummary(lifespan, '2027-01-11', translators.en)).toBe('around 1934 – 2019');
});
