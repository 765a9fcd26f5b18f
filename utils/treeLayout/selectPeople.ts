import type { FamilyIndex } from './FamilyIndex';
import type { Branch, BranchDirection, CollapsedBranch } from './types';

/** A family of at most this many people is shown whole. */
const WHOLE_FAMILY_LIMIT = 30;

/**
 * How many generations of descendants are shown under the focused person, their parents (siblings,
 * nieces, nephews), grandparents (aunts, uncles, cousins) and great-grandparents.
 */
const DESCENDANT_DEPTHS = [3, 2, 2, 0];

const DIRECTIONS: BranchDirection[] = ['up', 'down'];

/** Returns the close family of `focusId` and the opened branches, nearest relatives first. */
export function selectVisibleIds(
  index: FamilyIndex,
  focusId: string,
  expandedBranches: readonly Branch[],
): Set<string> {
  const connectedIds = index.findConnectedIds(focusId, WHOLE_FAMILY_LIMIT);
  if (connectedIds.size <= WHOLE_FAMILY_LIMIT) {
    return connectedIds;
  }

  const visibleIds = selectBloodRelativeIds(index, focusId);
  const partnerIds = [...visibleIds].flatMap((id) => index.getPartnerIds(id));
  partnerIds.forEach((id) => visibleIds.add(id));
  addCoParents(index, visibleIds);
  for (const branch of expandedBranches) {
    if (visibleIds.has(branch.personId)) {
      listBranchIds(index, branch).forEach((id) => visibleIds.add(id));
      addCoParents(index, visibleIds);
    }
  }
  return visibleIds;
}

/** Lists the "+N" buttons. People whom several buttons could reveal get the nearest one only. */
export function findCollapsedBranches(
  index: FamilyIndex,
  visibleIds: ReadonlySet<string>,
): CollapsedBranch[] {
  const branches: CollapsedBranch[] = [];
  const countedIds = new Set<string>();
  for (const personId of visibleIds) {
    for (const direction of DIRECTIONS) {
      const hiddenIds = listHiddenIds(index, { personId, direction }, visibleIds);
      if (hiddenIds.some((id) => !countedIds.has(id))) {
        branches.push({ personId, direction, personCount: hiddenIds.length });
        hiddenIds.forEach((id) => countedIds.add(id));
      }
    }
  }
  return branches;
}

function listHiddenIds(
  index: FamilyIndex,
  branch: Branch,
  visibleIds: ReadonlySet<string>,
): string[] {
  const { personId, direction } = branch;
  const linkedIds =
    direction === 'up'
      ? index.getParentIds(personId)
      : [...index.getChildIds(personId), ...index.getPartnerIds(personId)];
  if (linkedIds.every((id) => visibleIds.has(id))) {
    return [];
  }
  return listBranchIds(index, branch).filter(
    (id) => !visibleIds.has(id) && !index.isPlaceholder(id),
  );
}

function selectBloodRelativeIds(index: FamilyIndex, focusId: string): Set<string> {
  const selectedIds = new Set<string>();
  let ancestorIds = [focusId];
  for (const descendantDepth of DESCENDANT_DEPTHS) {
    let generationIds = ancestorIds;
    for (let depth = 0; depth <= descendantDepth; depth += 1) {
      generationIds.forEach((id) => selectedIds.add(id));
      generationIds = [...new Set(generationIds.flatMap((id) => index.getChildIds(id)))];
    }
    ancestorIds = [...new Set(ancestorIds.flatMap((id) => index.getParentIds(id)))];
  }
  return selectedIds;
}

/** A child is drawn under all of its parents or under none. */
function addCoParents(index: FamilyIndex, visibleIds: Set<string>): void {
  for (const personId of visibleIds) {
    const parentIds = index.getParentIds(personId);
    if (parentIds.some((id) => visibleIds.has(id))) {
      parentIds.forEach((id) => visibleIds.add(id));
    }
  }
}

function listBranchIds(index: FamilyIndex, { personId, direction }: Branch): string[] {
  if (direction === 'up') {
    return [...index.getParentIds(personId), ...index.getSiblingIds(personId)];
  }
  const ids = new Set(index.getPartnerIds(personId));
  for (const childId of index.getChildIds(personId)) {
    index.getParentIds(childId).forEach((parentId) => ids.add(parentId));
    ids.add(childId);
  }
  return [...ids];
}
