import type { questions as english } from '../en/questions';
import type { RussianCatalog } from '../types';

export const questions: RussianCatalog<typeof english> = {};
