import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { logoColors, type Palette } from '@/constants/palette';
import { usePalette } from '@/lib/usePalette';
import type { EdgeKind } from '@/utils/treeLayout';

type Stroke = { stroke: string; strokeWidth: number; strokeDasharray?: number[] };

/** Each kind differs in pattern or weight too, so that colour is never the only cue. */
function getStrokes(palette: Palette): Record<EdgeKind, Stroke> {
  const solid = { stroke: palette.primary, strokeWidth: 1.75 };
  return {
    biological: solid,
    married: solid,
    unmarried: { stroke: palette.primary, strokeWidth: 2.5, strokeDasharray: [0.1, 4.7] },
    divorced: { stroke: palette.danger, strokeWidth: 1.75, strokeDasharray: [3, 4] },
    step: { ...solid, strokeDasharray: [8, 6] },
    adopted: { stroke: logoColors.orangeBerry, strokeWidth: 2, strokeDasharray: [8, 5, 0.1, 5] },
    twin: { stroke: logoColors.orangeBerry, strokeWidth: 3 },
    placeholder: { stroke: palette.control, strokeWidth: 1.25, strokeDasharray: [1, 4] },
  };
}

export function EdgeLine({ kind, path }: { kind: EdgeKind; path: string }): ReactElement {
  const stroke = getStrokes(usePalette())[kind];
  return <Path d={path} fill="none" strokeLinecap="round" {...stroke} />;
}
