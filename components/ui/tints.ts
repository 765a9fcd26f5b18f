import type { Tint } from '@/constants/palette';

/** `surface` is for a circle or badge that sits on a tinted tile. */
export type Fill = Tint | 'surface';

export const fillClassNames: Record<Fill, string> = {
  birthday: 'bg-tint-birthday',
  anniversary: 'bg-tint-anniversary',
  holiday: 'bg-tint-holiday',
  event: 'bg-tint-event',
  neutral: 'bg-tint-neutral',
  surface: 'bg-surface',
};
