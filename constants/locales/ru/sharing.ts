import type { sharing as english } from '../en/sharing';
import type { RussianCatalog } from '../types';

export const sharing: RussianCatalog<typeof english> = {};
