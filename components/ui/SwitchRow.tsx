import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClassNames } from '@/utils/classNames';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [isOn],
  );
  return (
    <View
      className={mergeClassNames(
        'w-[50px] items-start rounded-full border-2 p-0.5',
        isOn ? 'border-primary bg-primary' : 'border-control bg-surface',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={mergeClassNames(
            'h-[22px] w-[22px] rounded-full',
            isOn ? 'bg-on-primary' : 'bg-control',
          )}
        />
      </Animated.View>
    </View>
  );
}

export type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'leading' | 'isDisabled' | 'className'
> & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack isOn={value} />}
    />
  );
}
