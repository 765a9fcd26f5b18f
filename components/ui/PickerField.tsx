import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/lib/useIsLargeText';
import { mergeClassNames } from '@/utils/classNames';
import { joinLabelParts } from '@/utils/text';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldProps & {
  /** The current value as text. Without it the field shows `placeholder`. */
  text?: string | null;
  description?: string;
  placeholder?: string;
  leading?: ReactNode;
  onPress: () => void;
};

/** A field that shows its value and opens a sheet or a system picker. */
export function PickerField({
  text,
  description,
  placeholder,
  leading,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={joinLabelParts([fieldProps.label, text])}
        onPress={onPress}
        className={mergeClassNames(
          'min-h-[54px] flex-row items-center gap-1.5 rounded-[27px] border bg-surface py-2 pl-5 pr-3.5',
          fieldProps.error ? 'border-danger' : 'border-border',
          Boolean(leading) && 'min-h-[66px] gap-3 rounded-3xl px-4',
        )}
      >
        {!isLargeText && leading}
        <View className="flex-1">
          <Text
            variant={leading && text ? 'strong' : 'body'}
            numberOfLines={isLargeText ? undefined : 2}
            className={mergeClassNames(!text && 'text-text-muted')}
          >
            {text || placeholder}
          </Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
        <Icon name={leading ? 'chevron-forward' : 'chevron-down'} size={18} />
      </Touchable>
    </Field>
  );
}
