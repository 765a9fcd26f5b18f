import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import {
  FormChoiceChips,
  FormDateValueField,
  FormSwitchRow,
  FormTextField,
  ListCard,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePeople, type PersonInput } from '@/lib/queries/people';
import { getPersonName } from '@/utils/personName';

import { genderChoices, type PersonFormValues } from './personFormSchema';

// Autofill would offer the user's own name and number for someone else.
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

type PersonFormFieldsProps = {
  form: UseFormReturn<PersonFormValues, unknown, PersonInput>;
  /** Undefined for a new person. */
  personId?: string;
};

export function PersonFormFields({ form, personId }: PersonFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const [isDeceased, isMe] = useWatch({ control, name: ['is_deceased', 'is_me'] });
  const otherMe = usePeople().data?.find((person) => person.is_me && person.id !== personId);
  const replacedName = isMe && otherMe ? getPersonName(otherMe) : undefined;

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="first_name"
        label={t('people.form.firstName')}
        autoFocus={!personId}
        onSubmitEditing={() => setFocus('last_name')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="last_name"
        label={t('people.form.lastName')}
        onSubmitEditing={() => setFocus('birth')}
      />
      <FormDateValueField control={control} name="birth" label={t('people.form.birth')} />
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
      <ListCard>
        <FormSwitchRow
          control={control}
          name="is_me"
          icon="happy-outline"
          title={t('people.form.isMe')}
          subtitle={replacedName && t('people.form.replacesMe', { name: replacedName })}
        />
        <FormSwitchRow
          control={control}
          name="is_deceased"
          icon="leaf-outline"
          tint="neutral"
          title={t('people.form.isDeceased')}
        />
      </ListCard>
      {isDeceased && (
        <>
          <FormDateValueField control={control} name="death" label={t('people.form.death')} />
          <ListCard>
            <FormSwitchRow
              control={control}
              name="remembrance_on"
              icon="flower-outline"
              tint="neutral"
              title={t('people.form.remembrance')}
              subtitle={t('people.form.remembranceHint')}
            />
          </ListCard>
        </>
      )}
      <Text variant="section" role="heading" className="-mb-2 mt-1">
        {t('people.form.moreDetails')}
      </Text>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="middle_name"
        label={t('people.form.middleName')}
        onSubmitEditing={() => setFocus('birth_last_name')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="birth_last_name"
        label={t('people.form.birthLastName')}
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('people.form.phone')}
        hint={t('people.form.phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
