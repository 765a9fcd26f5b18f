import type { newsletters as english } from '../en/newsletters';
import type { RussianCatalog } from '../types';

export const newsletters: RussianCatalog<typeof english> = {};
