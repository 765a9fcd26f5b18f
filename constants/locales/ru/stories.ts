import type { stories as english } from '../en/stories';
import type { RussianCatalog } from '../types';

export const stories: RussianCatalog<typeof english> = {};
