import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Locale } from '@/constants/locales';

export type DatePickerMode = 'date' | 'time';

export type DatePickerProps = {
  mode: DatePickerMode;
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string;
  onChange: (value: string) => void;
};

export type InlineDatePickerProps = DatePickerProps & {
  label: string;
  locale: Locale;
  accentColor: string;
};

/** Android opens a system dialog. iOS provides a view, which the app shows in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; open: (props: DatePickerProps) => void }
  | { presentation: 'inline'; Picker: ComponentType<InlineDatePickerProps> };

/** No time zone changed its clocks on this day, so it has every time of day exactly once. */
const TIME_BASE_DATE = '2001-01-10';

function parseValue(mode: DatePickerMode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `${TIME_BASE_DATE}T${value}`).toDate();
}

function formatValue(mode: DatePickerMode, instant: Date): string {
  return dayjs(instant).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function openAndroidDialog({ mode, value, onChange }: DatePickerProps): void {
  DateTimePickerAndroid.open({
    mode,
    value: parseValue(mode, value),
    onValueChange: (_event, instant) => onChange(formatValue(mode, instant)),
  });
}

function IosPicker(props: InlineDatePickerProps): ReactElement {
  const { mode, value, onChange, label, locale, accentColor } = props;
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parseValue(mode, value)}
      onValueChange={(_event, instant) => onChange(formatValue(mode, instant))}
      aria-label={label}
      // English follows the device's region, which decides between 12 and 24 hours.
      locale={locale === 'en' ? undefined : locale}
      accentColor={accentColor}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', open: openAndroidDialog }
    : { presentation: 'inline', Picker: IosPicker };
