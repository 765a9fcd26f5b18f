import type { reminders as english } from '../en/reminders';
import type { RussianCatalog } from '../types';

export const reminders: RussianCatalog<typeof english> = {};
