import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '@/utils/classNames';

type TouchableProps = Omit<PressableProps, 'onPress'> & { onPress?: () => void };

/** A Pressable with the button role and the app's pressed state. `onPress` gets no event. */
export function Touchable({ className, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClassNames('active:opacity-60', className)}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}
