import type { FamilyIndex } from './FamilyIndex';
import type { PartnerGroup } from './groupPartners';

/** Gives each group a row from 0, with every parent above their children. */
export function assignRows(
  index: FamilyIndex,
  groups: ReadonlyMap<string, PartnerGroup>,
): Map<PartnerGroup, number> {
  const findGroups = (personIds: string[]): PartnerGroup[] =>
    personIds.map((id) => groups.get(id)).filter((group) => group !== undefined);
  const findParentGroups = (group: PartnerGroup): PartnerGroup[] =>
    findGroups(group.flatMap((id) => index.getParentIds(id)));
  const findChildGroups = (group: PartnerGroup): PartnerGroup[] =>
    findGroups(group.flatMap((id) => index.getChildIds(id)));

  // Count generations outwards from the focused person, whose group is the first.
  const generations = new Map<PartnerGroup, number>();
  const spreadGeneration = (startGroup: PartnerGroup): void => {
    const pending: [PartnerGroup, number][] = [[startGroup, 0]];
    for (const [group, generation] of pending) {
      if (!generations.has(group)) {
        generations.set(group, generation);
        findParentGroups(group).forEach((parent) => pending.push([parent, generation - 1]));
        findChildGroups(group).forEach((child) => pending.push([child, generation + 1]));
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
    const rowsBelowParents = findParentGroups(group).map((parent) => resolveRow(parent) + 1);
    const row = Math.max(preferredRow, ...rowsBelowParents);
    rows.set(group, row);
    return row;
  };
  groups.forEach(resolveRow);
  return rows;
}
