export type DatePicker = Record<string, never>;

export const nativeDatePicker: DatePicker = {};
