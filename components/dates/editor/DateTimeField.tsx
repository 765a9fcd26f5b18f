import { useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Button, PickerField, Sheet, useSheet, type FieldProps } from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import { usePalette } from '@/lib/usePalette';
import type {
  DatePickerMode,
  DatePickerProps,
  InlineDatePickerProps,
} from '@/services/device/datePicker';
import { formatCalendarDate } from '@/utils/calendarDate';
import { capitalize } from '@/utils/text';

type InlinePickerProps = DatePickerProps & {
  Picker: ComponentType<InlineDatePickerProps>;
  label: string;
};

/** Reports the value only on Done, so that closing the sheet changes nothing. */
function InlinePicker({ Picker, label, mode, value, onChange }: InlinePickerProps): ReactElement {
  const { t, locale } = useTranslation();
  const palette = usePalette();
  const [pendingValue, setPendingValue] = useState(value);
  return (
    <>
      <View className="items-center py-2">
        <Picker
          mode={mode}
          label={label}
          locale={locale}
          accentColor={palette.primary}
          value={pendingValue}
          onChange={setPendingValue}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onChange(pendingValue)} />
    </>
  );
}

type DateTimeFieldProps = FieldProps & {
  mode: DatePickerMode;
  value: string | null;
  /** Where the picker opens while there is no value. */
  initialValue: string;
  placeholder: string;
  onChange: (value: string) => void;
};

export function DateTimeField({
  mode,
  value,
  initialValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { locale } = useTranslation();
  const { datePicker } = useDeviceServices();
  const sheet = useSheet();
  const pickerValue = value ?? initialValue;
  const text =
    value && mode === 'date'
      ? capitalize(formatCalendarDate(value, 'dddd, D MMMM YYYY', locale))
      : value;

  function openPicker(): void {
    if (datePicker.presentation === 'dialog') {
      Keyboard.dismiss();
      datePicker.open({ mode, value: pickerValue, onChange });
    } else {
      sheet.open();
    }
  }

  return (
    <>
      <PickerField {...fieldProps} text={text} onPress={openPicker} />
      {datePicker.presentation === 'inline' && (
        <Sheet sheet={sheet} title={fieldProps.label}>
          <InlinePicker
            Picker={datePicker.Picker}
            label={fieldProps.label}
            mode={mode}
            value={pickerValue}
            onChange={(pickedValue) => {
              sheet.close();
              onChange(pickedValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
