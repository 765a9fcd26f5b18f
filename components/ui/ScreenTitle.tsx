import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SCREEN_GUTTER } from './ScreenFrame';
import { MAX_HEADING_SCALE, Text, type TextVariant } from './Text';

const BUTTON_WIDTH_WITH_GAP = 60;

/** The average width of a character in the serif face, in points. */
const CHARACTER_WIDTHS: [TextVariant, number][] = [
  ['title', 17.5],
  ['headline', 14],
];

const SMALLEST_CHARACTER_WIDTH = 12.5;

type ScreenTitleProps = {
  children: string;
  /** How many icon buttons share the title's line. */
  buttonCount?: number;
  numberOfLines?: number;
  className?: string;
};

/** Stops the system's text size from growing `title` until a word breaks in the middle. */
function getMaxScale(title: string, availableWidth: number): number {
  const longestWordLength = Math.max(...title.split(' ').map((word) => word.length));
  const fittingScale = availableWidth / (longestWordLength * SMALLEST_CHARACTER_WIDTH);
  return Math.max(1, Math.min(fittingScale, MAX_HEADING_SCALE));
}

/** Uses the largest heading size that fits on one line, and wraps only at the smallest. */
export function ScreenTitle({
  children,
  buttonCount = 0,
  ...props
}: ScreenTitleProps): ReactElement {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const availableWidth = screenWidth - 2 * SCREEN_GUTTER - buttonCount * BUTTON_WIDTH_WITH_GAP;
  const maxScale = getMaxScale(children, availableWidth);
  const scaledLength = children.length * Math.min(fontScale, maxScale);
  const fitting = CHARACTER_WIDTHS.find(([, width]) => scaledLength * width <= availableWidth);
  return (
    <Text
      variant={fitting?.[0] ?? 'section'}
      role="heading"
      maxFontSizeMultiplier={maxScale}
      {...props}
    >
      {children}
    </Text>
  );
}
