import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  createPerson,
  deletePerson,
  getPerson,
  listPeople,
  restorePerson,
  setMePerson,
  updatePerson,
  type PersonCreate,
  type PersonRead,
  type PersonRestoreResult,
} from '@/services/api';
import { sortPeople } from '@/utils/personName';

import { circleListKey } from './queryClient';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useRecordSave, type RecordSave } from './useRecordSave';

export type Person = PersonRead;
export type PersonInput = Omit<PersonCreate, 'id'>;

export function getPeopleKey(circleId: string): QueryKey {
  return ['circles', circleId, 'people'];
}

function getPersonKey(circleId: string, personId: string): QueryKey {
  return [...getPeopleKey(circleId), personId];
}

/** A person appears in dates, relations, stories and questions, and as the circle's "me". */
function getDependentKeys(circleId: string): QueryKey[] {
  return [['circles', circleId], circleListKey];
}

/** The active circle's people, sorted by name. */
export function usePeople(): UseQueryResult<Person[]> {
  const { id: circleId } = useActiveCircle();
  const { locale } = useTranslation();
  return useQuery({
    queryKey: getPeopleKey(circleId),
    async queryFn() {
      const { data } = await listPeople({ path: { circle_id: circleId } });
      return sortPeople(data, locale);
    },
  });
}

async function fetchPerson(circleId: string, personId: string): Promise<Person> {
  const { data } = await getPerson({ path: { circle_id: circleId, person_id: personId } });
  return data;
}

/** Starts from the cached list, so a person opens at once, and also offline. */
export function usePerson(personId: string): UseQueryResult<Person> {
  const { id: circleId } = useActiveCircle();
  const listState = useQueryClient().getQueryState<Person[]>(getPeopleKey(circleId));
  return useQuery({
    queryKey: getPersonKey(circleId, personId),
    queryFn: () => fetchPerson(circleId, personId),
    initialData: () => listState?.data?.find((person) => person.id === personId),
    initialDataUpdatedAt: listState?.isInvalidated ? 0 : listState?.dataUpdatedAt,
  });
}

/** Returns a function that shows a saved person in the list before it is fetched again. */
export function useCachePerson(): (person: Person) => void {
  const { id: circleId } = useActiveCircle();
  const { locale } = useTranslation();
  const queryClient = useQueryClient();
  return (person) => {
    queryClient.setQueryData(getPersonKey(circleId, person.id), person);
    queryClient.setQueryData<Person[]>(
      getPeopleKey(circleId),
      (people) =>
        people && sortPeople([...people.filter(({ id }) => id !== person.id), person], locale),
    );
  };
}

/** Updates `person`, or creates one when it is omitted. */
export function useSavePerson(person?: Person): RecordSave<PersonInput, Person> {
  const { id: circleId } = useActiveCircle();
  const path = { circle_id: circleId };
  return useRecordSave<PersonInput, Person>({
    record: person,
    create: async (body) => (await createPerson({ path, body })).data,
    update: async (id, body) =>
      (await updatePerson({ path: { ...path, person_id: id }, body })).data,
    fetchLatest: (id) => fetchPerson(circleId, id),
    invalidates: getDependentKeys(circleId),
    onRecord: useCachePerson(),
  });
}

/** For a flow that creates a person as one of its steps. Pass a stable `id` to make retries safe. */
export function useCreatePerson(): ApiMutation<Person, PersonCreate> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    mutationFn: async (body: PersonCreate) =>
      (await createPerson({ path: { circle_id: circleId }, body })).data,
    invalidates: getDependentKeys(circleId),
    onSuccess: useCachePerson(),
  });
}

export function useDeletePerson(personId: string): ApiMutation<unknown> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => deletePerson({ path: { circle_id: circleId, person_id: personId } }),
    invalidates: [circleListKey],
    onSuccess() {
      queryClient.setQueryData<Person[]>(getPeopleKey(circleId), (people) =>
        people?.filter(({ id }) => id !== personId),
      );
      const queryKey = ['circles', circleId];
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      // Refetching the person's own queries would flash "not found" on the closing screen.
      void queryClient.refetchQueries({
        queryKey,
        type: 'active',
        predicate: (query) => !query.queryHash.includes(personId),
      });
    },
  });
}

export function useRestorePerson(): ApiMutation<PersonRestoreResult, string> {
  const { id: circleId } = useActiveCircle();
  const cachePerson = useCachePerson();
  return useApiMutation({
    mutationFn: async (personId: string) =>
      (await restorePerson({ path: { circle_id: circleId, person_id: personId } })).data,
    invalidates: getDependentKeys(circleId),
    onSuccess: ({ person }) => cachePerson(person),
  });
}

/** Links the viewer to a person, or with null to nobody. It needs no edit permission. */
export function useSetMePerson(): ApiMutation<unknown, string | null> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    mutationFn: (personId: string | null) =>
      setMePerson({ path: { circle_id: circleId }, body: { person_id: personId } }),
    invalidates: getDependentKeys(circleId),
  });
}
