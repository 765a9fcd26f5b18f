import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import {
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  Section,
  SkeletonList,
  useSheet,
} from '@/components/ui';
import { useTranslation, type Translate } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { useFamily, usePersonKinship, type Family } from '@/lib/queries/relations';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { getPersonName } from '@/utils/personName';
import { capitalize, joinDetails } from '@/utils/text';

import { AnniversaryOffer } from './AnniversaryOffer';
import { listFamilyMembers, type FamilyMember } from './familyMembers';
import { KinshipChain } from './KinshipChain';
import { findPlainChain, getPlainLabel } from './offlineKinship';
import { RelationSheet } from './RelationSheet';
import { openAddRelative } from './relativeRoles';

/** "Her husband · your grandpa". `label` is what the member is to `person`. */
function describeMember(person: Person, member: FamilyMember, label: string, t: Translate): string {
  if (person.is_me) {
    return capitalize(label);
  }
  const ownRole = capitalize(t(`relations.family.theirs.${person.gender ?? 'unknown'}`, { label }));
  const { is_me: isViewer, kinship_label: viewerLabel } = member.person;
  if (isViewer) {
    return joinDetails([ownRole, t('tree.you')]);
  }
  // On an aunt's page, "your aunt's husband" adds nothing to "Her husband".
  if (!viewerLabel || (member.kind === 'partner' && viewerLabel.includes(label))) {
    return ownRole;
  }
  return joinDetails([ownRole, t('relations.family.viewerRole', { label: viewerLabel })]);
}

function FamilySection({ family, person }: { family: Family; person: Person }): ReactElement {
  const { t } = useTranslation();
  const { data: kinship, isLoading } = usePersonKinship(person.id);
  const sheet = useSheet();
  const [editedId, setEditedId] = useState<string>();
  const members = listFamilyMembers(family, person.id);
  const editedMember = members.find((member) => member.person.id === editedId);

  const chain = useMemo(
    () => kinship?.chain ?? (isLoading ? [] : findPlainChain(family, person.id, t)),
    [kinship, isLoading, family, person.id, t],
  );

  function getLabel(member: FamilyMember): string {
    const { id, kinship_label } = member.person;
    if (person.is_me && kinship_label) {
      return kinship_label;
    }
    const relative = kinship?.close_relatives.find(({ person_id }) => person_id === id);
    return relative?.label ?? getPlainLabel(member, t);
  }

  function editMember(member: FamilyMember): void {
    setEditedId(member.person.id);
    sheet.open();
  }

  const showInTree = {
    label: t('relations.family.showInTree'),
    onPress: () => router.dismissTo(`/tree?personId=${person.id}`),
  };

  return (
    <>
      <Section title={t('relations.family.title')} action={showInTree}>
        <ListCard>
          {members.map((member) => (
            <PersonRow
              key={`${member.kind}:${member.person.id}`}
              person={member.person}
              subtitle={describeMember(person, member, getLabel(member), t)}
              trailing={null}
              onPress={() => router.push(`/person/${member.person.id}`)}
              action={
                <IconButton
                  icon="ellipsis-horizontal"
                  variant="plain"
                  label={t('relations.edit.open', { name: getPersonName(member.person) })}
                  onPress={() => editMember(member)}
                />
              }
            />
          ))}
          {members.length === 0 && (
            <ListRow
              icon="git-network-outline"
              title={t('relations.family.emptyTitle')}
              subtitle={t('relations.family.emptyMessage')}
              onPress={() => openAddRelative(person.id)}
            />
          )}
        </ListCard>
        <AnniversaryOffer person={person} members={members} />
      </Section>
      <KinshipChain family={family} chain={chain} />
      {editedMember && (
        <RelationSheet sheet={sheet} family={family} person={person} member={editedMember} />
      )}
    </>
  );
}

/** The Person screen's "Family" and "How you're related" sections. */
export function PersonFamily({ person }: { person: Person }): ReactElement | null {
  const familyQuery = useFamily();
  const { type: circleType } = useActiveCircle();
  const hasRelations = familyQuery.data?.index.hasRelations(person.id);
  if (circleType !== 'family' && !hasRelations) {
    return null;
  }
  return (
    <QueryState query={familyQuery} skeleton={<SkeletonList rowCount={2} />}>
      {(family) => <FamilySection family={family} person={person} />}
    </QueryState>
  );
}
