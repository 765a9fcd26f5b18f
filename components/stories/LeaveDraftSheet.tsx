import type { ReactElement } from 'react';

import { MenuSheet, type LeaveGuard } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

type LeaveDraftSheetProps = { leaveGuard: LeaveGuard; onDiscard: () => void };

export function LeaveDraftSheet({ leaveGuard, onDiscard }: LeaveDraftSheetProps): ReactElement {
  const { t } = useTranslation();

  function discardAndLeave(): void {
    onDiscard();
    leaveGuard.confirmLeave();
  }

  return (
    <MenuSheet
      sheet={leaveGuard.sheet}
      title={t('stories.draft.leaveTitle')}
      message={t('stories.draft.leaveMessage')}
      items={[
        {
          title: t('stories.draft.keep'),
          subtitle: t('stories.draft.keepHint'),
          icon: 'bookmark-outline',
          tint: 'event',
          onPress: leaveGuard.confirmLeave,
        },
        {
          title: t('stories.draft.keepWriting'),
          icon: 'create-outline',
          tint: 'holiday',
          onPress: leaveGuard.sheet.close,
        },
        {
          title: t('stories.draft.discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: discardAndLeave,
        },
      ]}
    />
  );
}
