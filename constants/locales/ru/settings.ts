import type { settings as english } from '../en/settings';
import type { RussianCatalog } from '../types';

export const settings: RussianCatalog<typeof english> = {};
