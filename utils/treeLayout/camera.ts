import { CARD_HEIGHT, CARD_WIDTH } from './dimensions';
import type { Camera, Size } from './tiles';
import type { Point, TreeCard, TreeLayout } from './types';

export const MIN_SCALE = 0.3;
export const MAX_SCALE = 2;
/** Names stay easy to read down to this scale. */
const READABLE_SCALE = 0.85;
/** A tree that fits at this scale is shown whole. */
const MIN_FITTING_SCALE = 0.75;

export function clampValue(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The range of a camera coordinate that keeps some of the tree under the viewport's centre. */
export function getPanLimits(treeLength: number, viewportLength: number): [number, number] {
  'worklet';
  return [viewportLength / 2 - treeLength, viewportLength / 2];
}

/** Multiplies the scale by `factor`, keeping the tree still under the screen point `anchor`. */
export function zoomCamera(camera: Camera, factor: number, anchor: Point): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, [MIN_SCALE, MAX_SCALE]);
  const ratio = scale / camera.scale;
  return {
    scale,
    x: anchor.x - (anchor.x - camera.x) * ratio,
    y: anchor.y - (anchor.y - camera.y) * ratio,
  };
}

export function computeDefaultScale(tree: Size, viewport: Size): number {
  const fittingScale = Math.min(viewport.width / tree.width, viewport.height / tree.height);
  return fittingScale >= MIN_FITTING_SCALE ? Math.min(fittingScale, 1) : READABLE_SCALE;
}

/** Centres `card`, as far as that leaves no empty space beyond the tree's edges. */
export function frameCard(card: TreeCard, tree: Size, viewport: Size, scale: number): Camera {
  const frameAxis = (centre: number, treeLength: number, viewportLength: number): number => {
    const slack = viewportLength - treeLength * scale;
    return slack >= 0 ? slack / 2 : clampValue(viewportLength / 2 - centre * scale, [slack, 0]);
  };
  return {
    scale,
    x: frameAxis(card.x + CARD_WIDTH / 2, tree.width, viewport.width),
    y: frameAxis(card.y + CARD_HEIGHT / 2, tree.height, viewport.height),
  };
}

/** Returns the person nearest to the viewport's centre, of those who are in both layouts. */
export function findCentralPersonId(
  camera: Camera,
  viewport: Size,
  layout: TreeLayout,
  nextLayout: TreeLayout,
): string | undefined {
  const centreX = (viewport.width / 2 - camera.x) / camera.scale - CARD_WIDTH / 2;
  const centreY = (viewport.height / 2 - camera.y) / camera.scale - CARD_HEIGHT / 2;
  const measureDistance = ({ x, y }: TreeCard): number => Math.hypot(x - centreX, y - centreY);
  const nextIds = new Set(nextLayout.cards.map(({ personId }) => personId));
  const cards = layout.cards.filter(({ personId }) => nextIds.has(personId));
  return cards.sort((a, b) => measureDistance(a) - measureDistance(b)).at(0)?.personId;
}
