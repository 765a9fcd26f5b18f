import { getRequired, groupBy } from './collections';
import { getOtherPersonId, type FamilyIndex } from './FamilyIndex';

/** The IDs of people who share a block, from left to right. */
export type PartnerGroup = string[];

type Pair = [firstId: string, secondId: string];

/** Maps each visible person to their group: partners and co-parents who can share a row. */
export function groupPartners(
  index: FamilyIndex,
  visibleIds: ReadonlySet<string>,
): Map<string, PartnerGroup> {
  const groups = new Map([...visibleIds].map((id) => [id, [id]]));
  const hasFreeSide = (id: string): boolean => {
    const group = getRequired(groups, id);
    return group[0] === id || group.at(-1) === id;
  };

  // A person has two sides. Their further partners wait, so as not to take anyone else's side.
  const distantPairs: Pair[] = [];
  for (const pair of listPairs(index, visibleIds)) {
    if (pair.every(hasFreeSide)) {
      joinGroups(index, groups, pair);
    } else {
      distantPairs.push(pair);
    }
  }
  distantPairs.forEach((pair) => joinGroups(index, groups, pair));
  return groups;
}

/** Lists the pairs by priority: the nearest relatives' parents and current partners come first. */
function listPairs(index: FamilyIndex, visibleIds: ReadonlySet<string>): Pair[] {
  const pairs: Pair[] = [];
  const divorcedPairs: Pair[] = [];
  for (const personId of visibleIds) {
    const relations = groupBy(index.getParentRelations(personId), ({ qualifier }) => qualifier);
    for (const [first, ...others] of relations.values()) {
      others.forEach((other) => pairs.push([first.from_person, other.from_person]));
    }
    for (const relation of index.getPartnerRelations(personId)) {
      const list = relation.qualifier === 'divorced' ? divorcedPairs : pairs;
      list.push([personId, getOtherPersonId(relation, personId)]);
    }
  }
  return [...pairs, ...divorcedPairs].filter((pair) => pair.every((id) => visibleIds.has(id)));
}

/** Joins two people's groups by the ends that are nearest to them. */
function joinGroups(
  index: FamilyIndex,
  groups: Map<string, PartnerGroup>,
  [firstId, secondId]: Pair,
): void {
  const first = getRequired(groups, firstId);
  const second = getRequired(groups, secondId);
  // A shared row would put a parent beside or below their own descendant.
  if (
    first === second ||
    isAncestorGroup(index, groups, first, second) ||
    isAncestorGroup(index, groups, second, first)
  ) {
    return;
  }
  if (first.indexOf(firstId) < (first.length - 1) / 2) {
    first.reverse();
  }
  if (second.indexOf(secondId) > (second.length - 1) / 2) {
    second.reverse();
  }
  first.push(...second);
  second.forEach((id) => groups.set(id, first));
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
