import type { holidays as english } from '../en/holidays';
import type { RussianCatalog } from '../types';

export const holidays: RussianCatalog<typeof english> = {};
