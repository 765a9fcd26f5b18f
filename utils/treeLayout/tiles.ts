import { CARD_HEIGHT, CARD_WIDTH } from './dimensions';
import type { Bounds, Point, TreeCard, TreeEdge } from './types';

/** The side of one drawing surface, in points. It bounds memory at any zoom and tree size. */
export const TILE_SIZE = 256;
/** How far beyond the viewport content is kept mounted, in screen points. */
const OVERSCAN = 120;

/** A screen point is `treePoint * scale + (x, y)`. */
export type Camera = Point & { scale: number };
export type Size = { width: number; height: number };

/** Inclusive column and row numbers of tiles that each cover `span` tree units. */
export type TileRange = Bounds & { span: number };
export type Tile = Point & { key: string; span: number };

export function computeTileRange({ x, y, scale }: Camera, viewport: Size): TileRange {
  'worklet';
  // Tiles are redrawn only when the zoom crosses a power of two.
  const span = TILE_SIZE / 2 ** Math.round(Math.log2(scale));
  const spanOnScreen = span * scale;
  return {
    span,
    left: Math.floor((-x - OVERSCAN) / spanOnScreen),
    top: Math.floor((-y - OVERSCAN) / spanOnScreen),
    right: Math.floor((viewport.width - x + OVERSCAN) / spanOnScreen),
    bottom: Math.floor((viewport.height - y + OVERSCAN) / spanOnScreen),
  };
}

export function listTiles({ span, left, top, right, bottom }: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let row = top; row <= bottom; row += 1) {
    for (let column = left; column <= right; column += 1) {
      tiles.push({ key: `${span}:${column}:${row}`, x: column * span, y: row * span, span });
    }
  }
  return tiles;
}

export function isCardInRange({ x, y }: TreeCard, range: TileRange): boolean {
  const { span, left, top, right, bottom } = range;
  return doIntersect(
    { left: x, top: y, right: x + CARD_WIDTH, bottom: y + CARD_HEIGHT },
    { left: left * span, top: top * span, right: (right + 1) * span, bottom: (bottom + 1) * span },
  );
}

export function doesEdgeCross({ points }: TreeEdge, bounds: Bounds): boolean {
  return points.slice(1).some((end, index) => {
    const start = points[index];
    return doIntersect(bounds, {
      left: Math.min(start.x, end.x),
      top: Math.min(start.y, end.y),
      right: Math.max(start.x, end.x),
      bottom: Math.max(start.y, end.y),
    });
  });
}

function doIntersect(a: Bounds, b: Bounds): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}
