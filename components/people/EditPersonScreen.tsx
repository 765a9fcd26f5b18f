import type { ReactElement } from 'react';

import { NotAllowedState, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { PersonForm } from './PersonForm';
import { PersonQueryState } from './PersonQueryState';

export function EditPersonScreen({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonQueryState personId={personId}>
      {(person) =>
        person.can_edit ? (
          <PersonForm key={person.id} person={person} />
        ) : (
          <Screen header={<ScreenHeader navigation="close" />}>
            <NotAllowedState message={t('people.cannotEdit.message')} />
          </Screen>
        )
      }
    </PersonQueryState>
  );
}
