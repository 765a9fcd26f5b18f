import { appendToGroup } from './collections';
import type { TreePerson, TreeRelation } from './types';

const UNKNOWN_BIRTH_YEAR = 9999;

export function getOtherPersonId(relation: TreeRelation, personId: string): string {
  return relation.from_person === personId ? relation.to_person : relation.from_person;
}

type Entry<Relation> = {
  /** Undefined for a placeholder parent. */
  person: TreePerson | undefined;
  parentRelations: Relation[];
  childRelations: Relation[];
  partnerRelations: Relation[];
};

/** Adjacency lists over a circle's people and relations. */
export class FamilyIndex<Relation extends TreeRelation = TreeRelation> {
  private readonly entries = new Map<string, Entry<Relation>>();

  constructor(people: readonly TreePerson[], relations: readonly Relation[]) {
    for (const person of people) {
      this.addEntry(person.id, person);
    }
    for (const relation of relations) {
      this.addRelation(relation);
    }
  }

  getParentRelations(personId: string): Relation[] {
    return this.entries.get(personId)?.parentRelations ?? [];
  }

  getChildRelations(personId: string): Relation[] {
    return this.entries.get(personId)?.childRelations ?? [];
  }

  getPartnerRelations(personId: string): Relation[] {
    return this.entries.get(personId)?.partnerRelations ?? [];
  }

  getParentIds(personId: string): string[] {
    return this.getParentRelations(personId).map((relation) => relation.from_person);
  }

  getChildIds(personId: string): string[] {
    return this.getChildRelations(personId).map((relation) => relation.to_person);
  }

  getPartnerIds(personId: string): string[] {
    return this.getPartnerRelations(personId).map((relation) =>
      getOtherPersonId(relation, personId),
    );
  }

  getSiblingIds(personId: string): string[] {
    const childIds = this.getParentIds(personId).flatMap((parentId) => this.getChildIds(parentId));
    return [...new Set(childIds)].filter((childId) => childId !== personId);
  }

  getGender(personId: string): TreePerson['gender'] {
    return this.entries.get(personId)?.person?.gender;
  }

  getTwinGroup(personId: string): string | undefined {
    const relation = this.getParentRelations(personId).find(({ twin_group }) => twin_group);
    return relation?.twin_group ?? undefined;
  }

  /** Returns the parents, children and partners. */
  getNeighbourIds(personId: string): string[] {
    return [
      ...this.getParentIds(personId),
      ...this.getChildIds(personId),
      ...this.getPartnerIds(personId),
    ];
  }

  hasRelations(personId: string): boolean {
    return this.getNeighbourIds(personId).length > 0;
  }

  isPlaceholder(personId: string): boolean {
    const entry = this.entries.get(personId);
    return entry !== undefined && entry.person === undefined;
  }

  /** Returns everyone with a path to `personId`, stopping soon after `limit` people. */
  findConnectedIds(personId: string, limit = Infinity): Set<string> {
    const connectedIds = new Set([personId]);
    for (const id of connectedIds) {
      if (connectedIds.size > limit) {
        break;
      }
      this.getNeighbourIds(id).forEach((neighbourId) => connectedIds.add(neighbourId));
    }
    return connectedIds;
  }

  /** Sorts the oldest first and unknown births last, keeping twins together. */
  sortByBirth(personIds: readonly string[]): string[] {
    const births = personIds.map((id) => ({ id, key: this.getBirthKey(id) }));
    births.sort((a, b) => a.key - b.key);
    const idsByTwinGroup = new Map<string, string[]>();
    births.forEach(({ id }) => appendToGroup(idsByTwinGroup, this.getTwinGroup(id) ?? id, id));
    return [...idsByTwinGroup.values()].flat();
  }

  private getBirthKey(personId: string): number {
    const birth = this.entries.get(personId)?.person?.birth;
    if (!birth?.year) {
      return UNKNOWN_BIRTH_YEAR * 10_000;
    }
    return birth.year * 10_000 + (birth.month ?? 0) * 100 + (birth.day ?? 0);
  }

  private addEntry(id: string, person: TreePerson | undefined): void {
    this.entries.set(id, { person, parentRelations: [], childRelations: [], partnerRelations: [] });
  }

  private addRelation(relation: Relation): void {
    if (relation.has_placeholder_parent && !this.entries.has(relation.from_person)) {
      this.addEntry(relation.from_person, undefined);
    }
    const source = this.entries.get(relation.from_person);
    const target = this.entries.get(relation.to_person);
    // People and relations are cached separately, so a relation can outlive one of its people.
    if (!source || !target) {
      return;
    }
    if (relation.type === 'partner') {
      source.partnerRelations.push(relation);
      target.partnerRelations.push(relation);
    } else {
      source.childRelations.push(relation);
      target.parentRelations.push(relation);
    }
  }
}
