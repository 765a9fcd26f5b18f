import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, ConflictSheet, FormScreen, useLeaveGuard } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import {
  useSavePersonDate,
  type DateEvent,
  type PersonDateInput,
  type PersonDateKind,
} from '@/lib/queries/dates';
import type { Person } from '@/lib/queries/people';

import { PersonDateFields } from './PersonDateFields';
import { createPersonDateSchema, toPersonDateFormValues } from './personDateSchema';
import { showInvalidFormToast } from './showInvalidFormToast';

type PersonDateFormProps = {
  title: string;
  kind: PersonDateKind;
  person: Person;
  /** The person's existing event of this kind, if any. */
  event?: DateEvent;
  /** True when the screen behind shows `event`, which a date without a day removes. */
  isOverEventScreen?: boolean;
  /** The fields above the date. */
  children: ReactNode;
};

/** Edits a person's birth or death, which is the only source of its event. */
export function PersonDateForm(props: PersonDateFormProps): ReactElement {
  const { title, kind, person, event, isOverEventScreen, children } = props;
  const { t } = useTranslation();
  const { save, isPending, conflict } = useSavePersonDate(person, kind);
  const form = useForm({
    resolver: zodResolver(createPersonDateSchema(t)),
    defaultValues: toPersonDateFormValues(kind, person, event),
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  function saveDate(input: PersonDateInput): void {
    const removesEvent = !input.rule && !input.date?.day;
    const navigate = isOverEventScreen && removesEvent ? () => router.dismiss(2) : undefined;
    save(input, {
      form,
      successMessage: t('dates.editor.saved'),
      onSuccess: () => leaveGuard.leave(navigate),
      retry: form.handleSubmit(saveDate, showInvalidFormToast),
    });
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('dates.editor.save')}
      onSubmit={form.handleSubmit(saveDate, showInvalidFormToast)}
      isSubmitting={isPending}
      isSubmitDisabled={!person.can_edit}
      leaveGuard={leaveGuard}
    >
      {children}
      {person.can_edit ? (
        <PersonDateFields kind={kind} control={form.control} />
      ) : (
        <Banner icon="lock-closed-outline" message={t('dates.personDate.readOnly')} />
      )}
      <ConflictSheet
        conflict={conflict}
        onShowLatest={(latest) => form.reset(toPersonDateFormValues(kind, latest, event))}
      />
    </FormScreen>
  );
}
