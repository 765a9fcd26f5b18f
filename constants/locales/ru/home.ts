import type { home as english } from '../en/home';
import type { RussianCatalog } from '../types';

export const home: RussianCatalog<typeof english> = {};
