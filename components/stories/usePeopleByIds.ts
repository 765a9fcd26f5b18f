import { useMemo } from 'react';

import { usePeople, type Person } from '@/lib/queries/people';

/** Returns the people in list order. It is empty until the circle's people have loaded. */
export function usePeopleByIds(personIds: readonly string[]): Person[] {
  const { data: people } = usePeople();
  return useMemo(
    () => (people ?? []).filter((person) => personIds.includes(person.id)),
    [people, personIds],
  );
}
