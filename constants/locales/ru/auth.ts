import type { auth as english } from '../en/auth';
import type { RussianCatalog } from '../types';

export const auth: RussianCatalog<typeof english> = {};
