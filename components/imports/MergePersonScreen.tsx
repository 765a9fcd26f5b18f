import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PersonField } from '@/components/people/PersonField';
import { PersonQueryState } from '@/components/people/PersonQueryState';
import { PersonRow } from '@/components/people/PersonRow';
import {
  Banner,
  ConfirmSheet,
  Field,
  FormScreen,
  ListCard,
  NotAllowedState,
  Screen,
  ScreenHeader,
  useSheet,
} from '@/components/ui';
import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';
import { useMergePeople } from '@/lib/queries/imports';
import { usePeople, type Person } from '@/lib/queries/people';
import { showToast } from '@/lib/stores/toast';
import type { PersonMergeResult } from '@/services/api';
import { findDuplicatePerson } from '@/utils/duplicatePerson';
import { getPersonFullName } from '@/utils/personName';
import { joinDetails } from '@/utils/text';

import { describeLifeDates } from './describeImport';

function MergeForm({ person }: { person: Person }): ReactElement {
  const { t, locale } = useTranslation();
  const confirmSheet = useSheet();
  const mergePeople = useMergePeople();
  const otherPeople = (usePeople().data ?? []).filter(({ id }) => id !== person.id);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isOtherKept, setIsOtherKept] = useState(false);
  const otherPerson =
    otherPeople.find(({ id }) => id === chosenId) ?? findDuplicatePerson(person, otherPeople);

  function handleSuccess(result: PersonMergeResult): void {
    const count = result.skipped_relation_count;
    const message = count > 0 ? t('imports.merge.skipped', { count }) : t('imports.merge.done');
    showToast({ message, tone: 'success' });
    if (result.person.id === person.id) {
      goBack();
    } else {
      // The screen below shows the person who no longer exists.
      router.dismissTo('/people');
      router.push(`/person/${result.person.id}`);
    }
  }

  function mergeWith(other: Person): void {
    const [kept, duplicate] = isOtherKept ? [other, person] : [person, other];
    mergePeople.mutate(
      { keptId: kept.id, duplicateId: duplicate.id },
      { onSuccess: handleSuccess },
    );
  }

  return (
    <FormScreen
      title={t('imports.merge.title')}
      submitLabel={t('imports.merge.submit')}
      onSubmit={confirmSheet.open}
      isSubmitting={mergePeople.isPending}
      isSubmitDisabled={!otherPerson?.can_edit}
    >
      {!otherPerson && (
        <ListCard>
          <PersonRow person={person} />
        </ListCard>
      )}
      <PersonField
        label={t('imports.merge.whoIsSame')}
        value={otherPerson?.id ?? null}
        onChange={setChosenId}
        excludedIds={[person.id]}
        error={otherPerson?.can_edit === false ? t('common.errors.not_record_creator') : undefined}
      />
      {otherPerson && (
        <>
          <Field label={t('imports.merge.whichToKeep')}>
            <View role="radiogroup" aria-label={t('imports.merge.whichToKeep')}>
              <ListCard>
                {[person, otherPerson].map((candidate) => (
                  <PersonRow
                    key={candidate.id}
                    person={candidate}
                    title={getPersonFullName(candidate)}
                    subtitle={joinDetails([
                      candidate.kinship_label,
                      describeLifeDates(candidate, t, locale),
                    ])}
                    role="radio"
                    isChecked={isOtherKept === (candidate === otherPerson)}
                    onPress={() => setIsOtherKept(candidate === otherPerson)}
                  />
                ))}
              </ListCard>
            </View>
          </Field>
          <ConfirmSheet
            sheet={confirmSheet}
            title={t('imports.merge.confirmTitle')}
            message={t('imports.merge.confirmMessage')}
            confirmLabel={t('imports.merge.confirm')}
            onConfirm={() => mergeWith(otherPerson)}
          />
        </>
      )}
      <Banner icon="git-merge-outline" tint="event" message={t('imports.merge.explanation')} />
    </FormScreen>
  );
}

export function MergePersonScreen({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonQueryState personId={personId}>
      {(person) =>
        person.can_edit ? (
          <MergeForm person={person} />
        ) : (
          <Screen header={<ScreenHeader navigation="close" />}>
            <NotAllowedState message={t('common.errors.not_record_creator')} />
          </Screen>
        )
      }
    </PersonQueryState>
  );
}
