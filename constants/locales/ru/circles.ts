import type { circles as english } from '../en/circles';
import type { RussianCatalog } from '../types';

export const circles: RussianCatalog<typeof english> = {};
