import type { ReactElement } from 'react';

import { EmptyState, ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DateOrder } from '@/services/api';
import { formatDayAndMonth } from '@/utils/calendarDate';

type DateOrderQuestionProps = {
  /** As written in the file. It starts with two numbers of at most 12. */
  ambiguousDate: string;
  onAnswer: (dateOrder: DateOrder) => void;
};

export function DateOrderQuestion({
  ambiguousDate,
  onAnswer,
}: DateOrderQuestionProps): ReactElement {
  const { t, locale } = useTranslation();
  const [firstNumber, secondNumber] = ambiguousDate.split(/\D+/).map(Number);
  return (
    <EmptyState
      icon="calendar-outline"
      tint="birthday"
      title={t('imports.dateOrder.title', { date: ambiguousDate })}
      message={t('imports.dateOrder.message')}
    >
      <ListCard>
        <ListRow
          title={formatDayAndMonth(secondNumber, firstNumber, locale)}
          subtitle={t('imports.dateOrder.dayFirst')}
          onPress={() => onAnswer('day_first')}
        />
        <ListRow
          title={formatDayAndMonth(firstNumber, secondNumber, locale)}
          subtitle={t('imports.dateOrder.monthFirst')}
          onPress={() => onAnswer('month_first')}
        />
      </ListCard>
    </EmptyState>
  );
}
