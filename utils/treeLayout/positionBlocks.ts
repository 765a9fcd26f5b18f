import { computeMidpoint, groupBy } from './collections';
import { FAMILY_GAP, SIBLING_GAP, TREE_PADDING } from './dimensions';
import { getBlockWidth, getNodeCentreX, getStemX } from './geometry';
import type { Block, Family } from './types';

const SWEEP_COUNT = 24;
/** The weight of a block that has nothing to align with, so that it yields to its neighbours. */
const IDLE_WEIGHT = 0.02;

/** A block with the x that it would have if its row were packed without slack. */
type Slot = { block: Block; packedX: number };
/** Consecutive slots that touch, and therefore move together. */
type Cluster = { slots: Slot[]; weight: number; weightedShift: number };

/**
 * Sets each block's `x`, keeping the order of each row. Sweeps alternate between centring children
 * under their parents and parents over their children.
 */
export function positionBlocks(orderedBlocks: Block[], families: Family[]): void {
  const rows = [...groupBy(orderedBlocks, ({ row }) => row)]
    .sort(([a], [b]) => a - b)
    .map(([, blocks]) => packRow(blocks));
  const rowsFromBottom = [...rows].reverse();
  const measurers = new Map(families.map((family) => [family, createMeasurer(family)]));
  const measureOffset = (family: Family): number => measurers.get(family)?.() ?? 0;

  for (let sweep = 0; sweep < SWEEP_COUNT; sweep += 1) {
    for (const row of rows) {
      shiftRow(row, (block) => block.parentFamilies.map(measureOffset));
    }
    for (const row of rowsFromBottom) {
      shiftRow(row, (block) => block.childFamilies.map((family) => -measureOffset(family)));
    }
  }

  const left = Math.min(...orderedBlocks.map(({ x }) => x));
  for (const block of orderedBlocks) {
    block.x = Math.round(block.x - left) + TREE_PADDING;
  }
}

/** Returns a function that tells how far a family's stem is to the right of its children. */
function createMeasurer(family: Family): () => number {
  const stemOffset = getStemX(family) - family.block.x;
  // The order within a row is final, so the outermost children stay the same.
  const children = family.children
    .map(({ node }) => node)
    .sort((a, b) => getNodeCentreX(a) - getNodeCentreX(b));
  const outerChildren = [...children.slice(0, 1), ...children.slice(-1)];
  return () => family.block.x + stemOffset - computeMidpoint(outerChildren.map(getNodeCentreX));
}

function packRow(blocks: Block[]): Slot[] {
  let previous: Block | undefined;
  return blocks.map((block) => {
    block.x = previous ? previous.x + getBlockWidth(previous) + getGap(previous, block) : 0;
    previous = block;
    return { block, packedX: block.x };
  });
}

function getGap(left: Block, right: Block): number {
  const areSiblings = left.parentFamilies.some((family) => right.parentFamilies.includes(family));
  return areSiblings ? SIBLING_GAP : FAMILY_GAP;
}

/** Moves blocks as near to their targets as their gaps allow (pool adjacent violators). */
function shiftRow(row: Slot[], listShifts: (block: Block) => number[]): void {
  const clusters: Cluster[] = [];
  for (const slot of row) {
    const shifts = listShifts(slot.block);
    const weight = shifts.length || IDLE_WEIGHT;
    const currentShift = slot.block.x - slot.packedX;
    const weightedShift = shifts.reduce((sum, shift) => sum + shift, weight * currentShift);

    let cluster: Cluster = { slots: [slot], weight, weightedShift };
    let previous = clusters.at(-1);
    while (previous && getShift(previous) > getShift(cluster)) {
      previous.slots.push(...cluster.slots);
      previous.weight += cluster.weight;
      previous.weightedShift += cluster.weightedShift;
      cluster = previous;
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }

  for (const cluster of clusters) {
    for (const { block, packedX } of cluster.slots) {
      block.x = packedX + getShift(cluster);
    }
  }
}

function getShift({ weightedShift, weight }: Cluster): number {
  return weightedShift / weight;
}
