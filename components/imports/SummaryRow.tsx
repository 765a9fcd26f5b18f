import type { ReactElement } from 'react';

import { Avatar, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ImportPersonSummary } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { describeLifeDates } from './describeImport';

type SummaryRowProps = { person: ImportPersonSummary; note?: string };

export function SummaryRow({ person, note }: SummaryRowProps): ReactElement {
  const { t, locale } = useTranslation();
  return (
    <ListRow
      title={person.full_name || t('imports.unknownName')}
      titleVariant="name"
      subtitle={joinDetails([note, describeLifeDates(person, t, locale)])}
      leading={<Avatar id={person.full_name} name={person.full_name || '?'} />}
    />
  );
}
