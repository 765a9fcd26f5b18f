import type { DatePicker } from '@/services/device/datePicker';

/** Each opening picks the next of `pickedValues`. When none is left, the dialog is dismissed. */
export function createFakeDatePicker(pickedValues: string[] = []): DatePicker {
  const remainingValues = [...pickedValues];
  return {
    presentation: 'dialog',
    open({ onChange }) {
      const value = remainingValues.shift();
      if (value) {
        onChange(value);
      }
    },
  };
}
