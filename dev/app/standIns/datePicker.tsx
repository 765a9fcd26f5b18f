import type { ReactElement } from 'react';

import type { DatePicker, InlineDatePickerProps } from '@/services/device/datePicker';

function BrowserPicker({ mode, value, onChange, label }: InlineDatePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme: 'light dark', fontSize: 22, padding: 14, borderRadius: 16 }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: BrowserPicker };
