import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toggleItem } from '@/utils/arrays';

import { Field, type FieldProps } from './Field';
import type { Option, OptionValue } from './options';
import { Pill } from './Pill';

export type ChoiceChipsProps<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Pill
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export type MultiChoiceChipsProps<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
};

export function MultiChoiceChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: MultiChoiceChipsProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = value.includes(option.value);
          return (
            <Pill
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? 'checkmark' : option.icon}
              isSelected={isSelected}
              onPress={() => onChange(toggleItem(value, option.value))}
            />
          );
        })}
      </View>
    </Field>
  );
}
