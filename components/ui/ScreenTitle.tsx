import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SCREEN_GUTTER } from './ScreenFrame';
import { Text, type TextVariant } from './Text';

const BUTTON_WIDTH_WITH_GAP = 60;

/** The average width of a character in the serif face, in points. */
const CHARACTER_WIDTHS: [TextVariant, number][] = [
  ['title', 17.5],
  ['headline', 14],
];

type ScreenTitleProps = {
  children: string;
  /** How many icon buttons share the title's line. */
  buttonCount?: number;
  numberOfLines?: number;
  className?: string;
};

/** Uses the largest heading size that fits on one line, and wraps only at the smallest. */
export function ScreenTitle({
  children,
  buttonCount = 0,
  ...props
}: ScreenTitleProps): ReactElement {
  const availableWidth =
    useWindowDimensions().width - 2 * SCREEN_GUTTER - buttonCount * BUTTON_WIDTH_WITH_GAP;
  const fitting = CHARACTER_WIDTHS.find(([, width]) => children.length * width <= availableWidth);
  return (
    <Text variant={fitting?.[0] ?? 'section'} role="heading" {...props}>
      {children}
    </Text>
  );
}
