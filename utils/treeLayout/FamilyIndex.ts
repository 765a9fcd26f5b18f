import { appendToGroup } from './collections';
import type { TreePerson, TreeRelation } from './types';

const UNKNOWN_BIRTH_YEAR = 9999;

export function getOtherPersonId(relation: TreeRelation, personId: string): string {
  return relation.from_person === personId ? relation.to_person : relation.from_person;
}

/** Adjacency lists over a circle's people and relations. */
export class FamilyIndex<Relation extends TreeRelation = TreeRelation> {
  private readonly people = new Map<string, TreePerson>();
  private readonly placeholderIds = new Set<string>();
  private readonly parentRelations = new Map<string, Relation[]>();
  private readonly childRelations = new Map<string, Relation[]>();
  private readonly partnerRelations = new Map<string, Relation[]>();

  constructor(people: readonly TreePerson[], relations: readonly Relation[]) {
    for (const person of people) {
      this.people.set(person.id, person);
    }
    for (const relation of relations) {
      this.addRelation(relation);
    }
  }

  getParentRelations(personId: string): Relation[] {
    return this.parentRelations.get(personId) ?? [];
  }

  getChildRelations(personId: string): Relation[] {
    return this.childRelations.get(personId) ?? [];
  }

  getPartnerRelations(personId: string): Relation[] {
    return this.partnerRelations.get(personId) ?? [];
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
    return this.people.get(personId)?.gender;
  }

  getTwinGroup(personId: string): string | undefined {
    const relation = this.getParentRelations(personId).find(({ twin_group }) => twin_group);
    return relation?.twin_group ?? undefined;
  }

  hasRelations(personId: string): boolean {
    const adjacencyLists = [this.parentRelations, this.childRelations, this.partnerRelations];
    return adjacencyLists.some((relations) => relations.has(personId));
  }

  isPlaceholder(personId: string): boolean {
    return this.placeholderIds.has(personId);
  }

  /** Returns everyone with a path to `personId`, stopping soon after `limit` people. */
  findConnectedIds(personId: string, limit = Infinity): Set<string> {
    const connectedIds = new Set([personId]);
    for (const id of connectedIds) {
      if (connectedIds.size > limit) {
        break;
      }
      const neighbourIds = [
        ...this.getParentIds(id),
        ...this.getChildIds(id),
        ...this.getPartnerIds(id),
      ];
      neighbourIds.forEach((neighbourId) => connectedIds.add(neighbourId));
    }
    return connectedIds;
  }

  /** Sorts the oldest first and unknown births last, keeping twins together. */
  sortByBirth(personIds: readonly string[]): string[] {
    const sortedIds = [...personIds].sort((a, b) => this.getBirthKey(a) - this.getBirthKey(b));
    const idsByTwinGroup = new Map<string, string[]>();
    sortedIds.forEach((id) => appendToGroup(idsByTwinGroup, this.getTwinGroup(id) ?? id, id));
    return [...idsByTwinGroup.values()].flat();
  }

  private getBirthKey(personId: string): number {
    const birth = this.people.get(personId)?.birth;
    if (!birth?.year) {
      return UNKNOWN_BIRTH_YEAR * 10_000;
    }
    return birth.year * 10_000 + (birth.month ?? 0) * 100 + (birth.day ?? 0);
  }

  private addRelation(relation: Relation): void {
    // People and relations are cached separately, so a relation can outlive one of its people.
    const hasSource = relation.has_placeholder_parent || this.people.has(relation.from_person);
    if (!hasSource || !this.people.has(relation.to_person)) {
      return;
    }
    if (relation.type === 'partner') {
      appendToGroup(this.partnerRelations, relation.from_person, relation);
      appendToGroup(this.partnerRelations, relation.to_person, relation);
      return;
    }
    appendToGroup(this.parentRelations, relation.to_person, relation);
    appendToGroup(this.childRelations, relation.from_person, relation);
    if (!this.people.has(relation.from_person)) {
      this.placeholderIds.add(relation.from_person);
    }
  }
}
