import {
  createAlignments,
  measureDistanceToMiddle,
  measureError,
  type Alignment,
} from './alignments';
import { appendToGroup, groupBy } from './collections';
import { FAMILY_GAP, HORIZONTAL_PADDING, SIBLING_GAP } from './dimensions';
import { getBlockWidth, listParentFamilies } from './geometry';
import type { Block, Family, LayoutNode } from './types';

const SWEEP_COUNT = 12;
/** The share of its distance to the middle sibling that a child moves in each sweep, which closes gaps. */
const COMPACTION_RATE = 0.15;
/** How weakly a block holds its position, so that one with no alignment yields to its neighbours. */
const IDLE_WEIGHT = 0.001;

type Slot = {
  block: Block;
  /** The block's x when its row is packed without slack. */
  packedX: number;
  withParents: Alignment[];
  withChildren: Alignment[];
};

/** Consecutive slots that touch, and therefore share one shift from their packed positions. */
type Cluster = { slotCount: number; weight: number; shift: number };

/**
 * Sets each block's `x`, keeping the order of each row. Sweeps alternate between centring children
 * under their parents and parents over their children.
 */
export function positionBlocks(
  orderedBlocks: Block[],
  families: Family[],
  focus: LayoutNode,
): void {
  const blockRows = [...groupBy(orderedBlocks, ({ row }) => row)].sort(([a], [b]) => a - b);
  blockRows.forEach(([, blocks]) => packRow(blocks));

  const alignmentsByChild = new Map<Block, Alignment[]>();
  const alignmentsByParent = new Map<Block, Alignment[]>();
  for (const alignment of createAlignments(families, focus)) {
    const { family } = alignment;
    appendToGroup(alignmentsByParent, family.block, alignment);
    family.children.forEach(({ node }) => appendToGroup(alignmentsByChild, node.block, alignment));
  }
  const rows = blockRows.map(([, blocks]) =>
    blocks.map((block) => ({
      block,
      packedX: block.x,
      withParents: alignmentsByChild.get(block) ?? [],
      withChildren: alignmentsByParent.get(block) ?? [],
    })),
  );

  const rowsFromBottom = [...rows].reverse();
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep += 1) {
    rows.forEach((row) => shiftRow(row, 'parents'));
    rowsFromBottom.forEach((row) => shiftRow(row, 'children'));
  }
  gatherSiblings(blockRows.find(([row]) => row === focus.block.row)?.[1] ?? [], focus);

  const left = Math.min(...orderedBlocks.map(({ x }) => x));
  for (const block of orderedBlocks) {
    block.x = Math.round(block.x - left) + HORIZONTAL_PADDING;
  }
}

/** Closes the gaps between `focus` and their siblings, whom wide branches would push off screen. */
function gatherSiblings(row: Block[], focus: LayoutNode): void {
  const families = listParentFamilies(focus);
  const parentBlocks = families.map(({ block }) => block);
  const isSibling = (block: Block | undefined): boolean =>
    block?.parentFamilies.some((family) => parentBlocks.includes(family.block)) ?? false;

  const focusIndex = row.indexOf(focus.block);
  for (let index = focusIndex + 1; isSibling(row[index]); index += 1) {
    row[index].x = row[index - 1].x + measureDistance(row[index - 1], row[index]);
  }
  for (let index = focusIndex - 1; isSibling(row[index]); index -= 1) {
    row[index].x = row[index + 1].x - measureDistance(row[index], row[index + 1]);
  }
}

/** Returns the least distance between the left edges of two neighbours. */
function measureDistance(left: Block, right: Block): number {
  const areSiblings = left.parentFamilies.some((family) => right.parentFamilies.includes(family));
  return getBlockWidth(left) + (areSiblings ? SIBLING_GAP : FAMILY_GAP);
}

function packRow(blocks: Block[]): void {
  for (let index = 1; index < blocks.length; index += 1) {
    const [left, right] = [blocks[index - 1], blocks[index]];
    right.x = left.x + measureDistance(left, right);
  }
}

/** Moves blocks as near to alignment as their gaps allow (the pool adjacent violators algorithm). */
function shiftRow(row: Slot[], target: 'parents' | 'children'): void {
  const clusters: Cluster[] = [];
  for (const slot of row) {
    const cluster = createCluster(slot, target);
    while (clusters.length > 0 && clusters[clusters.length - 1].shift > cluster.shift) {
      mergeCluster(cluster, clusters[clusters.length - 1]);
      clusters.pop();
    }
    clusters.push(cluster);
  }

  let slotIndex = 0;
  for (const { slotCount, shift } of clusters) {
    for (const endIndex = slotIndex + slotCount; slotIndex < endIndex; slotIndex += 1) {
      row[slotIndex].block.x = row[slotIndex].packedX + shift;
    }
  }
}

function createCluster(slot: Slot, target: 'parents' | 'children'): Cluster {
  const alignments = target === 'parents' ? slot.withParents : slot.withChildren;
  const currentShift = slot.block.x - slot.packedX;
  const cluster = { slotCount: 1, weight: IDLE_WEIGHT, shift: currentShift };
  for (const alignment of alignments) {
    const correction =
      target === 'parents'
        ? measureError(alignment) + COMPACTION_RATE * measureDistanceToMiddle(alignment, slot.block)
        : -measureError(alignment);
    mergeCluster(cluster, {
      slotCount: 0,
      weight: alignment.weight,
      shift: currentShift + correction,
    });
  }
  return cluster;
}

function mergeCluster(cluster: Cluster, other: Cluster): void {
  const weight = cluster.weight + other.weight;
  cluster.shift = (cluster.shift * cluster.weight + other.shift * other.weight) / weight;
  cluster.weight = weight;
  cluster.slotCount += other.slotCount;
}
