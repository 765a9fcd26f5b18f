import { getRequired, groupBy } from './collections';
import type { FamilyIndex } from './FamilyIndex';
import type { PartnerGroup } from './groupPartners';
import type { Block, Family, FamilyChild, LayoutNode } from './types';

export type BlockGraph = {
  blocks: Block[];
  /** The node of each visible person. */
  nodes: Map<string, LayoutNode>;
  families: Family[];
};

/** Builds one block per group, and the families that join blocks of adjacent rows. */
export function buildBlocks(
  index: FamilyIndex,
  rows: ReadonlyMap<PartnerGroup, number>,
): BlockGraph {
  const blocks = [...rows].map(([group, row]) => createBlock(group, row, false));
  const nodes = new Map(blocks.flatMap((block) => block.nodes).map((node) => [node.id, node]));
  const families = new Map<string, Family>();

  const addChild = (parents: LayoutNode[], child: FamilyChild): void => {
    const [firstParent, secondParent] = parents;
    const key = parents.map(({ id }) => id).join();
    const { block } = firstParent;
    let family = families.get(key);
    if (!family) {
      const isCouple = index.getPartnerIds(firstParent.id).some((id) => id === secondParent?.id);
      family = { block, parents, children: [], isCouple: isCouple && parents.length === 2 };
      families.set(key, family);
      block.childFamilies.push(family);
    }

    if (child.node.block.row === block.row + 1) {
      family.children.push(child);
      child.node.block.parentFamilies.push(family);
      return;
    }
    const waypointId = `${key}>${child.qualifier}`;
    let waypoint = family.children.find(({ node }) => node.id === waypointId)?.node.block;
    if (!waypoint) {
      waypoint = createBlock([waypointId], block.row + 1, true);
      blocks.push(waypoint);
      addChild(parents, { ...child, node: waypoint.nodes[0] });
    }
    addChild(waypoint.nodes, child);
  };

  for (const personId of index.sortByBirth([...nodes.keys()])) {
    const node = getRequired(nodes, personId);
    const relations = index
      .getParentRelations(personId)
      .filter(({ from_person }) => nodes.has(from_person));
    for (const [qualifier, group] of groupBy(relations, (relation) => relation.qualifier)) {
      const parentIds = group.map(({ from_person }) => from_person).sort();
      const parents = parentIds.map((id) => getRequired(nodes, id));
      for (const blockParents of groupBy(parents, ({ block }) => block).values()) {
        addChild(blockParents, { node, personId, qualifier });
      }
    }
  }
  return { blocks, nodes, families: [...families.values()] };
}

function createBlock(nodeIds: string[], row: number, isWaypoint: boolean): Block {
  const block: Block = { nodes: [], row, x: 0, childFamilies: [], parentFamilies: [] };
  block.nodes = nodeIds.map((id) => ({ id, isWaypoint, block }));
  return block;
}
