import { useColorScheme } from 'react-native';

import { palettes, type Palette } from '@/constants/palette';

/** Returns the current theme's colours, for props that do not accept a class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
