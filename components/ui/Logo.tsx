import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { logoColors } from '@/constants/palette';

type LogoProps = { size?: number };

/** Draws the shapes of assets/logo.svg. Decorative: hidden from screen readers. */
export function Logo({ size = 48 }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d="M24 22C22 12 14 6 5 7c0 9 8 16 19 15Z" fill={logoColors.lightLeaf} />
      <Path d="M24 22c1-11 9-18 19-17 0 10-8 17-19 17Z" fill={logoColors.darkLeaf} />
      <Circle cx={16.5} cy={28.5} r={7} fill={logoColors.orangeBerry} />
      <Circle cx={31.5} cy={28.5} r={7} fill={logoColors.redBerry} />
      <Circle cx={24} cy={40.5} r={6.5} fill={logoColors.pinkBerry} />
    </Svg>
  );
}
