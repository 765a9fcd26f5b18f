import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  addRelative,
  deleteRelation,
  getPersonKinship,
  listRelations,
  removeFromTwinGroup,
  updatePerson,
  updateRelation,
  type PersonKinship,
  type RelationQualifier,
  type RelationRead,
  type RelativeCreate,
} from '@/services/api';
import { FamilyIndex } from '@/utils/treeLayout';

import { useCachePerson, usePeople, type Person } from './people';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export type Relation = RelationRead;

/** A circle's people together with the relations between them. */
export type Family = {
  people: Person[];
  peopleById: ReadonlyMap<string, Person>;
  relations: Relation[];
  index: FamilyIndex<Relation>;
};

type FamilyQuery = { data: Family | undefined; error: unknown; refetch: () => unknown };

function getRelationsKey(circleId: string): QueryKey {
  return ['circles', circleId, 'relations'];
}

/** A relation changes kinship labels and anniversaries, which most of a circle's queries hold. */
function getDependentKeys(circleId: string): QueryKey[] {
  return [['circles', circleId]];
}

export function useRelations(): UseQueryResult<Relation[]> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: getRelationsKey(circleId),
    queryFn: async () => (await listRelations({ path: { circle_id: circleId } })).data,
  });
}

export function useFamily(): FamilyQuery {
  const { data: people, error: peopleError, refetch: refetchPeople } = usePeople();
  const { data: relations, error: relationsError, refetch: refetchRelations } = useRelations();
  const data = useMemo(() => {
    if (!people || !relations) {
      return undefined;
    }
    const peopleById = new Map(people.map((person) => [person.id, person]));
    return { people, peopleById, relations, index: new FamilyIndex(people, relations) };
  }, [people, relations]);
  return {
    data,
    error: peopleError ?? relationsError,
    refetch: () => Promise.all([refetchPeople(), refetchRelations()]),
  };
}

export function usePersonKinship(personId: string): UseQueryResult<PersonKinship> {
  const { id: circleId } = useActiveCircle();
  const path = { circle_id: circleId, person_id: personId };
  return useQuery({
    queryKey: ['circles', circleId, 'kinship', personId],
    queryFn: async () => (await getPersonKinship({ path })).data,
  });
}

function hasSameDetails(first: RelativeCreate['new_person'], second: Person): boolean {
  const listDetails = (person: typeof first | Person): unknown[] => [
    person?.first_name,
    person?.last_name,
    person?.gender,
    person?.birth?.precision,
    person?.birth?.year,
    person?.birth?.month,
    person?.birth?.day,
  ];
  // Serializing an array turns undefined into null.
  return JSON.stringify(listDetails(first)) === JSON.stringify(listDetails(second));
}

export function useAddRelative(personId: string): ApiMutation<Person, RelativeCreate> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    async mutationFn(body: RelativeCreate) {
      const path = { circle_id: circleId, person_id: personId };
      const { data: relative } = await addRelative({ path, body });
      if (!body.new_person || hasSameDetails(body.new_person, relative)) {
        return relative;
      }
      // The server replayed an earlier attempt, and the form has changed since.
      const changes = { ...body.new_person, version: relative.version };
      return (await updatePerson({ path: { ...path, person_id: relative.id }, body: changes }))
        .data;
    },
    invalidates: getDependentKeys(circleId),
    onSuccess: useCachePerson(),
  });
}

type QualifierChange = { relation: Relation; qualifier: RelationQualifier };

export function useUpdateRelation(): ApiMutation<Relation, QualifierChange> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  return useApiMutation({
    async mutationFn({ relation, qualifier }: QualifierChange) {
      const path = { circle_id: circleId, relation_id: relation.id };
      return (await updateRelation({ path, body: { qualifier, version: relation.version } })).data;
    },
    invalidates: getDependentKeys(circleId),
    onSuccess: (saved) =>
      queryClient.setQueryData<Relation[]>(getRelationsKey(circleId), (relations) =>
        relations?.map((relation) => (relation.id === saved.id ? saved : relation)),
      ),
  });
}

export function useDeleteRelation(): ApiMutation<unknown, string> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    mutationFn: (relationId: string) =>
      deleteRelation({ path: { circle_id: circleId, relation_id: relationId } }),
    invalidates: getDependentKeys(circleId),
  });
}

export function useRemoveFromTwinGroup(): ApiMutation<unknown, string> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    mutationFn: (personId: string) =>
      removeFromTwinGroup({ path: { circle_id: circleId, person_id: personId } }),
    invalidates: getDependentKeys(circleId),
  });
}
