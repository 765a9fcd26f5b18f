import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  ChoiceChips,
  ConfirmSheet,
  Sheet,
  Text,
  useSheet,
  type SheetController,
} from '@/components/ui';
import { getErrorCode } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import {
  useDeleteRelation,
  useRelations,
  useUpdateRelation,
  type Family,
  type Relation,
} from '@/lib/queries/relations';
import { showToast } from '@/lib/stores/toast';
import { getPersonShortName } from '@/utils/personName';

import type { FamilyMember } from './familyMembers';
import { listQualifierOptions } from './relativeRoles';
import { TwinSwitch } from './TwinSwitch';

function QualifierChips({ relation }: { relation: Relation }): ReactElement {
  const { t } = useTranslation();
  const { refetch } = useRelations();
  const { mutate, isPending, variables } = useUpdateRelation();

  function showNewerRelation(error: unknown): boolean {
    const isStale = getErrorCode(error) === 'stale_version';
    if (isStale) {
      void refetch();
      showToast({ message: t('relations.edit.changedMeanwhile'), tone: 'info' });
    }
    return isStale;
  }

  function saveQualifier(qualifier: Relation['qualifier']): void {
    if (!isPending && qualifier !== relation.qualifier) {
      const options = { successMessage: t('common.saved'), onError: showNewerRelation };
      mutate({ relation, qualifier }, options);
    }
  }

  return (
    <ChoiceChips
      label={t(`relations.form.${relation.type}Qualifier`)}
      options={listQualifierOptions(relation.type, t)}
      value={isPending ? variables?.qualifier : relation.qualifier}
      onChange={saveQualifier}
    />
  );
}

type RelationSheetProps = {
  sheet: SheetController;
  family: Family;
  person: Person;
  member: FamilyMember;
};

/** Changes or removes the relation between `person` and `member`. */
export function RelationSheet({ sheet, family, person, member }: RelationSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmSheet = useSheet();
  const deleteRelation = useDeleteRelation();
  const { relation } = member;
  const isSibling = member.kind === 'sibling';
  const title = t('relations.couple', {
    first: getPersonShortName(person),
    second: getPersonShortName(member.person),
  });

  return (
    <>
      <Sheet sheet={sheet} title={title}>
        {isSibling && <TwinSwitch family={family} person={person} sibling={member.person} />}
        {!relation && <Text variant="secondary">{t('relations.edit.siblingHint')}</Text>}
        {relation?.can_edit === false && (
          <Banner icon="lock-closed-outline" message={t('relations.edit.notAllowed')} />
        )}
        {relation?.can_edit && !isSibling && <QualifierChips relation={relation} />}
        {relation?.can_edit && (
          <Button
            variant="dangerText"
            icon="unlink-outline"
            label={t('relations.edit.remove')}
            onPress={() => sheet.closeThen(confirmSheet.open)}
          />
        )}
      </Sheet>
      {relation && (
        <ConfirmSheet
          sheet={confirmSheet}
          title={t('relations.edit.removeTitle')}
          message={t(`relations.edit.removeMessage.${relation.type}`)}
          confirmLabel={t('relations.edit.remove')}
          isDestructive
          onConfirm={() =>
            deleteRelation.mutate(relation.id, { successMessage: t('relations.edit.removed') })
          }
        />
      )}
    </>
  );
}
