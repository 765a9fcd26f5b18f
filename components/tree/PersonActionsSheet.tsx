import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { RelativeRole } from '@/components/relations/relativeRoles';
import { RoleGrid } from '@/components/relations/RoleGrid';
import { Field, ListCard, ListRow, Sheet, type SheetController } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { getPersonName } from '@/utils/personName';

type PersonActionsSheetProps = {
  sheet: SheetController;
  person: Person;
  onAddRelative: (personId: string, role: RelativeRole) => void;
  onCentre: (personId: string) => void;
};

export function PersonActionsSheet(props: PersonActionsSheetProps): ReactElement {
  const { sheet, person, onAddRelative, onCentre } = props;
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheet} title={getPersonName(person)}>
      <Field label={t('tree.menu.addRelative')}>
        <RoleGrid onPress={(role) => sheet.closeThen(() => onAddRelative(person.id, role))} />
      </Field>
      <ListCard>
        <ListRow
          icon="locate-outline"
          title={t('tree.menu.centre')}
          onPress={() => sheet.closeThen(() => onCentre(person.id))}
        />
        <ListRow
          icon="person-outline"
          tint="birthday"
          title={t('tree.menu.openPerson')}
          onPress={() => sheet.closeThen(() => router.push(`/person/${person.id}`))}
        />
      </ListCard>
    </Sheet>
  );
}
