import type { IconName } from '@/components/ui';
import type { Tint } from '@/constants/palette';
import type { CircleType } from '@/services/api';

export const circleTypes = ['family', 'friends', 'work'] as const satisfies CircleType[];

export const circleTypeStyles: Record<CircleType, { icon: IconName; tint: Tint }> = {
  family: { icon: 'home-outline', tint: 'birthday' },
  friends: { icon: 'happy-outline', tint: 'anniversary' },
  work: { icon: 'briefcase-outline', tint: 'holiday' },
};
