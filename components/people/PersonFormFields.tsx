import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormDateValueField, FormSwitchRow, FormTextField, ListCard, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePeople, type PersonInput } from '@/lib/queries/people';
import { getPersonName } from '@/utils/personName';

import { NAME_INPUT_PROPS, PersonBasicFields } from './PersonBasicFields';
import type { PersonFormValues } from './personFormSchema';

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
      <PersonBasicFields form={form} autoFocus={!personId} />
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
