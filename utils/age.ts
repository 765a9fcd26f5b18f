import type { Translate } from '@/constants/locales';

import { getDaysInMonth, type CalendarDate } from './calendarDate';
import { formatDateValueYear, toDateValue, type DateValue } from './dateValue';

export type Lifespan = { birth: DateValue | null; death: DateValue | null; is_deceased: boolean };

export type Age = { years: number; isApproximate: boolean };

/** 29 February falls on the 28th in a common year. */
function getObservedDay(month: number, day: number, year?: number | null): number {
  return Math.min(day, getDaysInMonth(month, year ?? undefined));
}

export function isBirthdayOn(birth: DateValue | null, date: CalendarDate): boolean {
  const { year, month, day } = toDateValue(date);
  if (!birth?.month || !birth.day) {
    return false;
  }
  return birth.month === month && getObservedDay(birth.month, birth.day, year) === day;
}

/** Returns undefined when the known parts do not decide it. */
function isBirthdayReached(birth: DateValue, date: DateValue): boolean | undefined {
  if (!birth.month || !date.month) {
    return undefined;
  }
  if (birth.month !== date.month) {
    return date.month > birth.month;
  }
  if (!birth.day || !date.day) {
    return undefined;
  }
  return date.day >= getObservedDay(birth.month, birth.day, date.year);
}

/** Returns the age today or at death, or null when either year is unknown. */
export function getAge({ birth, death, is_deceased }: Lifespan, today: CalendarDate): Age | null {
  const endDate = is_deceased ? death : toDateValue(today);
  if (!birth?.year || !endDate?.year) {
    return null;
  }
  const isReached = isBirthdayReached(birth, endDate);
  const years = endDate.year - birth.year - (isReached === false ? 1 : 0);
  return { years: Math.max(years, 0), isApproximate: isReached === undefined };
}

/** "90" or "≈91". */
export function formatAge({ years, isApproximate }: Age): string {
  return isApproximate ? `≈${years}` : String(years);
}

/** "90 years old" or "≈91 years old". */
export function formatAgeInWords(age: Age, t: Translate): string {
  if (age.years === 0) {
    return t('people.ageUnderOne');
  }
  return t('people.age', { count: age.years, age: formatAge(age) });
}

/** The age of a living person, or "around 1934 – 2019" for one who has died. */
export function formatLifeSummary(lifespan: Lifespan, today: CalendarDate, t: Translate): string {
  if (!lifespan.is_deceased) {
    const age = getAge(lifespan, today);
    if (!age) {
      return '';
    }
    return age.years === 0 ? t('people.ageUnderOne') : formatAge(age);
  }
  const years = [lifespan.birth, lifespan.death].map(
    (date) => date && formatDateValueYear(date, t),
  );
  return years.some(Boolean) ? years.map((year) => year || '?').join(' – ') : '';
}
