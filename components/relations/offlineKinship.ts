// The server words labels, and its answer is cached only for people who were opened before.
// These functions give the others plain roles, without "half-", "twin" or "adoptive".
import type { Translate } from '@/lib/i18n';
import type { Family } from '@/lib/queries/relations';
import type { LabelledPerson } from '@/services/api';

import { listFamilyMembers, type FamilyMember } from './familyMembers';

type PlainRole = FamilyMember['kind'] | 'stepParent' | 'stepChild' | 'spouse' | 'exSpouse';

function getPlainRole({ kind, relation }: FamilyMember): PlainRole {
  switch (relation?.qualifier) {
    case 'married':
      return 'spouse';
    case 'divorced':
      return 'exSpouse';
    case 'step':
      return kind === 'parent' ? 'stepParent' : 'stepChild';
    default:
      return kind;
  }
}

export function getPlainLabel(member: FamilyMember, t: Translate): string {
  return t(`relations.plainRoles.${getPlainRole(member)}.${member.person.gender ?? 'unknown'}`);
}

/** Returns a shortest chain from the viewer to `personId`, or none if there is no path. */
export function findPlainChain(family: Family, personId: string, t: Translate): LabelledPerson[] {
  const viewer = family.people.find((person) => person.is_me);
  const chains = new Map<string, FamilyMember[]>(viewer ? [[viewer.id, []]] : []);
  for (const [id, chain] of chains) {
    if (id === personId) {
      return chain.map((member) => ({
        person_id: member.person.id,
        label: getPlainLabel(member, t),
      }));
    }
    for (const member of listFamilyMembers(family, id)) {
      if (!chains.has(member.person.id)) {
        chains.set(member.person.id, [...chain, member]);
      }
    }
  }
  return [];
}
