import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { mergeClassNames } from '@/utils/classNames';

const variantClassNames = {
  display: 'font-heading text-4xl text-text',
  title: 'font-heading text-3xl text-text',
  headline: 'font-heading text-2xl text-text',
  section: 'font-heading text-xl text-text',
  name: 'font-heading text-lg text-text',
  body: 'font-body text-base text-text',
  strong: 'font-body-medium text-base text-text',
  link: 'font-body-semibold text-[15px] leading-[20px] text-primary',
  secondary: 'font-body text-sm text-text-muted',
  caption: 'font-body text-xs text-text-muted',
  label: 'font-body-semibold text-xs uppercase tracking-[1px] text-text-muted',
};

export type TextVariant = keyof typeof variantClassNames;

/** Headings are already large, so they grow less than other text, as the system's own do. */
export const MAX_HEADING_SCALE = 1.5;

const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'headline', 'section'];

// Playfair Display defaults to old-style numerals, and NativeWind has no native `lining-nums`.
const LINING_NUMERALS: TextStyle = { fontVariant: ['lining-nums'] };

type TextProps = NativeTextProps & { variant?: TextVariant };

export function Text({ variant = 'body', className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? MAX_HEADING_SCALE : 2}
      className={mergeClassNames(variantClassNames[variant], className)}
      style={[LINING_NUMERALS, style]}
      {...props}
    />
  );
}
