import { useWindowDimensions } from 'react-native';

/** The screen width divided by the font scale: 390 pt at 150% text, or 320 pt at 125%. */
const MAX_SCALED_WIDTH = 260;

/** True when the system's text size leaves no room for text beside other content. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_SCALED_WIDTH;
}
