import { z } from 'zod';

import type { Translate } from '@/lib/i18n';

const MAX_NAME_LENGTH = 60;

export function createCircleNameSchema(t: Translate): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t('circles.nameRequired'))
    .max(MAX_NAME_LENGTH, t('common.maxLength', { count: MAX_NAME_LENGTH }));
}
