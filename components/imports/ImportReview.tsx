import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { Button, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCommitImport } from '@/lib/queries/imports';
import type { ImportMatchRead, ImportPreview, ImportResult } from '@/services/api';

import { CommitProgress } from './CommitProgress';
import { ImportResultScreen } from './ImportResultScreen';
import { ReviewList } from './ReviewList';

type ImportReviewProps = { preview: ImportPreview; onBack: () => void };

/** The steps that every source shares: review, commit and result. */
export function ImportReview({ preview, onBack }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const commitImport = useCommitImport(preview.id);
  const [matches, setMatches] = useState(preview.matches);
  const [result, setResult] = useState<ImportResult | null>(null);

  // Android back and swipe back return to the previous step, as the header's button does.
  usePreventRemove(result === null, () => {
    if (!commitImport.isPending) {
      onBack();
    }
  });

  const changedMatches = matches.filter(
    (match, index) => match.is_same_person !== preview.matches[index].is_same_person,
  );
  const personCount =
    preview.new_person_count + matches.filter((match) => !match.is_same_person).length;
  const updateCount =
    changedMatches.length + preview.updated_person_count + preview.added_relation_count;
  const hasChanges = personCount + updateCount > 0;

  function replaceMatch(changed: ImportMatchRead): void {
    setMatches(
      matches.map((match) => (match.record_index === changed.record_index ? changed : match)),
    );
  }

  function commitDecisions(): void {
    const decisions = changedMatches.map((match) => ({
      record_index: match.record_index,
      person_id: match.is_same_person ? match.person_id : null,
    }));
    commitImport.mutate(decisions, { onSuccess: setResult });
  }

  if (result) {
    return <ImportResultScreen result={result} onUndone={onBack} />;
  }
  if (commitImport.isPending) {
    return <CommitProgress importId={preview.id} />;
  }

  const commitLabel =
    personCount > 0 ? t('imports.review.add', { count: personCount }) : t('imports.review.update');
  return (
    <Screen
      header={<ScreenHeader title={t('imports.review.title')} onBack={onBack} />}
      isScrollable={false}
      footer={
        hasChanges ? (
          <Button label={commitLabel} onPress={commitDecisions} />
        ) : (
          <Button variant="secondary" label={t('imports.review.startOver')} onPress={onBack} />
        )
      }
    >
      <ReviewList
        preview={preview}
        matches={matches}
        personCount={personCount}
        onMatchChange={replaceMatch}
      />
    </Screen>
  );
}
