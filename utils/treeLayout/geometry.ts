import { computeMidpoint } from './collections';
import { CARD_WIDTH, PARTNER_GAP, ROW_PITCH, TOP_PADDING, WAYPOINT_WIDTH } from './dimensions';
import type { Block, Family, LayoutNode } from './types';

export function getNodeIndex(node: LayoutNode): number {
  return node.block.nodes.indexOf(node);
}

export function getBlockWidth({ nodes }: Block): number {
  if (nodes[0]?.isWaypoint) {
    return WAYPOINT_WIDTH;
  }
  return nodes.length * (CARD_WIDTH + PARTNER_GAP) - PARTNER_GAP;
}

export function getNodeCentreX(node: LayoutNode): number {
  const width = node.isWaypoint ? WAYPOINT_WIDTH : CARD_WIDTH;
  return node.block.x + getNodeIndex(node) * (CARD_WIDTH + PARTNER_GAP) + width / 2;
}

export function getRowTop({ row }: Block): number {
  return TOP_PADDING + row * ROW_PITCH;
}

export function areAdjacent(nodes: LayoutNode[]): boolean {
  const indexes = nodes.map(getNodeIndex);
  return Math.max(...indexes) - Math.min(...indexes) === nodes.length - 1;
}

/** The x of the vertical line that leaves a family's parents. */
export function getStemX({ block, parents }: Family): number {
  if (areAdjacent(parents)) {
    return computeMidpoint(parents.map(getNodeCentreX));
  }
  // Between distant parents stands another partner, whose children these are not.
  const countFamilies = (parent: LayoutNode): number =>
    block.childFamilies.filter((family) => family.parents.includes(parent)).length;
  const outerParent = parents.reduce((best, parent) =>
    countFamilies(parent) < countFamilies(best) ? parent : best,
  );
  return getNodeCentreX(outerParent);
}

export function listParentFamilies(node: LayoutNode): Family[] {
  return node.block.parentFamilies.filter(({ children }) =>
    children.some((child) => child.node === node),
  );
}
