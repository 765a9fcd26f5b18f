import type { Person } from '@/lib/queries/people';
import type { Family, Relation } from '@/lib/queries/relations';
import { getOtherPersonId } from '@/utils/treeLayout';

export type FamilyMember = {
  person: Person;
  kind: 'parent' | 'partner' | 'sibling' | 'child';
  /** Undefined for a sibling through a known parent, since siblings have no relation of their own. */
  relation?: Relation;
};

/** Looks people up by ID, leaving out placeholders. */
export function listPeople({ peopleById }: Family, personIds: readonly string[]): Person[] {
  return personIds.map((id) => peopleById.get(id)).filter((person) => person !== undefined);
}

/** Lists a person's parents, partners, siblings and children, each group in birth order. */
export function listFamilyMembers(family: Family, personId: string): FamilyMember[] {
  const { index } = family;

  function listGroup(kind: FamilyMember['kind'], relations: Relation[]): FamilyMember[] {
    const byId = new Map(relations.map((link) => [getOtherPersonId(link, personId), link]));
    const people = listPeople(family, index.sortByBirth([...byId.keys()]));
    return people.map((person) => ({ person, kind, relation: byId.get(person.id) }));
  }

  const parentIds = index.getParentIds(personId);
  const siblings = listPeople(family, index.sortByBirth(index.getSiblingIds(personId)));
  return [
    ...listGroup('parent', index.getParentRelations(personId)),
    ...listGroup('partner', index.getPartnerRelations(personId)),
    ...siblings.map((person) => ({
      person,
      kind: 'sibling' as const,
      relation: index
        .getParentRelations(person.id)
        .find((link) => link.has_placeholder_parent && parentIds.includes(link.from_person)),
    })),
    ...listGroup('child', index.getChildRelations(personId)),
  ];
}
