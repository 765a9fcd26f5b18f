import { router } from 'expo-router';

import type { IconName, Option } from '@/components/ui';
import type { Tint } from '@/constants/palette';
import type { Translate } from '@/lib/i18n';
import type { Gender, RelationQualifier, RelationType, RelativeKind } from '@/services/api';

export const relativeRoles = ['mother', 'father', 'partner', 'child', 'sibling', 'twin'] as const;
export type RelativeRole = (typeof relativeRoles)[number];

type RoleDetails = { kind: RelativeKind; gender?: Gender; icon: IconName; tint: Tint };

export const roleDetails: Record<RelativeRole, RoleDetails> = {
  mother: { kind: 'parent', gender: 'female', icon: 'woman-outline', tint: 'birthday' },
  father: { kind: 'parent', gender: 'male', icon: 'man-outline', tint: 'holiday' },
  partner: { kind: 'partner', icon: 'heart-outline', tint: 'anniversary' },
  child: { kind: 'child', icon: 'happy-outline', tint: 'event' },
  sibling: { kind: 'sibling', icon: 'people-outline', tint: 'neutral' },
  twin: { kind: 'twin', icon: 'infinite-outline', tint: 'holiday' },
};

export const qualifiersByType = {
  parent: ['biological', 'adopted', 'step'],
  partner: ['married', 'unmarried', 'divorced'],
} as const;

export function listQualifierOptions(
  type: RelationType,
  t: Translate,
): Option<RelationQualifier>[] {
  return qualifiersByType[type].map((value) => ({
    value,
    label: t(`relations.qualifiers.${value}`),
  }));
}

export function openAddRelative(personId: string, role?: RelativeRole): void {
  router.push(`/person/${personId}/add-relation${role ? `?role=${role}` : ''}`);
}
