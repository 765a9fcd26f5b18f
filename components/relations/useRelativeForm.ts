import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createPersonSchema,
  toPersonFormValues,
  type PersonFormValues,
} from '@/components/people/personFormSchema';
import { useLeaveGuard, useSheet, type LeaveGuard, type SheetController } from '@/components/ui';
import { getErrorCode, getErrorMessage } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import type { Person, PersonInput } from '@/lib/queries/people';
import { useAddRelative, type Family } from '@/lib/queries/relations';
import { useToday } from '@/lib/useToday';
import type { RelativeCreate } from '@/services/api';
import { findDuplicatePerson } from '@/utils/duplicatePerson';

import {
  buildLinkRequest,
  createLinkSchema,
  getRoleDefaults,
  suggestRole,
  type LinkValues,
} from './linkForm';
import { roleDetails, type RelativeRole } from './relativeRoles';

type RelativeFormState = {
  linkForm: UseFormReturn<LinkValues>;
  personForm: UseFormReturn<PersonFormValues, unknown, PersonInput>;
  leaveGuard: LeaveGuard;
  isPending: boolean;
  duplicate: Person | undefined;
  duplicateSheet: SheetController;
  changeRole: (role: RelativeRole) => void;
  submit: () => void;
  saveExisting: (relativeId: string) => void;
  saveNew: () => void;
};

export function useRelativeForm(
  { index, people }: Family,
  person: Person,
  initialRole?: RelativeRole,
): RelativeFormState {
  const { t } = useTranslation();
  const today = useToday();
  const addRelative = useAddRelative(person.id);
  const [ids] = useState(() => ({ relation: randomUUID(), person: randomUUID() }));
  const [duplicate, setDuplicate] = useState<Person>();
  const duplicateSheet = useSheet();

  const linkForm = useForm<LinkValues>({
    resolver: zodResolver(createLinkSchema(t, index, person.id)),
    defaultValues: {
      source: 'new',
      relativeId: null,
      parentQualifier: 'biological',
      partnerQualifier: 'married',
      ...getRoleDefaults(index, person.id, initialRole ?? suggestRole(index, person.id)),
    },
  });
  const personForm = useForm({
    resolver: zodResolver(createPersonSchema(t, today)),
    defaultValues: toPersonFormValues(),
  });
  const leaveGuard = useLeaveGuard(personForm.formState.isDirty || linkForm.formState.isDirty);

  /** Marks the field that can resolve a refusal. The toast covers a field that is scrolled away. */
  function markRefusedField(error: unknown): void {
    const code = getErrorCode(error);
    if (code?.startsWith('relation_')) {
      const field = code === 'relation_too_many_parents' ? 'parentQualifier' : 'relativeId';
      linkForm.setError(field, { message: getErrorMessage(error, t) });
    }
  }

  function save(relative: Partial<RelativeCreate>): void {
    const request = { ...buildLinkRequest(linkForm.getValues()), ...relative, id: ids.relation };
    addRelative.mutate(request, {
      successMessage: t('relations.form.added'),
      onSuccess: () => leaveGuard.leave(),
      onError: markRefusedField,
    });
  }

  function saveExisting(relativeId: string): void {
    save({ relative_id: relativeId });
  }

  function saveNew(input: PersonInput): void {
    const gender = roleDetails[linkForm.getValues('role')].gender ?? input.gender;
    save({ new_person: { ...input, gender, id: ids.person } });
  }

  function saveUnlessDuplicate(input: PersonInput): void {
    // An attempt that timed out may already be in the list.
    const otherPeople = people.filter(({ id }) => id !== ids.person && id !== person.id);
    const match = findDuplicatePerson(input, otherPeople);
    if (match) {
      setDuplicate(match);
      duplicateSheet.open();
    } else {
      saveNew(input);
    }
  }

  async function submit({ source, relativeId }: LinkValues): Promise<void> {
    if (source === 'existing' && relativeId) {
      saveExisting(relativeId);
    } else {
      await personForm.handleSubmit(saveUnlessDuplicate)();
    }
  }

  return {
    linkForm,
    personForm,
    leaveGuard,
    isPending: addRelative.isPending,
    duplicate,
    duplicateSheet,
    changeRole: (role) =>
      linkForm.reset({ ...linkForm.getValues(), ...getRoleDefaults(index, person.id, role) }),
    submit: linkForm.handleSubmit(submit),
    saveExisting,
    saveNew: personForm.handleSubmit(saveNew),
  };
}
