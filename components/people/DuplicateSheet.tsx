import type { ReactElement } from 'react';

import { Button, ListCard, Sheet, type SheetController } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { formatDateValue } from '@/utils/dateValue';
import { capitalize, joinDetails } from '@/utils/text';

import { PersonRow } from './PersonRow';

type DuplicateSheetProps = {
  sheet: SheetController;
  person: Person;
  /** Replaces the label of the button that calls `onOpenExisting`. */
  existingLabel?: string;
  onOpenExisting: () => void;
  onAddAnyway: () => void;
};

export function DuplicateSheet({
  sheet,
  person,
  existingLabel,
  onOpenExisting,
  onAddAnyway,
}: DuplicateSheetProps): ReactElement {
  const { t, locale } = useTranslation();
  const birth = person.birth && formatDateValue(person.birth, t, locale);
  return (
    <Sheet
      sheet={sheet}
      title={t('people.duplicate.title')}
      message={t('people.duplicate.message')}
    >
      <ListCard className="mb-1">
        <PersonRow
          person={person}
          subtitle={capitalize(joinDetails([person.kinship_label, birth]))}
        />
      </ListCard>
      <Button
        label={existingLabel ?? t('people.duplicate.open')}
        onPress={() => sheet.closeThen(onOpenExisting)}
      />
      <Button
        variant="secondary"
        label={t('people.duplicate.add')}
        onPress={() => sheet.closeThen(onAddAnyway)}
      />
    </Sheet>
  );
}
