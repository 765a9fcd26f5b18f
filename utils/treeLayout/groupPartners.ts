import { appendToGroup, getRequired, groupBy } from './collections';
import type { FamilyIndex } from './FamilyIndex';

/** The IDs of people who share a block, from left to right. */
export type PartnerGroup = string[];

/** Maps each visible person to their group: partners and co-parents who can share a row. */
export function groupPartners(
  index: FamilyIndex,
  visibleIds: ReadonlySet<string>,
): Map<string, PartnerGroup> {
  const groups = new Map([...visibleIds].map((id) => [id, [id]]));
  const neighbourIds = new Map<string, string[]>();

  for (const [firstId, secondId] of listPairs(index, visibleIds)) {
    const first = getRequired(groups, firstId);
    const second = getRequired(groups, secondId);
    // A shared row would put a parent beside or below their own descendant.
    if (
      first === second ||
      isAncestorGroup(index, groups, first, second) ||
      isAncestorGroup(index, groups, second, first)
    ) {
      continue;
    }
    first.push(...second);
    second.forEach((id) => groups.set(id, first));
    appendToGroup(neighbourIds, firstId, secondId);
    appendToGroup(neighbourIds, secondId, firstId);
  }

  for (const group of new Set(groups.values())) {
    const chain = arrangeAsChain(group, neighbourIds);
    chain.forEach((id) => groups.set(id, chain));
  }
  return groups;
}

function listPairs(index: FamilyIndex, visibleIds: ReadonlySet<string>): [string, string][] {
  const pairs: [string, string][] = [];
  for (const personId of visibleIds) {
    index.getPartnerIds(personId).forEach((partnerId) => pairs.push([personId, partnerId]));
  }
  for (const personId of visibleIds) {
    const relations = groupBy(index.getParentRelations(personId), ({ qualifier }) => qualifier);
    for (const [first, ...others] of relations.values()) {
      if (first) {
        others.forEach((other) => pairs.push([first.from_person, other.from_person]));
      }
    }
  }
  return pairs.filter((pair) => pair.every((id) => visibleIds.has(id)));
}

function isAncestorGroup(
  index: FamilyIndex,
  groups: ReadonlyMap<string, PartnerGroup>,
  candidate: PartnerGroup,
  descendant: PartnerGroup,
): boolean {
  const ancestorGroups = new Set([descendant]);
  for (const group of ancestorGroups) {
    for (const personId of group) {
      for (const { from_person } of index.getParentRelations(personId)) {
        const parentGroup = groups.get(from_person);
        if (parentGroup) {
          ancestorGroups.add(parentGroup);
        }
      }
    }
  }
  return ancestorGroups.has(candidate);
}

/** Walks the group from one end, so that a person with two partners stands between them. */
function arrangeAsChain(
  group: PartnerGroup,
  neighbourIds: ReadonlyMap<string, string[]>,
): PartnerGroup {
  const countNeighbours = (id: string): number => neighbourIds.get(id)?.length ?? 0;
  const sortByNeighbourCount = (ids: string[]): string[] =>
    [...ids].sort((a, b) => countNeighbours(a) - countNeighbours(b));

  const chain = new Set<string>();
  const visitPerson = (id: string): void => {
    if (!chain.has(id)) {
      chain.add(id);
      sortByNeighbourCount(neighbourIds.get(id) ?? []).forEach(visitPerson);
    }
  };
  sortByNeighbourCount(group).forEach(visitPerson);
  return [...chain];
}
