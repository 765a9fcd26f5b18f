import type { ReactElement } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import {
  ChoiceChips,
  MultiChoiceChips,
  type ChoiceChipsProps,
  type MultiChoiceChipsProps,
} from './ChoiceChips';
import type { OptionValue } from './options';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

/** A field's props, with `value`, `onChange` and `error` supplied by react-hook-form. */
export type BoundProps<Props, Values extends FieldValues, Output, Name = FieldPath<Values>> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & { control: Control<Values, unknown, Output>; name: Name };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output, FieldPathByValue<Values, string>>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output, Value extends OptionValue>({
  control,
  name,
  ...props
}: BoundProps<SelectFieldProps<Value>, Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <SelectField {...props} value={value} onChange={onChange} error={error?.message} />
      )}
    />
  );
}

export function FormChoiceChips<Values extends FieldValues, Output, Value extends OptionValue>({
  control,
  name,
  ...props
}: BoundProps<ChoiceChipsProps<Value>, Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <ChoiceChips {...props} value={value} onChange={onChange} error={error?.message} />
      )}
    />
  );
}

export function FormMultiChoiceChips<
  Values extends FieldValues,
  Output,
  Value extends OptionValue,
>({
  control,
  name,
  ...props
}: BoundProps<MultiChoiceChipsProps<Value>, Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <MultiChoiceChips {...props} value={value} onChange={onChange} error={error?.message} />
      )}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Values, Output, FieldPathByValue<Values, boolean>>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <SwitchRow {...props} value={value} onChange={onChange} />
      )}
    />
  );
}
