import type { DateValue } from './dateValue';
import { getPersonName, type PersonNames } from './personName';
import { splitSearchTerms } from './search';

type ComparedPerson = PersonNames & { birth?: DateValue | null };

/** "Ann Lee" and "lee ann" have the same key. */
function getNameKey(person: PersonNames): string {
  return splitSearchTerms(getPersonName(person)).sort().join(' ');
}

/** True when both are unknown, or when they share a part and agree in every shared part. */
function isSameBirth(first?: DateValue | null, second?: DateValue | null): boolean {
  if (!first || !second) {
    return !first && !second;
  }
  const sharedParts = (['year', 'month', 'day'] as const).filter(
    (part) => first[part] && second[part],
  );
  return sharedParts.length > 0 && sharedParts.every((part) => first[part] === second[part]);
}

export function findDuplicatePerson<Person extends ComparedPerson>(
  candidate: ComparedPerson,
  people: readonly Person[],
): Person | undefined {
  const nameKey = getNameKey(candidate);
  return people.find(
    (person) => isSameBirth(candidate.birth, person.birth) && getNameKey(person) === nameKey,
  );
}
