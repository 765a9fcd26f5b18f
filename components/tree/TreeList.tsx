import { useMemo, type ReactElement } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { listPeople } from '@/components/relations/familyMembers';
import { IconButton, ListCardItem, ScreenList, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import type { Family } from '@/lib/queries/relations';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';
import { getPersonName } from '@/utils/personName';
import type { TreeLayout } from '@/utils/treeLayout';
import { groupBy } from '@/utils/treeLayout/collections';

import type { CardActions } from './PersonCard';

type Row = { person: Person; generation: number; index: number; count: number };

function listRows(family: Family, { cards }: TreeLayout): Row[] {
  const knownCards = cards.filter(({ isPlaceholder }) => !isPlaceholder);
  return [...groupBy(knownCards, ({ y }) => y).values()].flatMap((rowCards, rowIndex) => {
    const personIds = rowCards.map(({ personId }) => personId);
    return listPeople(family, personIds).map((person, index) => ({
      person,
      generation: rowIndex + 1,
      index,
      count: personIds.length,
    }));
  });
}

type TreeListProps = CardActions & { family: Family; layout: TreeLayout };

/** The same people as the canvas, by generation, for screen readers and large text. */
export function TreeList({ family, layout, onPress, onLongPress }: TreeListProps): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(() => listRows(family, layout), [family, layout]);
  return (
    <ScreenList
      data={rows}
      keyExtractor={({ person }) => person.id}
      onRefresh={useRefreshCircle()}
      renderItem={({ item: { person, generation, index, count } }) => (
        <>
          {index === 0 && <SectionHeader title={t('tree.generation', { number: generation })} />}
          <ListCardItem index={index} count={count}>
            <PersonRow
              person={person}
              trailing={null}
              onPress={() => onPress(person.id)}
              action={
                <IconButton
                  icon="ellipsis-horizontal"
                  variant="plain"
                  label={t('tree.menu.open', { name: getPersonName(person) })}
                  onPress={() => onLongPress(person.id)}
                />
              }
            />
          </ListCardItem>
        </>
      )}
    />
  );
}
