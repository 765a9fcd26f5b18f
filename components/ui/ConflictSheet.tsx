import { useEffect, type ReactElement } from 'react';

import { useTranslation } from '@/lib/i18n';
import type { Conflict } from '@/lib/queries/useRecordSave';

import { MenuSheet } from './MenuSheet';
import { useSheet } from './useSheet';

type ConflictSheetProps<Saved> = {
  conflict: Conflict<Saved> | null;
  /** Resets the form to the newer record. */
  onShowLatest: (latest: Saved) => void;
};

/** Opens for each new conflict. Closing it keeps the form, and the next save asks again. */
export function ConflictSheet<Saved>({
  conflict,
  onShowLatest,
}: ConflictSheetProps<Saved>): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { open } = sheet;

  useEffect(() => {
    if (conflict) {
      open();
    }
  }, [conflict, open]);

  if (!conflict) {
    return null;
  }
  return (
    <MenuSheet
      sheet={sheet}
      title={t('ui.conflict.title')}
      message={t('ui.conflict.message')}
      items={[
        {
          title: t('ui.conflict.showNewer'),
          subtitle: t('ui.conflict.showNewerHint'),
          icon: 'refresh-outline',
          tint: 'holiday',
          onPress: () => {
            conflict.acceptLatest();
            onShowLatest(conflict.latest);
          },
        },
        {
          title: t('ui.conflict.saveMine'),
          subtitle: t('ui.conflict.saveMineHint'),
          icon: 'create-outline',
          tint: 'birthday',
          onPress: conflict.overwrite,
        },
      ]}
    />
  );
}
