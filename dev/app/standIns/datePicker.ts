import type { DatePicker } from '@/services/device/datePicker';

export const browserDatePicker: DatePicker = {};
