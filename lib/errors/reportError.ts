import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { translate } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';

import { isTemporaryError } from './apiError';
import { getErrorMessage, getFieldErrorMessages } from './errorMessages';

export type FormErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

type ReportOptions<Values extends FieldValues> = {
  /** Receives the errors of request fields that have a form field of the same name. */
  form?: FormErrorTarget<Values>;
  /** Offered in the toast when the failure is temporary. */
  retry?: () => void;
};

function setFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: FormErrorTarget<Values>,
): void {
  for (const [fieldName, message] of Object.entries(getFieldErrorMessages(error, translate))) {
    if (fieldName in form.getValues()) {
      form.setError(fieldName as Path<Values>, { type: 'server', message });
    }
  }
}

/** Shows a failed request in a toast, and also at its fields, which may be scrolled out of view. */
export function reportError<Values extends FieldValues>(
  error: unknown,
  { form, retry }: ReportOptions<Values> = {},
): void {
  if (form) {
    setFieldErrors(error, form);
  }
  const canRetry = retry && isTemporaryError(error);
  showToast({
    message: getErrorMessage(error, translate),
    tone: 'error',
    action: canRetry ? { label: translate('common.retry'), onPress: retry } : undefined,
  });
}
