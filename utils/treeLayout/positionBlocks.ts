import { appendToGroup, computeMidpoint, groupBy } from './collections';
import { FAMILY_GAP, SIBLING_GAP, TREE_PADDING } from './dimensions';
import { getBlockWidth, getNodeCentreX, getStemX } from './geometry';
import type { Block, Family } from './types';

const SWEEP_COUNT = 16;
/** The weight of a block that has nothing to align with, so that it yields to its neighbours. */
const IDLE_WEIGHT = 0.02;

/** A family is aligned when `parents.x + offset` is midway between its outer children's `x`. */
type Alignment = { parents: Block; firstChild: Block; lastChild: Block; offset: number };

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
export function positionBlocks(orderedBlocks: Block[], families: Family[]): void {
  const blockRows = [...groupBy(orderedBlocks, ({ row }) => row)].sort(([a], [b]) => a - b);
  blockRows.forEach(([, blocks]) => packRow(blocks));

  const alignmentsByChild = new Map<Block, Alignment[]>();
  const alignmentsByParent = new Map<Block, Alignment[]>();
  for (const family of families) {
    const alignment = createAlignment(family);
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

  const left = Math.min(...orderedBlocks.map(({ x }) => x));
  for (const block of orderedBlocks) {
    block.x = Math.round(block.x - left) + TREE_PADDING;
  }
}

function packRow(blocks: Block[]): void {
  for (let index = 1; index < blocks.length; index += 1) {
    const [left, right] = [blocks[index - 1], blocks[index]];
    const areSiblings = left.parentFamilies.some((family) => right.parentFamilies.includes(family));
    right.x = left.x + getBlockWidth(left) + (areSiblings ? SIBLING_GAP : FAMILY_GAP);
  }
}

function createAlignment(family: Family): Alignment {
  const children = family.children.map(({ node }) => node);
  children.sort((a, b) => getNodeCentreX(a) - getNodeCentreX(b));
  const outerChildren = [children[0], children[children.length - 1]];
  const childOffset = computeMidpoint(
    outerChildren.map((node) => getNodeCentreX(node) - node.block.x),
  );
  return {
    parents: family.block,
    firstChild: outerChildren[0].block,
    lastChild: outerChildren[1].block,
    offset: getStemX(family) - family.block.x - childOffset,
  };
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
  const weight = alignments.length || IDLE_WEIGHT;
  let totalError = 0;
  for (const { parents, firstChild, lastChild, offset } of alignments) {
    totalError += parents.x + offset - (firstChild.x + lastChild.x) / 2;
  }
  const correction = (target === 'parents' ? totalError : -totalError) / weight;
  return { slotCount: 1, weight, shift: slot.block.x - slot.packedX + correction };
}

function mergeCluster(cluster: Cluster, other: Cluster): void {
  const weight = cluster.weight + other.weight;
  cluster.shift = (cluster.shift * cluster.weight + other.shift * other.weight) / weight;
  cluster.weight = weight;
  cluster.slotCount += other.slotCount;
}
