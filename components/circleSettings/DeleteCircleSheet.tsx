import type { ReactElement } from 'react';

import { ExportOptions } from '@/components/account/ExportOptions';
import { ConfirmSheet, Section, type SheetController } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDeleteCircle } from '@/lib/queries/circleAdministration';
import { useActiveCircle } from '@/lib/session/activeCircle';

export function DeleteCircleSheet({ sheet }: { sheet: SheetController }): ReactElement {
  const { t } = useTranslation();
  const { name } = useActiveCircle();
  const deleteCircle = useDeleteCircle();
  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('sharing.circleSettings.deleteTitle', { name })}
      message={t('sharing.circleSettings.deleteMessage')}
      confirmLabel={t('sharing.circleSettings.deleteConfirm')}
      typedConfirmation={{ label: t('sharing.circleSettings.deleteLabel'), expectedText: name }}
      isDestructive
      onConfirm={() =>
        deleteCircle.mutate(undefined, { successMessage: t('sharing.circleSettings.deleted') })
      }
    >
      <Section title={t('account.export.first')} variant="label">
        <ExportOptions />
      </Section>
    </ConfirmSheet>
  );
}
