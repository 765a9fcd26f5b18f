import type { Tint } from '@/constants/palette';

import type { IconName } from './Icon';

export type OptionValue = string | number;

export type Option<Value extends OptionValue> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tint?: Tint;
};
