import type { people as english } from '../en/people';
import type { RussianCatalog } from '../types';

export const people: RussianCatalog<typeof english> = {};
