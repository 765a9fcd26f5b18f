import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConflictSheet, FormScreen, useLeaveGuard, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePeople, useSavePerson, type Person, type PersonInput } from '@/lib/queries/people';
import { useToday } from '@/lib/useToday';
import { findDuplicatePerson } from '@/utils/duplicatePerson';

import { DuplicateSheet } from './DuplicateSheet';
import { PersonFormFields } from './PersonFormFields';
import { createPersonSchema, toPersonFormValues } from './personFormSchema';

type PersonFormProps = {
  /** The person to edit. Without it, the form creates one. */
  person?: Person;
  /** Initial values for a new person. */
  defaults?: Partial<Person>;
};

export function PersonForm({ person, defaults }: PersonFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: people = [] } = usePeople();
  const { save, isPending, recordId, conflict } = useSavePerson(person);
  const form = useForm({
    resolver: zodResolver(createPersonSchema(t, today)),
    defaultValues: toPersonFormValues(person ?? defaults),
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const duplicateSheet = useSheet();
  const [duplicate, setDuplicate] = useState<Person>();

  function openPerson({ id }: Person): void {
    leaveGuard.leave(() => router.replace(`/person/${id}`));
  }

  function savePerson(input: PersonInput): void {
    save(input, {
      form,
      successMessage: person
        ? t('common.saved')
        : t('people.form.added', { name: input.first_name }),
      onSuccess: person ? () => leaveGuard.leave() : openPerson,
      retry: form.handleSubmit(savePerson),
    });
  }

  function saveUnlessDuplicate(input: PersonInput): void {
    // An attempt that timed out may already be in the list.
    const otherPeople = people.filter(({ id }) => id !== recordId);
    const match = person ? undefined : findDuplicatePerson(input, otherPeople);
    if (match) {
      setDuplicate(match);
      duplicateSheet.open();
    } else {
      savePerson(input);
    }
  }

  return (
    <FormScreen
      title={t(person ? 'people.form.editTitle' : 'people.form.newTitle')}
      submitLabel={t('people.form.save')}
      onSubmit={form.handleSubmit(saveUnlessDuplicate)}
      isSubmitting={isPending}
      leaveGuard={leaveGuard}
    >
      <PersonFormFields form={form} personId={person?.id} />
      {duplicate && (
        <DuplicateSheet
          sheet={duplicateSheet}
          person={duplicate}
          onOpenExisting={() => openPerson(duplicate)}
          onAddAnyway={form.handleSubmit(savePerson)}
        />
      )}
      <ConflictSheet
        conflict={conflict}
        onShowLatest={(latest) => form.reset(toPersonFormValues(latest))}
      />
    </FormScreen>
  );
}
