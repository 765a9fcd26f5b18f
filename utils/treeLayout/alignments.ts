import { getNodeCentreX, getStemX, listParentFamilies } from './geometry';
import type { Block, Family, LayoutNode } from './types';

/** How far ancestors may stand to the side, so that they share a screen with the focused person. */
const MAX_DIRECT_LINE_OFFSET = 64;
/** The direct line prevails where it conflicts with the centring of other families. */
const DIRECT_LINE_WEIGHT = 6;

/** A point that moves with its block. */
type Anchor = { block: Block; offset: number };

/** The constraint that a family's stem is above the middle of its children. */
export type Alignment = {
  family: Family;
  weight: number;
  stem: Anchor;
  firstChild: Anchor;
  lastChild: Anchor;
  /** The child who is the focused person or their ancestor. */
  directChild: Anchor | undefined;
};

/** `families` must have their blocks in final order, with `x` increasing along each row. */
export function createAlignments(families: Family[], focus: LayoutNode): Alignment[] {
  const directLine = findDirectLine(focus);
  return families.map((family) => {
    const children = family.children.map(({ node }) => node);
    children.sort((a, b) => getNodeCentreX(a) - getNodeCentreX(b));
    const directChild = children.find((node) => directLine.has(node));
    return {
      family,
      weight: directChild ? DIRECT_LINE_WEIGHT : 1,
      stem: { block: family.block, offset: getStemX(family) - family.block.x },
      firstChild: createAnchor(children[0]),
      lastChild: createAnchor(children[children.length - 1]),
      directChild: directChild && createAnchor(directChild),
    };
  });
}

/** Returns how far the stem is to the right of where it should be. */
export function measureError({ stem, firstChild, lastChild, directChild }: Alignment): number {
  const middleX = (getX(firstChild) + getX(lastChild)) / 2;
  if (!directChild) {
    return getX(stem) - middleX;
  }
  const offset = middleX - getX(directChild);
  const limitedOffset = Math.sign(offset) * Math.min(Math.abs(offset), MAX_DIRECT_LINE_OFFSET);
  return getX(stem) - getX(directChild) - limitedOffset;
}

/** Returns how far the middle of a family's children is to the right of the child `block`. */
export function measureDistanceToMiddle(
  { firstChild, lastChild }: Alignment,
  block: Block,
): number {
  return (firstChild.block.x + lastChild.block.x) / 2 - block.x;
}

function findDirectLine(focus: LayoutNode): Set<LayoutNode> {
  const nodes = new Set([focus]);
  for (const node of nodes) {
    for (const family of listParentFamilies(node)) {
      family.parents.forEach((parent) => nodes.add(parent));
    }
  }
  return nodes;
}

function createAnchor(node: LayoutNode): Anchor {
  return { block: node.block, offset: getNodeCentreX(node) - node.block.x };
}

function getX({ block, offset }: Anchor): number {
  return block.x + offset;
}
