import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState, ProgressBar } from '@/components/ui';
import { usePalette } from '@/lib/usePalette';

type ImportProgressProps = {
  title: string;
  message: string;
  /** From 0 to 1. Omitted while the amount of work is unknown. */
  progress?: number;
};

export function ImportProgress({ title, message, progress }: ImportProgressProps): ReactElement {
  const palette = usePalette();
  return (
    <EmptyState title={title} message={message}>
      {progress === undefined ? (
        <ActivityIndicator size="large" color={palette.primary} aria-label={title} />
      ) : (
        <ProgressBar label={title} progress={progress} />
      )}
    </EmptyState>
  );
}
