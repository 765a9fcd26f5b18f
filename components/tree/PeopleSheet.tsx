import type { ReactElement } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { Sheet, SheetList, type SheetController } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { getPersonSearchText } from '@/utils/personName';

type PeopleSheetProps = {
  sheet: SheetController;
  title: string;
  people: Person[];
  /** Called after the sheet has closed. */
  onSelect: (personId: string) => void;
};

/** A searchable list of the given people, whose rows are actions and not choices in a form. */
export function PeopleSheet({ sheet, title, people, onSelect }: PeopleSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheet} title={title} isScrollable={false} isTall>
      <SheetList
        items={people}
        getKey={(person) => person.id}
        getSearchText={getPersonSearchText}
        searchLabel={t('people.search')}
        renderRow={(person) => (
          <PersonRow person={person} onPress={() => sheet.closeThen(() => onSelect(person.id))} />
        )}
      />
    </Sheet>
  );
}
