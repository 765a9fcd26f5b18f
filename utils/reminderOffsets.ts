import { z } from 'zod';

import type { Translate } from '@/constants/locales';

export const DEFAULT_OFFSETS_DAYS = [3, 0];
export const OFFSET_CHOICES = [0, 1, 3, 7, 14];

const MAX_OFFSET_COUNT = 5;

export function formatOffset(offsetDays: number, t: Translate): string {
  switch (offsetDays) {
    case 0:
      return t('dates.offsets.onTheDay');
    case 7:
      return t('dates.offsets.week');
    case 14:
      return t('dates.offsets.twoWeeks');
    default:
      return t('dates.offsets.days', { count: offsetDays });
  }
}

export function createOffsetsSchema(t: Translate): z.ZodType<number[], number[]> {
  return z.array(z.number()).max(MAX_OFFSET_COUNT, t('dates.editor.problems.tooManyOffsets'));
}
