import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { PersonField } from '@/components/people/PersonField';
import { FormScreen, ListCard, ListRow, QueryState, SkeletonList } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDateEvents } from '@/lib/queries/dates';
import { usePeople, type Person } from '@/lib/queries/people';

import { PersonDateForm } from './PersonDateForm';

/** The person form asks for the birth date too, and checks for duplicates. */
function openPersonForm(name = ''): void {
  router.replace({ pathname: '/person/new', params: { name } });
}

/** The editor's frame, while there is nothing to save yet. */
function PendingForm({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('dates.editor.newTitle')}
      submitLabel={t('dates.editor.save')}
      onSubmit={() => undefined}
      isSubmitDisabled
    >
      {children}
    </FormScreen>
  );
}

function BirthdayForm({ person, children }: { person: Person; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState
      query={useDateEvents({ person_id: person.id })}
      skeleton={<SkeletonList rowCount={2} />}
      renderFallback={(state) => (
        <PendingForm>
          {children}
          {state}
        </PendingForm>
      )}
    >
      {(events) => (
        <PersonDateForm
          title={t('dates.editor.newTitle')}
          kind="birthday"
          person={person}
          event={events.find(({ kind }) => kind === 'birthday')}
        >
          {children}
        </PersonDateForm>
      )}
    </QueryState>
  );
}

type NewBirthdayFormProps = { kindField: ReactNode; initialPersonId?: string };

/** Asks whose birthday it is, then edits that person. */
export function NewBirthdayForm({
  kindField,
  initialPersonId,
}: NewBirthdayFormProps): ReactElement {
  const { t } = useTranslation();
  const [personId, setPersonId] = useState(initialPersonId ?? null);
  const person = usePeople().data?.find(({ id }) => id === personId);
  const fields = (
    <>
      {kindField}
      <PersonField
        label={t('dates.personDate.who')}
        value={personId}
        onChange={setPersonId}
        onCreate={openPersonForm}
      />
    </>
  );

  if (person) {
    return (
      <BirthdayForm key={person.id} person={person}>
        {fields}
      </BirthdayForm>
    );
  }
  return (
    <PendingForm>
      {fields}
      <ListCard>
        <ListRow
          icon="person-add-outline"
          tint="birthday"
          title={t('people.picker.newPerson')}
          subtitle={t('dates.personDate.newPersonHint')}
          onPress={openPersonForm}
        />
      </ListCard>
    </PendingForm>
  );
}
