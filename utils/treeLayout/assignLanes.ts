import { groupBy } from './collections';
import { CARD_HEIGHT, ROW_GAP } from './dimensions';
import { getNodeCentreX, getRowTop, getStemX } from './geometry';
import type { Family } from './types';

/** The space kept free of lanes under and above the cards. */
const LANE_INSET = 8;
const MIN_HORIZONTAL_CLEARANCE = 12;

type Span = { family: Family; stemX: number; left: number; right: number; lane: number };

/** Gives each family the y of its horizontal line, so that two families never share one. */
export function assignLanes(families: Family[]): Map<Family, number> {
  const laneYs = new Map<Family, number>();
  for (const rowFamilies of groupBy(families, ({ block }) => block.row).values()) {
    const spans = rowFamilies.map(measureSpan).sort(compareSpans);
    spans.forEach((span, spanIndex) => {
      const higherSpans = spans.slice(0, spanIndex).filter((other) => doOverlap(span, other));
      span.lane = Math.max(0, ...higherSpans.map(({ lane }) => lane + 1));
    });

    const laneCount = Math.max(...spans.map(({ lane }) => lane)) + 1;
    const lanePitch = (ROW_GAP - 2 * LANE_INSET) / (laneCount + 1);
    for (const { family, lane } of spans) {
      const gapTop = getRowTop(family.block) + CARD_HEIGHT;
      laneYs.set(family, Math.round(gapTop + LANE_INSET + (lane + 1) * lanePitch));
    }
  }
  return laneYs;
}

function measureSpan(family: Family): Span {
  const stemX = getStemX(family);
  const xs = [stemX, ...family.children.map(({ node }) => getNodeCentreX(node))];
  return { family, stemX, left: Math.min(...xs), right: Math.max(...xs), lane: 0 };
}

/** Of two lines that run the same way, the one that starts further along must be higher. */
function compareSpans(a: Span, b: Span): number {
  return getDirection(a) - getDirection(b) || getDirection(a) * (b.stemX - a.stemX);
}

function getDirection({ left, right, stemX }: Span): number {
  return right - stemX > stemX - left ? 1 : -1;
}

function doOverlap(a: Span, b: Span): boolean {
  return Math.max(a.left, b.left) < Math.min(a.right, b.right) + MIN_HORIZONTAL_CLEARANCE;
}
