import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/utils/classNames';

import { Icon } from './Icon';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
};

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" accessible aria-live="polite" className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="secondary" className="flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}

/** Lays out a control with its label above and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={mergeClassNames('gap-2', className)}>
      {!isLabelHidden && (
        <Text variant="label" className="px-1 text-[13px] leading-[18px]">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
