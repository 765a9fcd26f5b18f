import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { ListCard } from '@/components/ui';
import type { DateEvent } from '@/lib/queries/dates';
import { usePeople } from '@/lib/queries/people';

import { useCouples } from '../useCouples';

/** The event's couple, or its person. */
export function DatePeople({ event }: { event: DateEvent }): ReactElement | null {
  const { data: allPeople = [] } = usePeople();
  const couple = useCouples().find(({ relationId }) => relationId === event.relation_id);
  const people = couple?.partners ?? allPeople.filter(({ id }) => id === event.person_id);
  if (people.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {people.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          onPress={() => router.push(`/person/${person.id}`)}
        />
      ))}
    </ListCard>
  );
}
