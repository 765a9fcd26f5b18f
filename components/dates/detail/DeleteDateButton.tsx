import type { ReactElement } from 'react';

import { Button, ConfirmSheet, useSheet } from '@/components/ui';
import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';
import { useDeleteDateEvent, useRestoreDateEvent } from '@/lib/queries/dates';
import { showToast } from '@/lib/stores/toast';

export function DeleteDateButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const deleteEvent = useDeleteDateEvent(eventId);
  const restoreEvent = useRestoreDateEvent();

  function handleDeleted(): void {
    goBack();
    showToast({
      message: t('dates.detail.deleted'),
      tone: 'success',
      action: {
        label: t('common.undo'),
        onPress: () => restoreEvent.mutate(eventId, { successMessage: t('dates.detail.restored') }),
      },
    });
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t('dates.detail.delete')}
        isLoading={deleteEvent.isPending}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('dates.detail.deleteTitle')}
        message={t('dates.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deleteEvent.mutate(undefined, { onSuccess: handleDeleted })}
      />
    </>
  );
}
