import type { ReactElement } from 'react';

import { CircleRow } from '@/components/circles/CircleRow';
import { DeleteCircleSheet } from '@/components/circleSettings/DeleteCircleSheet';
import { TransferOwnershipSheet } from '@/components/circleSettings/TransferOwnershipSheet';
import { ListCard, ListRow, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { ActiveCircleContext } from '@/lib/session/activeCircle';
import type { CircleRead } from '@/services/api';

/** Transfers or deletes `circle` without opening it, so that the user stays on their screen. */
export function OwnedCircleCard({ circle }: { circle: CircleRead }): ReactElement {
  const { t } = useTranslation();
  const transferSheet = useSheet();
  const deleteSheet = useSheet();
  return (
    <ActiveCircleContext value={circle}>
      <ListCard>
        <CircleRow circle={circle} />
        {circle.member_count > 1 && (
          <ListRow
            icon="key-outline"
            tint="holiday"
            title={t('sharing.circleSettings.transfer')}
            onPress={transferSheet.open}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('sharing.circleSettings.delete')}
          isDestructive
          onPress={deleteSheet.open}
        />
      </ListCard>
      <TransferOwnershipSheet sheet={transferSheet} />
      <DeleteCircleSheet sheet={deleteSheet} />
    </ActiveCircleContext>
  );
}
