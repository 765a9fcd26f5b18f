import type { ReactElement } from 'react';

import { Button, ConfirmSheet, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useUndoImport } from '@/lib/queries/imports';
import { showToast } from '@/lib/stores/toast';
import type { ImportUndoResult } from '@/services/api';

type UndoImportButtonProps = {
  importId: string;
  label: string;
  size?: 'large' | 'small';
  onUndone?: () => void;
};

export function UndoImportButton({
  importId,
  onUndone,
  ...buttonProps
}: UndoImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const undoImport = useUndoImport(importId);

  function handleSuccess({ kept_person_count: count }: ImportUndoResult): void {
    const message = count > 0 ? t('imports.undo.kept', { count }) : t('imports.undo.done');
    showToast({ message, tone: 'success' });
    onUndone?.();
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant="dangerText"
        isLoading={undoImport.isPending}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('imports.undo.title')}
        message={t('imports.undo.message')}
        confirmLabel={t('imports.undo.confirm')}
        cancelLabel={t('imports.undo.cancel')}
        isDestructive
        onConfirm={() => undoImport.mutate(undefined, { onSuccess: handleSuccess })}
      />
    </>
  );
}
