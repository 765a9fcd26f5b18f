import type { FamilyIndex } from './FamilyIndex';
import { getBlockWidth, getNodeIndex, getStemX, listParentFamilies } from './geometry';
import type { Block, LayoutNode } from './types';

type Side = 'left' | 'right';

/** A child's ordered branch, around which its parents and siblings are still to be ordered. */
type InnerBranch = { block: Block; order: Block[]; isLast: boolean };

/**
 * Orders the blocks from left to right by one depth-first walk from `focus`: a father's relatives
 * go to his left and a mother's to her right, so the two sides of a family do not cross.
 */
export function orderBlocks(index: FamilyIndex, focus: LayoutNode, blocks: Block[]): Block[] {
  const walker = new BlockWalker(index);
  const order = walker.orderFromFocus(focus);
  // Partners on different rows have no family between them for the walk to follow.
  return [...order, ...blocks.flatMap((block) => walker.orderAncestors(block, 'right'))];
}

class BlockWalker {
  private readonly visitedBlocks = new Set<Block>();

  constructor(private readonly index: FamilyIndex) {}

  orderFromFocus(focus: LayoutNode): Block[] {
    const { block } = focus;
    this.visitedBlocks.add(block);
    this.moveToSide(focus, 'left');
    const ownParentBlock = this.findParentBlocks(focus)[0];
    if (!ownParentBlock) {
      return this.addAncestors(block, this.orderDescendants(block), () => 'right');
    }

    this.visitedBlocks.add(ownParentBlock);
    const descendants = this.orderDescendants(block);
    const order = this.addAncestors(block, descendants, getSideOf(focus));
    // The partner's relatives would separate the focused person from their younger siblings.
    const isLast = order.at(-1) !== descendants.at(-1);
    return this.orderDirectLine(ownParentBlock, { block, order, isLast });
  }

  /** Orders a block reached from below, with all its relatives, on `side` of its child. */
  orderAncestors(block: Block, side: Side): Block[] {
    if (this.visitedBlocks.has(block)) {
      return [];
    }
    this.visitedBlocks.add(block);
    this.moveFatherLeft(block);
    return this.addAncestors(block, this.orderDescendants(block), this.splitSides(block, side));
  }

  private orderDirectLine(block: Block, inner: InnerBranch): Block[] {
    this.moveFatherLeft(block);
    if (inner.isLast) {
      moveHalfSiblingsLeft(block, inner.block);
    }
    const order = this.orderDescendants(block, inner);
    const [onlyParentBlock, ...others] = block.nodes.flatMap((node) => this.findParentBlocks(node));
    if (!onlyParentBlock || others.length > 0) {
      return this.addAncestors(block, order, this.splitSides(block, 'left'));
    }
    // With one side of the family known, the block can keep its position in birth order.
    this.visitedBlocks.add(onlyParentBlock);
    return this.orderDirectLine(onlyParentBlock, { block, order, isLast: false });
  }

  private orderDescendants(block: Block, inner?: InnerBranch): Block[] {
    if (block.childFamilies.length === 0) {
      return [block];
    }
    const children = this.claimChildren(block, inner);
    const middleIndex = Math.floor(children.length / 2);
    const innerIndex = children.findIndex((child) => child.block === inner?.block);
    const pivotIndex = innerIndex >= 0 ? innerIndex : middleIndex;
    const branches = children.map((child, childIndex) => {
      if (child.block === inner?.block) {
        return inner.order;
      }
      // Partners stand on the outside, which keeps siblings close to each other.
      this.moveToSide(child, childIndex < pivotIndex ? 'right' : 'left');
      return this.addAncestors(child.block, this.orderDescendants(child.block), getSideOf(child));
    });
    branches.splice(middleIndex, 0, [block]);
    return branches.flat();
  }

  /** Marks all children before any is walked, so that no other branch takes a sibling away. */
  private claimChildren(block: Block, inner?: InnerBranch): LayoutNode[] {
    const families = [...block.childFamilies].sort((a, b) => getStemX(a) - getStemX(b));
    const children = new Map<Block, LayoutNode>();
    for (const { node } of families.flatMap((family) => family.children)) {
      if (node.block === inner?.block || !this.visitedBlocks.has(node.block)) {
        this.visitedBlocks.add(node.block);
        children.set(node.block, node);
      }
    }
    const isLast = (node: LayoutNode): boolean =>
      inner?.isLast === true && node.block === inner.block;
    return [...children.values()].sort((a, b) => Number(isLast(a)) - Number(isLast(b)));
  }

  private addAncestors(block: Block, order: Block[], getSide: (node: LayoutNode) => Side): Block[] {
    const ancestors: Record<Side, Block[]> = { left: [], right: [] };
    for (const node of block.nodes) {
      for (const parentBlock of this.findParentBlocks(node)) {
        const side = getSide(node);
        ancestors[side].push(...this.orderAncestors(parentBlock, side));
      }
    }
    return [...ancestors.left, ...order, ...ancestors.right];
  }

  /** Sends the relatives of a block's first half left and the others right. */
  private splitSides(block: Block, onlySide: Side): (node: LayoutNode) => Side {
    const nodes = block.nodes.filter((node) => this.findParentBlocks(node).length > 0);
    if (nodes.length < 2) {
      return () => onlySide;
    }
    return (node) => (nodes.indexOf(node) < nodes.length / 2 ? 'left' : 'right');
  }

  private findParentBlocks(node: LayoutNode): Block[] {
    const parentBlocks = listParentFamilies(node).map((family) => family.block);
    return [...new Set(parentBlocks)].filter((block) => !this.visitedBlocks.has(block));
  }

  private moveToSide(node: LayoutNode, side: Side): void {
    const { nodes } = node.block;
    const offsetFromCentre = getNodeIndex(node) - (nodes.length - 1) / 2;
    if (side === 'left' ? offsetFromCentre > 0 : offsetFromCentre < 0) {
      nodes.reverse();
    }
  }

  private moveFatherLeft(block: Block): void {
    const father = block.childFamilies
      .filter((family) => family.children.some(({ node }) => this.visitedBlocks.has(node.block)))
      .flatMap((family) => family.parents)
      .find((parent) => this.index.getGender(parent.id) === 'male');
    if (father) {
      this.moveToSide(father, 'left');
    }
  }
}

/** Mirrors `block` if the parents of `childBlock` stand in its left half. */
function moveHalfSiblingsLeft(block: Block, childBlock: Block): void {
  const family = childBlock.parentFamilies.find((candidate) => candidate.block === block);
  if (family && getStemX(family) < block.x + getBlockWidth(block) / 2) {
    block.nodes.reverse();
  }
}

function getSideOf(anchor: LayoutNode): (node: LayoutNode) => Side {
  return (node) => (getNodeIndex(node) < getNodeIndex(anchor) ? 'left' : 'right');
}
