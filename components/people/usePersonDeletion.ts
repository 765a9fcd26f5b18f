import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';
import { useDeletePerson, useRestorePerson, type Person } from '@/lib/queries/people';
import { showToast } from '@/lib/stores/toast';
import { getPersonName } from '@/utils/personName';

/** Returns a function that deletes `person`, leaves the screen and offers Undo. */
export function usePersonDeletion(person: Person): () => void {
  const { t } = useTranslation();
  const deletion = useDeletePerson(person.id);
  const restoration = useRestorePerson();
  const name = getPersonName(person);

  function restorePerson(): void {
    restoration.mutate(person.id, {
      onSuccess({ skipped_relation_count: count }) {
        const key = count > 0 ? 'people.restoredWithoutRelations' : 'people.restored';
        showToast({ message: t(key, { name, count }), tone: 'success' });
      },
    });
  }

  function handleDeleted(): void {
    goBack();
    showToast({
      message: t('people.deleted', { name }),
      tone: 'info',
      action: { label: t('common.undo'), onPress: restorePerson },
    });
  }

  return () => deletion.mutate(undefined, { onSuccess: handleDeleted });
}
