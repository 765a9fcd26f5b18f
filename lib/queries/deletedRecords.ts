import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useActiveCircle } from '@/lib/session/activeCircle';
import {
  listDeletedRecords,
  restoreDateEvent,
  restorePerson,
  restoreStory,
  type DeletedRecordRead,
} from '@/services/api';

import { circleListKey } from './circles';
import { useApiMutation, type ApiMutation } from './useApiMutation';

type RestoreResult = { skippedRelationCount: number };

export function getDeletedRecordsKey(circleId: string): QueryKey {
  return ['circles', circleId, 'deletedRecords'];
}

export function useDeletedRecords(): UseQueryResult<DeletedRecordRead[]> {
  const circle = useActiveCircle();
  return useQuery({
    queryKey: getDeletedRecordsKey(circle.id),
    queryFn: async () => (await listDeletedRecords({ path: { circle_id: circle.id } })).data,
    // Deleting any kind of record changes this list.
    staleTime: 0,
  });
}

async function restoreRecord(
  circleId: string,
  { id, type }: DeletedRecordRead,
): Promise<RestoreResult> {
  switch (type) {
    case 'person': {
      const { data } = await restorePerson({ path: { circle_id: circleId, person_id: id } });
      return { skippedRelationCount: data.skipped_relation_count };
    }
    case 'date':
      await restoreDateEvent({ path: { circle_id: circleId, event_id: id } });
      return { skippedRelationCount: 0 };
    case 'story':
      await restoreStory({ path: { circle_id: circleId, story_id: id } });
      return { skippedRelationCount: 0 };
  }
}

export function useRestoreRecord(): ApiMutation<RestoreResult, DeletedRecordRead> {
  const circle = useActiveCircle();
  return useApiMutation({
    mutationFn: (record: DeletedRecordRead) => restoreRecord(circle.id, record),
    invalidates: [['circles', circle.id], circleListKey],
  });
}
