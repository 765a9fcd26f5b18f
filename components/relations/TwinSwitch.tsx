import type { ReactElement } from 'react';

import { ListCard, SwitchRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { useAddRelative, useRemoveFromTwinGroup, type Family } from '@/lib/queries/relations';

type TwinSwitchProps = { family: Family; person: Person; sibling: Person };

export function TwinSwitch({ family: { index }, person, sibling }: TwinSwitchProps): ReactElement {
  const { t } = useTranslation();
  const addRelative = useAddRelative(person.id);
  const removeFromTwinGroup = useRemoveFromTwinGroup();
  const twinGroup = index.getTwinGroup(person.id);

  function saveTwinStatus(areTwins: boolean): void {
    const options = { successMessage: t('common.saved') };
    if (areTwins) {
      addRelative.mutate({ kind: 'twin', relative_id: sibling.id }, options);
    } else {
      removeFromTwinGroup.mutate(sibling.id, options);
    }
  }

  return (
    <ListCard>
      <SwitchRow
        icon="infinite-outline"
        tint="holiday"
        title={t('relations.edit.areTwins')}
        value={twinGroup !== undefined && twinGroup === index.getTwinGroup(sibling.id)}
        onChange={saveTwinStatus}
      />
    </ListCard>
  );
}
