import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/usePalette';

const DOT_PITCH = 20;

/** The dotted paper behind the tree. */
export function DotGrid(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="dots" width={DOT_PITCH} height={DOT_PITCH} patternUnits="userSpaceOnUse">
            <Circle cx={DOT_PITCH / 2} cy={DOT_PITCH / 2} r={1.1} fill={palette.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
    </View>
  );
}
