import { appendToGroup } from './collections';
import type { FamilyIndex } from './FamilyIndex';
import type { PartnerGroup } from './groupPartners';

/** Gives each group a row from 0, with every parent above their children. */
export function assignRows(
  index: FamilyIndex,
  groups: ReadonlyMap<string, PartnerGroup>,
): Map<PartnerGroup, number> {
  const parentGroups = new Map<PartnerGroup, PartnerGroup[]>();
  const childGroups = new Map<PartnerGroup, PartnerGroup[]>();
  for (const [personId, group] of groups) {
    for (const { from_person } of index.getParentRelations(personId)) {
      const parentGroup = groups.get(from_person);
      if (parentGroup) {
        appendToGroup(parentGroups, group, parentGroup);
        appendToGroup(childGroups, parentGroup, group);
      }
    }
  }

  // Count generations outwards from the focused person, whose group is the first.
  const generations = new Map<PartnerGroup, number>();
  const spreadGeneration = (startGroup: PartnerGroup): void => {
    const pending: [PartnerGroup, number][] = [[startGroup, 0]];
    for (const [group, generation] of pending) {
      if (!generations.has(group)) {
        generations.set(group, generation);
        parentGroups.get(group)?.forEach((parent) => pending.push([parent, generation - 1]));
        childGroups.get(group)?.forEach((child) => pending.push([child, generation + 1]));
      }
    }
  };
  new Set(groups.values()).forEach(spreadGeneration);

  // A marriage across generations gives a group two candidate rows. It takes the lower one.
  const topGeneration = Math.min(...generations.values());
  const rows = new Map<PartnerGroup, number>();
  const resolveRow = (group: PartnerGroup): number => {
    const knownRow = rows.get(group);
    if (knownRow !== undefined) {
      return knownRow;
    }
    const preferredRow = (generations.get(group) ?? 0) - topGeneration;
    const rowsBelowParents = (parentGroups.get(group) ?? []).map(
      (parent) => resolveRow(parent) + 1,
    );
    const row = Math.max(preferredRow, ...rowsBelowParents);
    rows.set(group, row);
    return row;
  };
  groups.forEach(resolveRow);
  return rows;
}
