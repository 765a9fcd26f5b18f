/** Each weight is its own family. Separate from fonts.ts because Tailwind cannot load .ttf files. */
export const fontFamilies = {
  heading: 'PlayfairDisplay_600SemiBold',
  body: 'Onest_400Regular',
  bodyMedium: 'Onest_500Medium',
  bodySemibold: 'Onest_600SemiBold',
} as const;
