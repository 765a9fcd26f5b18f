import { useMemo, type ReactElement } from 'react';

import { Button, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Family } from '@/lib/queries/relations';

import { PeopleSheet } from './PeopleSheet';

type UnlinkedPeopleProps = {
  family: Family;
  focusId: string;
  onSelect: (personId: string) => void;
};

/** Leads to the people whom no branch of the shown tree reaches. */
export function UnlinkedPeople({ family, focusId, onSelect }: UnlinkedPeopleProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const people = useMemo(() => {
    const connectedIds = family.index.findConnectedIds(focusId);
    return family.people.filter(({ id }) => !connectedIds.has(id));
  }, [family, focusId]);
  return (
    <>
      {people.length > 0 && (
        <Button
          variant="text"
          size="small"
          icon="link-outline"
          label={t('tree.unlinked.button', { count: people.length })}
          onPress={sheet.open}
          className="-mt-2 ml-2 self-start"
        />
      )}
      <PeopleSheet
        sheet={sheet}
        title={t('tree.unlinked.title')}
        people={people}
        onSelect={onSelect}
      />
    </>
  );
}
