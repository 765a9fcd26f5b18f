import type { ui as english } from '../en/ui';
import type { RussianCatalog } from '../types';

export const ui: RussianCatalog<typeof english> = {};
