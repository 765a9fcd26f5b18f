import type { account as english } from '../en/account';
import type { RussianCatalog } from '../types';

export const account: RussianCatalog<typeof english> = {};
