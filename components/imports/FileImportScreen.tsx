import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { DateOrderQuestion } from './DateOrderQuestion';
import { FileFormats } from './FileFormats';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { RecentImports } from './RecentImports';
import { useFileImport } from './useFileImport';

export function FileImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, chooseFile, uploadFile, reset } = useFileImport();

  if (state.step === 'review') {
    return <ImportReview preview={state.preview} onBack={reset} />;
  }

  const isFirstChoice = state.step === 'idle';
  const footer = state.step !== 'uploading' && (
    <Button
      icon="document-attach-outline"
      variant={state.step === 'dateOrder' ? 'secondary' : 'primary'}
      label={t(isFirstChoice ? 'imports.file.choose' : 'imports.file.chooseAgain')}
      onPress={chooseFile}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('imports.file.title')} />} footer={footer}>
      {state.step === 'idle' && (
        <>
          <FileFormats />
          <RecentImports />
        </>
      )}
      {state.step === 'uploading' && (
        <ImportProgress
          title={t(state.progress < 1 ? 'imports.file.sending' : 'imports.file.reading')}
          message={state.file.name}
          progress={state.progress < 1 ? state.progress : undefined}
        />
      )}
      {state.step === 'dateOrder' && (
        <DateOrderQuestion
          ambiguousDate={state.ambiguousDate}
          onAnswer={(dateOrder) => uploadFile(state.file, dateOrder)}
        />
      )}
      {state.step === 'rejected' && (
        <EmptyState
          icon="document-outline"
          tint="anniversary"
          title={t('imports.file.rejectedTitle')}
          message={`${state.reason} ${t('imports.file.nothingChanged')}`}
        />
      )}
    </Screen>
  );
}
