import type { dates as english } from '../en/dates';
import type { RussianCatalog } from '../types';

export const dates: RussianCatalog<typeof english> = {};
