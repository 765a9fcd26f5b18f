import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/lib/i18n';
import { mergeClassNames } from '@/utils/classNames';

import { ListCard } from './ListCard';

/** One placeholder shape. `className` sets its size and radius. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  return <View className={mergeClassNames('h-4 rounded-3xl bg-tint-neutral', className)} />;
}

/** Pulses its Skeleton shapes and announces them as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('ui.loading')} style={pulseStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[66px] flex-row items-center gap-3 px-4">
          <Skeleton className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className={index % 2 === 0 ? 'w-3/5' : 'w-2/5'} />
            <Skeleton className="h-3 w-1/3" />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
