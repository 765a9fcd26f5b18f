import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  createDateEvent,
  deleteDateEvent,
  getDateEvent,
  getPerson,
  listDateEvents,
  muteDateEvent,
  restoreDateEvent,
  unmuteDateEvent,
  updateDateEvent,
  updatePersonDate,
  type DateEventCreate,
  type DateEventRead,
  type ListDateEventsData,
  type PersonDateUpdate,
  type PersonRead,
} from '@/services/api';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useRecordSave, type RecordSave } from './useRecordSave';

export type DateEvent = DateEventRead;
export type DateEventInput = Omit<DateEventCreate, 'id'>;
export type PersonDateKind = 'birthday' | 'remembrance';
export type PersonDateInput = Omit<PersonDateUpdate, 'version'>;

function getDateEventKey(circleId: string, eventId: string): QueryKey {
  return ['circles', circleId, 'dates', eventId];
}

/** A date appears in occurrences, Recently deleted, newsletters and scheduled notifications. */
function getDependentKeys(circleId: string): QueryKey[] {
  return [['circles', circleId]];
}

function getEventPath(circleId: string, eventId: string): { circle_id: string; event_id: string } {
  return { circle_id: circleId, event_id: eventId };
}

async function fetchDateEvent(circleId: string, eventId: string): Promise<DateEvent> {
  return (await getDateEvent({ path: getEventPath(circleId, eventId) })).data;
}

/** Ordered by next occurrence, with the events that have none last. */
export function useDateEvents(filter: ListDateEventsData['query']): UseQueryResult<DateEvent[]> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: ['circles', circleId, 'dates', 'list', filter],
    queryFn: async () =>
      (await listDateEvents({ path: { circle_id: circleId }, query: filter })).data,
  });
}

export function useDateEvent(eventId: string): UseQueryResult<DateEvent> {
  const { id: circleId } = useActiveCircle();
  return useQuery({
    queryKey: getDateEventKey(circleId, eventId),
    queryFn: () => fetchDateEvent(circleId, eventId),
  });
}

/** Updates `event`, or creates one when it is omitted. */
export function useSaveDateEvent(event?: DateEvent): RecordSave<DateEventInput, DateEvent> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  return useRecordSave<DateEventInput, DateEvent>({
    record: event,
    create: async (body) => (await createDateEvent({ path: { circle_id: circleId }, body })).data,
    update: async (id, body) =>
      (await updateDateEvent({ path: getEventPath(circleId, id), body })).data,
    fetchLatest: (id) => fetchDateEvent(circleId, id),
    invalidates: getDependentKeys(circleId),
    onRecord: (saved) => queryClient.setQueryData(getDateEventKey(circleId, saved.id), saved),
  });
}

export function useDeleteDateEvent(eventId: string): ApiMutation<unknown> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => deleteDateEvent({ path: getEventPath(circleId, eventId) }),
    onSuccess() {
      void queryClient.invalidateQueries({
        queryKey: ['circles', circleId],
        predicate: (query) => !query.queryKey.includes(eventId),
      });
      // Refetching the event itself would flash "not found" on the closing screen.
      const queryKey = getDateEventKey(circleId, eventId);
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    },
  });
}

export function useRestoreDateEvent(): ApiMutation<unknown, string> {
  const { id: circleId } = useActiveCircle();
  return useApiMutation({
    mutationFn: (eventId: string) => restoreDateEvent({ path: getEventPath(circleId, eventId) }),
    invalidates: getDependentKeys(circleId),
  });
}

export function useSetDateMute(eventId: string): ApiMutation<unknown, boolean> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  const path = getEventPath(circleId, eventId);
  return useApiMutation<unknown, boolean>({
    mutationFn: (isMuted) => (isMuted ? muteDateEvent({ path }) : unmuteDateEvent({ path })),
    invalidates: getDependentKeys(circleId),
    onSuccess: (_response, isMuted) =>
      queryClient.setQueryData<DateEvent>(
        getDateEventKey(circleId, eventId),
        (event) => event && { ...event, is_muted: isMuted },
      ),
  });
}

/** Saves a person's birth or death together with the calendar and offsets of its event. */
export function useSavePersonDate(
  person: PersonRead,
  kind: PersonDateKind,
): RecordSave<PersonDateInput, PersonRead> {
  const { id: circleId } = useActiveCircle();
  const queryClient = useQueryClient();
  const path = { circle_id: circleId, person_id: person.id };
  const save = async (body: PersonDateUpdate): Promise<PersonRead> =>
    (await updatePersonDate({ path: { ...path, kind }, body })).data;

  return useRecordSave<PersonDateInput, PersonRead>({
    record: person,
    create: save,
    update: (_personId, body) => save(body),
    async fetchLatest() {
      // The newer version may also have changed the event's calendar or offsets.
      await queryClient.invalidateQueries({ queryKey: ['circles', circleId, 'dates'] });
      return (await getPerson({ path })).data;
    },
    invalidates: getDependentKeys(circleId),
  });
}
