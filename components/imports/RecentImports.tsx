import type { ReactElement } from 'react';

import { ListCard, ListRow, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useImports } from '@/lib/queries/imports';
import { formatWeekdayAndDate, toCalendarDate } from '@/utils/calendarDate';
import { joinDetails } from '@/utils/text';

import { UndoImportButton } from './UndoImportButton';

export function RecentImports(): ReactElement | null {
  const { t, locale } = useTranslation();
  const { data: results = [] } = useImports();
  if (results.length === 0) {
    return null;
  }
  return (
    <Section title={t('imports.recent')}>
      <ListCard>
        {results.map((result) => (
          <ListRow
            key={result.id}
            title={t('imports.personCount', { count: result.added_person_count })}
            subtitle={joinDetails([
              t(`imports.sources.${result.source}`),
              formatWeekdayAndDate(toCalendarDate(new Date(result.committed_at)), locale),
            ])}
            action={<UndoImportButton importId={result.id} label={t('common.undo')} size="small" />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
