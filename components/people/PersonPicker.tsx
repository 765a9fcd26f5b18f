import { useMemo, type ReactElement } from 'react';

import {
  Button,
  ListCard,
  ListRow,
  QueryState,
  Sheet,
  SheetList,
  type SheetController,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePeople, type Person } from '@/lib/queries/people';
import { toggleItem } from '@/utils/arrays';
import { getPersonSearchText } from '@/utils/personName';

import { PersonRow } from './PersonRow';

type PickerProps = {
  sheet: SheetController;
  title: string;
  excludedIds?: readonly string[];
  /** Adds a "Someone new" row. Called with the search text after the sheet has closed. */
  onCreate?: (typedName: string) => void;
};

type PersonListProps = PickerProps & { renderRow: (person: Person) => ReactElement };

function PersonList({ sheet, excludedIds, onCreate, renderRow }: PersonListProps): ReactElement {
  const { t } = useTranslation();
  const query = usePeople();
  const people = useMemo(
    () => (query.data ?? []).filter((person) => !excludedIds?.includes(person.id)),
    [query.data, excludedIds],
  );

  function renderCreateRow(typedName: string): ReactElement | undefined {
    return (
      onCreate && (
        <ListCard className="mb-3">
          <ListRow
            icon="person-add-outline"
            tint="birthday"
            title={t('people.picker.newPerson')}
            subtitle={typedName.trim()}
            onPress={() => sheet.closeThen(() => onCreate(typedName.trim()))}
          />
        </ListCard>
      )
    );
  }

  return (
    <QueryState query={query} className="px-5">
      {() => (
        <SheetList
          items={people}
          getKey={(person) => person.id}
          getSearchText={getPersonSearchText}
          searchLabel={t('people.search')}
          emptyMessage={t('people.picker.empty')}
          renderHeader={renderCreateRow}
          renderRow={renderRow}
        />
      )}
    </QueryState>
  );
}

type PersonPickerProps = PickerProps & {
  selectedId?: string | null;
  /** Called after the sheet has closed, so it may navigate. */
  onSelect: (person: Person) => void;
};

export function PersonPicker({ selectedId, onSelect, ...props }: PersonPickerProps): ReactElement {
  const { sheet, title } = props;
  return (
    <Sheet sheet={sheet} title={title} isScrollable={false} isTall>
      <PersonList
        {...props}
        renderRow={(person) => (
          <PersonRow
            person={person}
            role="radio"
            isChecked={person.id === selectedId}
            onPress={() => sheet.closeThen(() => onSelect(person))}
          />
        )}
      />
    </Sheet>
  );
}

type MultiPersonPickerProps = PickerProps & {
  selectedIds: readonly string[];
  onChange: (personIds: string[]) => void;
};

export function MultiPersonPicker({
  selectedIds,
  onChange,
  ...props
}: MultiPersonPickerProps): ReactElement {
  const { t } = useTranslation();
  const { sheet, title } = props;
  return (
    <Sheet
      sheet={sheet}
      title={title}
      isScrollable={false}
      isTall
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      <PersonList
        {...props}
        renderRow={(person) => (
          <PersonRow
            person={person}
            role="checkbox"
            isChecked={selectedIds.includes(person.id)}
            onPress={() => onChange(toggleItem(selectedIds, person.id))}
          />
        )}
      />
    </Sheet>
  );
}
