import type { photos as english } from '../en/photos';
import type { RussianCatalog } from '../types';

export const photos: RussianCatalog<typeof english> = {};
