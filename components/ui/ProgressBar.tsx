import type { ReactElement } from 'react';
import { View } from 'react-native';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
