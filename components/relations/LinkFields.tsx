import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Banner, FormChoiceChips, FormMultiChoiceChips, type Option } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Family } from '@/lib/queries/relations';
import { getPersonShortName } from '@/utils/personName';

import { listPeople } from './familyMembers';
import { findLinkCandidates, NO_PERSON, type LinkValues } from './linkForm';
import { listQualifierOptions, roleDetails } from './relativeRoles';

type LinkFieldsProps = { control: Control<LinkValues>; family: Family; personId: string };

/** The questions that decide which relations a new relative gets. */
export function LinkFields({ control, family, personId }: LinkFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [role, secondParentId] = useWatch({ control, name: ['role', 'secondParentId'] });
  const { kind } = roleDetails[role];
  const { secondParentIds, checklistIds } = findLinkCandidates(family.index, personId, role);
  const isSibling = kind === 'sibling' || kind === 'twin';
  const isParentLink = kind === 'parent' || kind === 'child';
  const formsCouple = kind === 'partner' || (kind === 'parent' && secondParentId !== NO_PERSON);

  function listPersonOptions(ids: string[]): Option<string>[] {
    return listPeople(family, ids).map((person) => ({
      value: person.id,
      label: getPersonShortName(person),
    }));
  }

  return (
    <>
      {isParentLink && (
        <FormChoiceChips
          control={control}
          name="parentQualifier"
          label={t('relations.form.parentQualifier')}
          options={listQualifierOptions('parent', t)}
        />
      )}
      {isParentLink && secondParentIds.length > 0 && (
        <FormChoiceChips
          control={control}
          name="secondParentId"
          label={t(`relations.form.secondParent.${kind}`)}
          options={[
            ...listPersonOptions(secondParentIds),
            { value: NO_PERSON, label: t('relations.form.noSecondParent') },
          ]}
        />
      )}
      {formsCouple && (
        <FormChoiceChips
          control={control}
          name="partnerQualifier"
          label={t('relations.form.partnerQualifier')}
          options={listQualifierOptions('partner', t)}
        />
      )}
      {checklistIds.length > 0 && (
        <FormMultiChoiceChips
          control={control}
          name="checkedIds"
          label={t(isSibling ? 'relations.form.sharedParents' : 'relations.form.alsoParentOf')}
          options={listPersonOptions(checklistIds)}
        />
      )}
      {isSibling && family.index.getParentIds(personId).length === 0 && (
        <Banner message={t('relations.form.placeholderHint')} />
      )}
    </>
  );
}
