import type { ReactElement } from 'react';

import { useTranslation } from '@/lib/i18n';

import type { FieldProps } from './Field';
import { IconCircle } from './Icon';
import type { Option, OptionValue } from './options';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import { useSheet } from './useSheet';

export type SelectFieldProps<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isSearchable?: boolean;
};

export function SelectField<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  isSearchable,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selected?.label}
        description={selected?.description}
        placeholder={placeholder ?? t('ui.choose')}
        leading={selected?.icon && <IconCircle name={selected.icon} tint={selected.tint} />}
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isSearchable={isSearchable}
      />
    </>
  );
}
