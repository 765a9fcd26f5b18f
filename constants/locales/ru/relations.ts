import type { relations as english } from '../en/relations';
import type { RussianCatalog } from '../types';

export const relations: RussianCatalog<typeof english> = {};
