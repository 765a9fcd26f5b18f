import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, ListCard, Screen, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ImportResult } from '@/services/api';

import { describeCounts, describeProblem } from './describeImport';
import { ProblemRow } from './ProblemRow';
import { UndoImportButton } from './UndoImportButton';

type ImportResultScreenProps = { result: ImportResult; onUndone: () => void };

export function ImportResultScreen({ result, onUndone }: ImportResultScreenProps): ReactElement {
  const { t } = useTranslation();
  const count = result.added_person_count;
  const footer = (
    <>
      <Button label={t('imports.result.seePeople')} onPress={() => router.dismissTo('/people')} />
      <UndoImportButton importId={result.id} label={t('imports.undo.action')} onUndone={onUndone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="checkmark"
        title={count > 0 ? t('imports.result.added', { count }) : t('imports.result.updated')}
        message={describeCounts(result, t)}
      >
        {result.added_relation_count > 0 && (
          <Button
            variant="secondary"
            icon="leaf-outline"
            label={t('imports.result.openTree')}
            onPress={() => router.dismissTo('/tree')}
            className="self-center"
          />
        )}
      </EmptyState>
      {result.problems.length > 0 && (
        <Section title={t('imports.review.tabs.leftOut')}>
          <ListCard>
            {result.problems.map((problem, index) => (
              <ProblemRow key={index} {...describeProblem(problem, t)} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
