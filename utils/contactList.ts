import type { Locale } from '@/constants/locales';

import type { DateValue } from './dateValue';
import { sortPeople, type PersonNames } from './personName';

/** Apple stores a birthday with no year in 1604, and other address books copy that. */
const PLACEHOLDER_YEAR = 1604;

type ListedContact = PersonNames & {
  birthday?: { year?: number; month: number; day: number } | null;
};

export function getContactBirth({ birthday }: ListedContact): DateValue | null {
  if (!birthday) {
    return null;
  }
  const year = birthday.year === PLACEHOLDER_YEAR ? null : birthday.year;
  return { precision: 'day', year, month: birthday.month, day: birthday.day };
}

/** Sorts by name. Contacts without a person's name, such as firms, are dropped. */
export function arrangeContacts<Contact extends ListedContact>(
  contacts: readonly Contact[],
  locale: Locale,
): Contact[] {
  const named = contacts.filter((contact) => contact.first_name || contact.last_name);
  return sortPeople(named, locale);
}
