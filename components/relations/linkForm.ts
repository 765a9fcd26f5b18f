import { z } from 'zod';

import type { Translate } from '@/lib/i18n';
import type { Family } from '@/lib/queries/relations';
import type { RelativeCreate } from '@/services/api';
import { getOtherPersonId } from '@/utils/treeLayout';

import { qualifiersByType, relativeRoles, roleDetails, type RelativeRole } from './relativeRoles';

export const NO_PERSON = 'none';
const MAX_BIOLOGICAL_PARENTS = 2;

const linkFields = z.object({
  role: z.enum(relativeRoles),
  source: z.enum(['new', 'existing']),
  relativeId: z.string().nullable(),
  parentQualifier: z.enum(qualifiersByType.parent),
  partnerQualifier: z.enum(qualifiersByType.partner),
  /** One of `LinkCandidates.secondParentIds`, or NO_PERSON. */
  secondParentId: z.string(),
  /** A subset of `LinkCandidates.checklistIds`. */
  checkedIds: z.array(z.string()),
});

export type LinkValues = z.infer<typeof linkFields>;

/** The other people whom a new relative could be linked to in the same step. */
export type LinkCandidates = {
  /** For a parent, the person's other parents. For a child, the person's partners. */
  secondParentIds: string[];
  /** For a parent, the person's siblings; for a partner, children; for a sibling, parents. */
  checklistIds: string[];
};

type Index = Family['index'];

export function createLinkSchema(t: Translate, index: Index, personId: string): typeof linkFields {
  const hasParentChoice = findLinkCandidates(index, personId, 'sibling').checklistIds.length > 0;
  return linkFields
    .refine(({ source, relativeId }) => source === 'new' || relativeId !== null, {
      path: ['relativeId'],
      message: t('relations.form.personRequired'),
    })
    .refine(
      ({ role, checkedIds }) => role !== 'sibling' || !hasParentChoice || checkedIds.length > 0,
      {
        path: ['checkedIds'],
        message: t('relations.form.sharedParentRequired'),
      },
    );
}

function listKnownParentIds(index: Index, personId: string): string[] {
  return index
    .getParentRelations(personId)
    .filter((relation) => relation.qualifier !== 'step' && !relation.has_placeholder_parent)
    .map((relation) => relation.from_person);
}

export function findLinkCandidates(
  index: Index,
  personId: string,
  role: RelativeRole,
): LinkCandidates {
  const parentIds = listKnownParentIds(index, personId);
  const hasRoomForParent = (id: string): boolean =>
    index
      .getParentRelations(id)
      .filter((relation) => relation.qualifier === 'biological' && !relation.has_placeholder_parent)
      .length < MAX_BIOLOGICAL_PARENTS;

  switch (roleDetails[role].kind) {
    case 'parent':
      return {
        secondParentIds: parentIds,
        checklistIds: index.getSiblingIds(personId).filter(hasRoomForParent),
      };
    case 'partner':
      return {
        secondParentIds: [],
        checklistIds: index.getChildIds(personId).filter(hasRoomForParent),
      };
    case 'child':
      return { secondParentIds: index.getPartnerIds(personId), checklistIds: [] };
    case 'sibling':
      return { secondParentIds: [], checklistIds: parentIds.length > 1 ? parentIds : [] };
    case 'twin':
      return { secondParentIds: [], checklistIds: [] };
  }
}

type RoleDefaults = Pick<LinkValues, 'role' | 'secondParentId' | 'checkedIds'>;

/** A child with another known parent, such as a half-sibling, probably has a family of their own. */
function isLikelyChild(index: Index, childId: string, expectedParentIds: string[]): boolean {
  const parentIds = listKnownParentIds(index, childId);
  return (
    parentIds.length === expectedParentIds.length &&
    parentIds.every((id) => expectedParentIds.includes(id))
  );
}

function listLikelyCheckedIds(index: Index, personId: string, role: RelativeRole): string[] {
  const { secondParentIds, checklistIds } = findLinkCandidates(index, personId, role);
  switch (roleDetails[role].kind) {
    case 'parent':
      return checklistIds.filter((id) => isLikelyChild(index, id, secondParentIds));
    case 'partner':
      return index.getPartnerIds(personId).length > 0
        ? []
        : checklistIds.filter((id) => isLikelyChild(index, id, [personId]));
    default:
      return checklistIds;
  }
}

/** Preselects the answers that fit most families. */
export function getRoleDefaults(index: Index, personId: string, role: RelativeRole): RoleDefaults {
  const { secondParentIds } = findLinkCandidates(index, personId, role);
  const currentPartnerIds = index
    .getPartnerRelations(personId)
    .filter(({ qualifier }) => qualifier !== 'divorced')
    .map((relation) => getOtherPersonId(relation, personId));

  const likelyParentIds = role === 'child' ? currentPartnerIds : secondParentIds;
  return {
    role,
    secondParentId: likelyParentIds.length === 1 ? likelyParentIds[0] : NO_PERSON,
    checkedIds: listLikelyCheckedIds(index, personId, role),
  };
}

export function buildLinkRequest(values: LinkValues): RelativeCreate {
  const { role, parentQualifier, partnerQualifier, checkedIds } = values;
  const { kind } = roleDetails[role];
  const secondParentId = values.secondParentId === NO_PERSON ? null : values.secondParentId;
  switch (kind) {
    case 'parent':
      return {
        kind,
        qualifier: parentQualifier,
        second_parent_id: secondParentId,
        second_parent_qualifier: partnerQualifier,
        child_ids: checkedIds,
      };
    case 'partner':
      return { kind, qualifier: partnerQualifier, child_ids: checkedIds };
    case 'child':
      return {
        kind,
        qualifier: parentQualifier,
        second_parent_id: secondParentId,
        // A couple adopts together, while one partner's stepchild is the other's own child.
        second_parent_qualifier: parentQualifier === 'adopted' ? 'adopted' : 'biological',
      };
    case 'sibling':
    case 'twin':
      return { kind, shared_parent_ids: checkedIds.length > 0 ? checkedIds : null };
  }
}

/** Suggests a missing parent, and otherwise a child. */
export function suggestRole(index: Index, personId: string): RelativeRole {
  const parentGenders = listKnownParentIds(index, personId).map((id) => index.getGender(id));
  if (parentGenders.length >= MAX_BIOLOGICAL_PARENTS) {
    return 'child';
  }
  return parentGenders.includes('female') ? 'father' : 'mother';
}
