import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormChoiceChips, FormDateValueField, FormTextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { PersonInput } from '@/lib/queries/people';

import { genderChoices, type PersonFormValues } from './personFormSchema';

// Autofill would offer the user's own name for someone else.
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

type PersonBasicFieldsProps = {
  form: UseFormReturn<PersonFormValues, unknown, PersonInput>;
  autoFocus?: boolean;
  isGenderHidden?: boolean;
};

export function PersonBasicFields({
  form: { control, setFocus },
  autoFocus,
  isGenderHidden,
}: PersonBasicFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [birth, isDeceased] = useWatch({ control, name: ['birth', 'is_deceased'] });
  const lacksBirthday = birth.year.length === 4 && !birth.day && !isDeceased;
  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="first_name"
        label={t('people.form.firstName')}
        autoFocus={autoFocus}
        onSubmitEditing={() => setFocus('last_name')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="last_name"
        label={t('people.form.lastName')}
        onSubmitEditing={() => setFocus('birth')}
      />
      <FormDateValueField
        control={control}
        name="birth"
        label={t('people.form.birth')}
        hint={lacksBirthday ? t('people.form.noReminderHint') : undefined}
      />
      {!isGenderHidden && (
        <FormChoiceChips
          control={control}
          name="gender"
          label={t('people.form.gender')}
          hint={t('people.form.genderHint')}
          options={genderChoices.map((value) => ({
            value,
            label: t(`people.form.genders.${value}`),
          }))}
        />
      )}
    </>
  );
}
