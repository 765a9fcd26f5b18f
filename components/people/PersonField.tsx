import type { ReactElement } from 'react';

import { Button, PickerField, useSheet, type FieldProps } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePeople } from '@/lib/queries/people';
import { useToday } from '@/lib/useToday';
import { getPersonName } from '@/utils/personName';

import { describePerson } from './describePerson';
import { PersonAvatar } from './PersonAvatar';
import { PersonPicker } from './PersonPicker';

type PersonFieldProps = FieldProps & {
  /** A person's ID. */
  value: string | null;
  onChange: (personId: string | null) => void;
  excludedIds?: readonly string[];
  onCreate?: (typedName: string) => void;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
};

export function PersonField({
  value,
  onChange,
  excludedIds,
  onCreate,
  isClearable,
  ...fieldProps
}: PersonFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sheet = useSheet();
  const person = usePeople().data?.find(({ id }) => id === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={person && getPersonName(person)}
        description={person && describePerson(person, today, t)}
        placeholder={t('people.picker.placeholder')}
        leading={person && <PersonAvatar person={person} size={40} />}
        onPress={sheet.open}
      />
      {isClearable && person && (
        <Button
          variant="text"
          size="small"
          label={t('people.picker.clear')}
          onPress={() => onChange(null)}
          className="-my-4 self-end"
        />
      )}
      <PersonPicker
        sheet={sheet}
        title={fieldProps.label}
        selectedId={value}
        excludedIds={excludedIds}
        onSelect={({ id }) => onChange(id)}
        onCreate={onCreate}
      />
    </>
  );
}
