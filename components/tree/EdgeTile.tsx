import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { TreeEdge } from '@/utils/treeLayout';
import { groupBy } from '@/utils/treeLayout/collections';
import { buildEdgePath } from '@/utils/treeLayout/edgePath';
import { doesEdgeCross, TILE_SIZE } from '@/utils/treeLayout/tiles';

import { EdgeLine } from './EdgeLine';

/** Covers the width of a stroke and the rounding of a corner just outside the tile. */
const STROKE_MARGIN = 6;

type EdgeTileProps = { x: number; y: number; span: number; edges: TreeEdge[] };

/** One small SVG surface. Android backs each with a bitmap, so none may be as large as the tree. */
export const EdgeTile = memo(function EdgeTile(props: EdgeTileProps): ReactElement | null {
  const { x, y, span, edges } = props;
  const bounds = {
    left: x - STROKE_MARGIN,
    top: y - STROKE_MARGIN,
    right: x + span + STROKE_MARGIN,
    bottom: y + span + STROKE_MARGIN,
  };
  const tileEdges = edges.filter((edge) => doesEdgeCross(edge, bounds));
  if (tileEdges.length === 0) {
    return null;
  }

  // Tiles overlap by one point, since rounding to pixels would leave gaps between them.
  const size = TILE_SIZE + 1;
  const unitsPerPoint = span / TILE_SIZE;
  const viewBoxSize = size * unitsPerPoint;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute"
      style={{
        left: x,
        top: y,
        transformOrigin: 'left top',
        transform: [{ scale: unitsPerPoint }],
      }}
    >
      <Svg width={size} height={size} viewBox={`${x} ${y} ${viewBoxSize} ${viewBoxSize}`}>
        {[...groupBy(tileEdges, ({ kind }) => kind)].map(([kind, group]) => (
          <EdgeLine
            key={kind}
            kind={kind}
            path={group.map(({ points }) => buildEdgePath(points)).join('')}
          />
        ))}
      </Svg>
    </View>
  );
});
