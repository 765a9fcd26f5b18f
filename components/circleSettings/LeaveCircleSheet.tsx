import type { ReactElement } from 'react';

import { ExportOptions } from '@/components/account/ExportOptions';
import { ConfirmSheet, Section, type SheetController } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useLeaveCircle } from '@/lib/queries/members';
import { useActiveCircle } from '@/lib/session/activeCircle';

type LeaveCircleSheetProps = {
  sheet: SheetController;
  /** Offered instead of leaving while the user is the owner. */
  onTransferOwnership: () => void;
};

export function LeaveCircleSheet({
  sheet,
  onTransferOwnership,
}: LeaveCircleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name, role } = useActiveCircle();
  const leaveCircle = useLeaveCircle();

  if (role === 'owner') {
    return (
      <ConfirmSheet
        sheet={sheet}
        title={t('sharing.circleSettings.ownerLeaveTitle')}
        message={t('sharing.circleSettings.ownerLeaveMessage')}
        confirmLabel={t('sharing.circleSettings.transfer')}
        onConfirm={onTransferOwnership}
      />
    );
  }
  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('sharing.circleSettings.leaveTitle', { name })}
      message={t('sharing.circleSettings.leaveMessage')}
      confirmLabel={t('sharing.circleSettings.leave')}
      isDestructive
      onConfirm={() =>
        leaveCircle.mutate(undefined, { successMessage: t('sharing.circleSettings.left') })
      }
    >
      <Section title={t('account.export.first')} variant="label">
        <ExportOptions />
      </Section>
    </ConfirmSheet>
  );
}
