import type { DatePicker } from '@/services/device/datePicker';

export function createFakeDatePicker(): DatePicker {
  return {};
}
