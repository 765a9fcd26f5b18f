import type { Locale } from '@/constants/locales';

export type PersonNames = {
  first_name: string;
  middle_name?: string | null;
  last_name?: string | null;
  birth_last_name?: string | null;
};

/** Stands for the name of an imported person who has none. It needs no translation. */
const UNKNOWN_NAME = '?';

/** Imported trees put uncertain names in brackets and nicknames in quotes. */
const LEADING_PUNCTUATION = /^[(["'«“]+/;

function joinNames(names: (string | null | undefined)[]): string {
  return names.filter(Boolean).join(' ') || UNKNOWN_NAME;
}

/** "Rose Smith" */
export function getPersonName(person: PersonNames): string {
  return joinNames([person.first_name, person.last_name]);
}

/** "Rose Mary Smith" */
export function getPersonFullName(person: PersonNames): string {
  return joinNames([person.first_name, person.middle_name, person.last_name]);
}

/** "Rose", or the last name when the first is unknown. */
export function getPersonShortName(person: PersonNames): string {
  return person.first_name || getPersonName(person);
}

/** A person is found by any of their names and by their kinship label. */
export function getPersonSearchText(
  person: PersonNames & { kinship_label?: string | null },
): string {
  return joinNames([getPersonFullName(person), person.birth_last_name, person.kinship_label]);
}

/** Sorts by the displayed name in the locale's order, with nameless people last. */
export function sortPeople<Person extends PersonNames>(
  people: readonly Person[],
  locale: Locale,
): Person[] {
  const { compare } = new Intl.Collator(locale);
  const entries = people.map((person) => ({
    person,
    name: getPersonName(person).replace(LEADING_PUNCTUATION, ''),
  }));
  const named = entries.filter(({ name }) => name !== UNKNOWN_NAME);
  const nameless = entries.filter(({ name }) => name === UNKNOWN_NAME);
  named.sort((first, second) => compare(first.name, second.name));
  return [...named, ...nameless].map(({ person }) => person);
}
