import type { ReactElement } from 'react';

import { Button, Skeleton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDatePreview } from '@/lib/queries/dateRules';
import { useToday } from '@/lib/useToday';
import type { Rule } from '@/utils/rule';

import { NextDatesCard } from '../NextDatesCard';

type RulePreviewProps = {
  rule: Rule;
  /** A start year in the future delays the first date. */
  startYear?: string;
};

export function RulePreview({ rule, startYear = '' }: RulePreviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isStartAhead = startYear.length === 4 && startYear > today;
  const query = useDatePreview(rule, isStartAhead ? `${startYear}-01-01` : today);
  const title = t(rule.rule_type === 'one_time' ? 'dates.preview.single' : 'dates.preview.title');

  if (query.error) {
    return (
      <NextDatesCard title={title} note={t('dates.preview.failed')}>
        <Button
          variant="text"
          size="small"
          label={t('common.retry')}
          onPress={() => void query.refetch()}
          className="-ml-3 self-start"
        />
      </NextDatesCard>
    );
  }
  if (!query.data) {
    return (
      <NextDatesCard title={title}>
        <Skeleton className="h-11" />
      </NextDatesCard>
    );
  }
  if (query.data.length === 0) {
    return <NextDatesCard title={title} note={t('dates.preview.none')} />;
  }
  const note = rule.rule_type === 'islamic' ? t('dates.preview.estimated') : undefined;
  return <NextDatesCard title={title} dates={query.data} note={note} />;
}
