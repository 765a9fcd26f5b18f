import { useMemo } from 'react';

import { usePeople } from '@/lib/queries/people';
import { useElders } from '@/lib/queries/questions';
import type { ElderRead, PersonRead } from '@/services/api';

export type Elder = ElderRead & { person: PersonRead };

type ElderPeopleQuery = {
  data: Elder[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  loadNextPage: () => void;
};

/** Joins the elders to the cached People list, which holds their names, labels and portraits. */
export function useElderPeople(): ElderPeopleQuery {
  const eldersQuery = useElders();
  const peopleQuery = usePeople();
  const { data: elders } = eldersQuery;
  const { data: people } = peopleQuery;

  const data = useMemo(() => {
    if (!elders || !people) {
      return undefined;
    }
    const peopleById = new Map(people.map((person) => [person.id, person]));
    return elders.flatMap((elder) => {
      const person = peopleById.get(elder.person_id);
      return person && !person.is_deceased ? [{ ...elder, person }] : [];
    });
  }, [elders, people]);

  return {
    data,
    error: eldersQuery.error ?? peopleQuery.error,
    refetch: () => Promise.all([eldersQuery.refetch(), peopleQuery.refetch()]),
    loadNextPage: () => void eldersQuery.fetchNextPage({ cancelRefetch: false }),
  };
}
