import { assignRows } from './assignRows';
import { buildBlocks } from './buildBlocks';
import { getRequired } from './collections';
import { BOTTOM_PADDING, CARD_HEIGHT, CARD_WIDTH, HORIZONTAL_PADDING } from './dimensions';
import type { FamilyIndex } from './FamilyIndex';
import { getNodeCentreX, getRowTop } from './geometry';
import { groupPartners } from './groupPartners';
import { orderBlocks } from './orderBlocks';
import { positionBlocks } from './positionBlocks';
import { routeEdges } from './routeEdges';
import { findCollapsedBranches, selectVisibleIds } from './selectPeople';
import type { Branch, TreeLayout } from './types';

/** Lays out the close family of `focusId`, with one card per person. */
export function computeTreeLayout(
  index: FamilyIndex,
  focusId: string,
  expandedBranches: readonly Branch[] = [],
): TreeLayout {
  const visibleIds = selectVisibleIds(index, focusId, expandedBranches);
  const rows = assignRows(index, groupPartners(index, visibleIds));
  const graph = buildBlocks(index, rows);
  const focus = getRequired(graph.nodes, focusId);
  positionBlocks(orderBlocks(index, focus, graph.blocks), graph.families, focus);

  const cards = [...graph.nodes.values()].map((node) => ({
    personId: node.id,
    isPlaceholder: index.isPlaceholder(node.id),
    x: getNodeCentreX(node) - CARD_WIDTH / 2,
    y: getRowTop(node.block),
  }));
  cards.sort((a, b) => a.y - b.y || a.x - b.x);

  return {
    cards,
    edges: routeEdges(index, graph),
    collapsedBranches: findCollapsedBranches(index, visibleIds),
    width: Math.max(...cards.map(({ x }) => x)) + CARD_WIDTH + HORIZONTAL_PADDING,
    height: Math.max(...cards.map(({ y }) => y)) + CARD_HEIGHT + BOTTOM_PADDING,
  };
}
