import type { ReactElement, Ref } from 'react';
import { Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View, type TextInput } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { formatMonth } from '@/utils/calendarDate';
import type { DateValueDraft } from '@/utils/dateValueDraft';
import { removeNonDigits } from '@/utils/digits';
import { capitalize } from '@/utils/text';

import { Field, type FieldProps } from './Field';
import type { BoundProps } from './formFields';
import { MonthSheet } from './MonthSheet';
import { PickerField } from './PickerField';
import { Pill } from './Pill';
import { TextField } from './TextField';
import { useSheet } from './useSheet';

const DAY_WIDTH = 68;
const YEAR_WIDTH = 80;
/** The narrowest screen on which the longest month name fits between the two inputs. */
const MIN_WIDTH_FOR_FULL_MONTH = 360;

type DateValueFieldProps = FieldProps & {
  value: DateValueDraft;
  onChange: (value: DateValueDraft) => void;
  /** Receives the day input while the date is empty, then the year, which most errors concern. */
  ref?: Ref<TextInput>;
};

/** Day, month and year, each optional. The year is typed, so 1937 takes four keystrokes. */
function DateValueField({
  value,
  onChange,
  hint,
  ref,
  ...fieldProps
}: DateValueFieldProps): ReactElement {
  const { t, locale } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const monthSheet = useSheet();
  const monthTemplate = width / fontScale < MIN_WIDTH_FOR_FULL_MONTH ? 'MMM' : 'MMMM';
  const monthName = value.month ? formatMonth(value.month, locale, monthTemplate) : '';
  const isEmpty = !value.day && !value.month && !value.year;
  const hasOnlyYear = !value.day && !value.month && !isEmpty;
  const focusedPart = isEmpty ? 'day' : 'year';

  function getPartLabel(part: 'day' | 'month' | 'year'): string {
    return `${fieldProps.label} ${t(`ui.dateValue.${part}`)}`;
  }

  function renderNumberInput(part: 'day' | 'year'): ReactElement {
    return (
      <View style={{ width: (part === 'day' ? DAY_WIDTH : YEAR_WIDTH) * Math.max(fontScale, 1) }}>
        <TextField
          ref={part === focusedPart ? ref : undefined}
          label={getPartLabel(part)}
          isLabelHidden
          placeholder={t(`ui.dateValue.${part}`)}
          inputMode="numeric"
          maxLength={part === 'day' ? 2 : 4}
          selectTextOnFocus
          inputClassName="px-0"
          style={{ textAlign: 'center' }}
          value={value[part]}
          onChangeText={(text) => onChange({ ...value, [part]: removeNonDigits(text) })}
        />
      </View>
    );
  }

  return (
    <Field {...fieldProps} hint={hint ?? (isEmpty ? t('ui.dateValue.hint') : undefined)}>
      <View className="flex-row flex-wrap gap-2">
        {renderNumberInput('day')}
        <View className="flex-1" style={{ minWidth: 112 * fontScale }}>
          <PickerField
            label={getPartLabel('month')}
            isLabelHidden
            placeholder={t('ui.dateValue.month')}
            text={capitalize(monthName)}
            onPress={monthSheet.open}
          />
        </View>
        {renderNumberInput('year')}
      </View>
      {hasOnlyYear && (
        <View className="items-start">
          <Pill
            role="checkbox"
            label={t('ui.dateValue.isApproximate')}
            icon={value.isApproximate ? 'checkmark-circle' : 'ellipse-outline'}
            isSelected={value.isApproximate}
            onPress={() => onChange({ ...value, isApproximate: !value.isApproximate })}
          />
        </View>
      )}
      <MonthSheet
        sheet={monthSheet}
        value={value.month}
        onChange={(month) => onChange({ ...value, month })}
      />
    </Field>
  );
}

export function FormDateValueField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<
  DateValueFieldProps,
  Values,
  Output,
  FieldPathByValue<Values, DateValueDraft>
>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateValueField
          {...props}
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
