import { assignLanes } from './assignLanes';
import type { BlockGraph } from './buildBlocks';
import { groupBy } from './collections';
import { CARD_HEIGHT, CARD_WIDTH, PARTNER_GAP } from './dimensions';
import type { FamilyIndex } from './FamilyIndex';
import { areAdjacent, getNodeCentreX, getRowTop, getStemX } from './geometry';
import type { Family, LayoutNode, Point, TreeEdge } from './types';

/** How far under the cards two parents are joined when no line runs between them. */
const JOIN_DEPTH = 12;
const TWIN_LINK_HEIGHT = 11;
const TWIN_LINK_INSET = 24;
/** A line this close to a card's centre runs straight down instead of making a small step. */
const SNAP_DISTANCE = 20;

export function routeEdges(index: FamilyIndex, { nodes, families }: BlockGraph): TreeEdge[] {
  const childEdges = [...assignLanes(families)].flatMap(([family, laneY]) =>
    routeChildEdges(index, family, laneY),
  );
  const twinEdges = families.flatMap((family) => routeTwinEdges(index, family));
  return [...childEdges, ...routePartnerEdges(index, nodes), ...twinEdges];
}

function routeChildEdges(index: FamilyIndex, family: Family, laneY: number): TreeEdge[] {
  const stemX = getStemX(family);
  const parentIds = family.parents.map(({ id }) => id);
  const isUnknownFamily = parentIds.every((id) => index.isPlaceholder(id));
  const starts = routeStarts(family, stemX);

  const edges: TreeEdge[] = [];
  for (const { node, personId, qualifier } of family.children) {
    const centreX = getNodeCentreX(node);
    const canSnap = !node.isWaypoint && Math.abs(centreX - stemX) <= SNAP_DISTANCE;
    const childX = canSnap ? stemX : centreX;
    const end = [
      { x: stemX, y: laneY },
      { x: childX, y: laneY },
      { x: childX, y: getRowTop(node.block) },
    ];
    const kind = isUnknownFamily ? 'placeholder' : qualifier;
    for (const start of starts) {
      edges.push({ kind, personIds: [...parentIds, personId], points: [...start, ...end] });
    }
  }
  return edges;
}

/** Returns the ways from a family's parents to its stem. */
function routeStarts({ block, parents, isCouple }: Family, stemX: number): Point[][] {
  const top = getRowTop(block);
  const bottom = top + CARD_HEIGHT;
  if (parents.some(({ isWaypoint }) => isWaypoint)) {
    return [[{ x: stemX, y: top }]];
  }
  if (isCouple) {
    return [[{ x: stemX, y: areAdjacent(parents) ? top + CARD_HEIGHT / 2 : bottom }]];
  }
  return parents.map(getNodeCentreX).map((x) => [
    { x, y: bottom },
    { x, y: bottom + JOIN_DEPTH },
    { x: stemX, y: bottom + JOIN_DEPTH },
  ]);
}

function routePartnerEdges(index: FamilyIndex, nodes: BlockGraph['nodes']): TreeEdge[] {
  const edges: TreeEdge[] = [];
  for (const first of nodes.values()) {
    for (const { from_person, to_person, qualifier } of index.getPartnerRelations(first.id)) {
      const second = nodes.get(to_person);
      if (from_person === first.id && second) {
        const points = routePartners(first, second);
        edges.push({ kind: qualifier, personIds: [from_person, to_person], points });
      }
    }
  }
  return edges;
}

function routePartners(first: LayoutNode, second: LayoutNode): Point[] {
  const firstX = getNodeCentreX(first);
  const secondX = getNodeCentreX(second);
  const direction = secondX < firstX ? -1 : 1;
  const firstY = getRowTop(first.block) + CARD_HEIGHT;
  const secondY = getRowTop(second.block) + CARD_HEIGHT;

  if (first.block === second.block && areAdjacent([first, second])) {
    const y = firstY - CARD_HEIGHT / 2;
    return [
      { x: firstX + (direction * CARD_WIDTH) / 2, y },
      { x: secondX - (direction * CARD_WIDTH) / 2, y },
    ];
  }
  // The line runs under the cards, and changes rows in the gap beside the second one.
  const gapX = secondX - (direction * (CARD_WIDTH + PARTNER_GAP / 2)) / 2;
  return [
    { x: firstX, y: firstY },
    { x: firstX, y: firstY + JOIN_DEPTH },
    { x: gapX, y: firstY + JOIN_DEPTH },
    { x: gapX, y: secondY + JOIN_DEPTH },
    { x: secondX, y: secondY + JOIN_DEPTH },
    { x: secondX, y: secondY },
  ];
}

function routeTwinEdges(index: FamilyIndex, { children }: Family): TreeEdge[] {
  const nodes = children.map(({ node }) => node).filter(({ id }) => index.getTwinGroup(id));
  nodes.sort((a, b) => getNodeCentreX(a) - getNodeCentreX(b));
  const edges: TreeEdge[] = [];
  for (const twins of groupBy(nodes, ({ id }) => index.getTwinGroup(id)).values()) {
    twins.forEach((left, twinIndex) => {
      const right = twins[twinIndex + 1];
      if (right) {
        const points = routeTwins(left, right);
        edges.push({ kind: 'twin', personIds: [left.id, right.id], points });
      }
    });
  }
  return edges;
}

function routeTwins(left: LayoutNode, right: LayoutNode): Point[] {
  const top = getRowTop(left.block);
  const leftX = getNodeCentreX(left) + TWIN_LINK_INSET;
  const rightX = getNodeCentreX(right) - TWIN_LINK_INSET;
  return [
    { x: leftX, y: top },
    { x: leftX, y: top - TWIN_LINK_HEIGHT },
    { x: rightX, y: top - TWIN_LINK_HEIGHT },
    { x: rightX, y: top },
  ];
}
