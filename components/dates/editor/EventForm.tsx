import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { ConflictSheet, FormScreen, useLeaveGuard } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSaveDateEvent, type DateEvent, type DateEventInput } from '@/lib/queries/dates';

import { EventFields } from './EventFields';
import { showInvalidFormToast } from './showInvalidFormToast';
import { toEventFormValues, type EventFormState } from './useEventForm';

type EventFormProps = {
  form: EventFormState;
  /** The event to edit. Without it, the form creates one. */
  event?: DateEvent;
  kindField: ReactNode;
};

export function EventForm({ form, event, kindField }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { save, isPending, conflict } = useSaveDateEvent(event);
  const { isDirty } = useFormState({ control: form.control });
  const leaveGuard = useLeaveGuard(isDirty);

  function saveEvent(input: DateEventInput): void {
    save(input, {
      form,
      successMessage: t('dates.editor.saved'),
      onSuccess: () => leaveGuard.leave(),
      retry: form.handleSubmit(saveEvent, showInvalidFormToast),
    });
  }

  return (
    <FormScreen
      title={t(event ? 'dates.editor.editTitle' : 'dates.editor.newTitle')}
      submitLabel={t('dates.editor.save')}
      onSubmit={form.handleSubmit(saveEvent, showInvalidFormToast)}
      isSubmitting={isPending}
      leaveGuard={leaveGuard}
    >
      {kindField}
      <EventFields form={form} timeZone={event?.time_zone} />
      <ConflictSheet
        conflict={conflict}
        onShowLatest={(latest) => form.reset(toEventFormValues(latest))}
      />
    </FormScreen>
  );
}
