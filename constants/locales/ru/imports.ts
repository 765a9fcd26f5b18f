import type { imports as english } from '../en/imports';
import type { RussianCatalog } from '../types';

export const imports: RussianCatalog<typeof english> = {};
