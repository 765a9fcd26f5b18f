import type { tree as english } from '../en/tree';
import type { RussianCatalog } from '../types';

export const tree: RussianCatalog<typeof english> = {};
