import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { usePalette } from '@/lib/usePalette';
import { mergeClassNames } from '@/utils/classNames';

import { Field, type FieldProps } from './Field';

// The container's border shows focus instead.
const NO_OUTLINE: TextStyle = { outlineStyle: 'solid', outlineWidth: 0 };

export type TextFieldProps = Omit<TextInputProps, 'className'> &
  FieldProps & {
    leading?: ReactNode;
    trailing?: ReactNode;
    inputClassName?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  leading,
  trailing,
  inputClassName,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}
    >
      <View
        className={mergeClassNames(
          'flex-row items-center rounded-[27px] border bg-surface',
          isFocused ? 'border-primary' : 'border-border',
          Boolean(error) && 'border-danger',
        )}
      >
        {leading ? <View className="pl-5">{leading}</View> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.primary}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClassNames(
            'min-h-[52px] min-w-0 flex-1 px-5 py-2 font-body text-[16px]',
            inputProps.multiline && 'min-h-[160px] py-4 leading-[24px]',
            Boolean(leading) && 'pl-2.5',
            Boolean(trailing) && 'pr-0',
            inputClassName,
          )}
          style={[NO_OUTLINE, { color: palette.text }, style]}
          {...inputProps}
        />
        {trailing ? <View className="pr-1">{trailing}</View> : null}
      </View>
    </Field>
  );
}
