// Importing by weight keeps the other weights out of the bundle.
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';

import { fontFamilies } from './fontFamilies';

export { fontFamilies };

/** The argument of `useFonts`. */
export const fontAssets = {
  [fontFamilies.heading]: PlayfairDisplay_600SemiBold,
  [fontFamilies.body]: Onest_400Regular,
  [fontFamilies.bodyMedium]: Onest_500Medium,
  [fontFamilies.bodySemibold]: Onest_600SemiBold,
};
