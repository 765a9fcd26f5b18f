import type { ReactElement } from 'react';

import { MultiPersonPicker } from '@/components/people/PersonPicker';
import { PickerField, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { getPersonShortName } from '@/utils/personName';

import { AvatarRow } from './AvatarRow';
import { usePeopleByIds } from './usePeopleByIds';

type TaggedPeopleFieldProps = { value: string[]; onChange: (personIds: string[]) => void };

export function TaggedPeopleField({ value, onChange }: TaggedPeopleFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const people = usePeopleByIds(value);
  const label = t('stories.form.people');
  return (
    <>
      <PickerField
        label={label}
        placeholder={t('stories.form.peoplePlaceholder')}
        text={people.map(getPersonShortName).join(', ')}
        leading={people.length > 0 && <AvatarRow people={people} />}
        onPress={sheet.open}
      />
      <MultiPersonPicker sheet={sheet} title={label} selectedIds={value} onChange={onChange} />
    </>
  );
}
