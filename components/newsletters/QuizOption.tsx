import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePalette } from '@/lib/usePalette';
import { mergeClassNames } from '@/utils/classNames';
import { joinLabelParts } from '@/utils/text';

export type QuizOptionState = 'open' | 'pending' | 'disabled' | 'right' | 'wrong';

const stateClassNames: Record<QuizOptionState, string> = {
  open: 'border-border bg-background',
  pending: 'border-primary bg-background',
  disabled: 'border-border',
  right: 'border-primary bg-tint-event',
  wrong: 'border-danger bg-tint-anniversary',
};

function OptionIndicator({ state }: { state: QuizOptionState }): ReactElement | null {
  const palette = usePalette();
  switch (state) {
    case 'open':
      return <Icon name="ellipse-outline" size={24} color="control" />;
    case 'pending':
      return <ActivityIndicator color={palette.primary} aria-hidden />;
    case 'right':
      return <Icon name="checkmark-circle" size={24} color="primary" />;
    case 'wrong':
      return <Icon name="close-circle" size={24} color="danger" />;
    case 'disabled':
      return null;
  }
}

type QuizOptionProps = { label: string; state: QuizOptionState; onPress: () => void };

export function QuizOption({ label, state, onPress }: QuizOptionProps): ReactElement {
  const { t } = useTranslation();
  const isMarked = state === 'right' || state === 'wrong';
  return (
    <Touchable
      aria-label={joinLabelParts([label, isMarked && t(`newsletters.quiz.${state}Option`)])}
      disabled={state !== 'open'}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-12 flex-row items-center gap-2 rounded-3xl border py-2 pl-4 pr-3',
        stateClassNames[state],
      )}
    >
      <Text
        variant="strong"
        className={mergeClassNames('flex-1', state === 'disabled' && 'text-text-muted')}
      >
        {label}
      </Text>
      <OptionIndicator state={state} />
    </Touchable>
  );
}
