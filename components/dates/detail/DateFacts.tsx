import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DateEvent } from '@/lib/queries/dates';
import { formatDateValueYear } from '@/utils/dateValue';
import { describeRule } from '@/utils/rule';
import { formatSchedule } from '@/utils/schedule';
import { capitalize } from '@/utils/text';

import { isPersonDateKind } from '../dateKinds';
import { createRuleTypeOption } from '../editor/ruleTypeOptions';
import { useTimeZoneNote } from '../useTimeZoneNote';

export function DateFacts({ event }: { event: DateEvent }): ReactElement {
  const { t, locale } = useTranslation();
  const timeZoneNote = useTimeZoneNote(event.time_zone);
  const ruleType = createRuleTypeOption(event.rule_type, t);
  const startYear = formatDateValueYear(
    { precision: event.year_precision, year: event.base_year },
    t,
  );

  return (
    <ListCard>
      <ListRow
        icon={ruleType.icon}
        tint={ruleType.tint}
        title={describeRule(event, t, locale)}
        subtitle={event.rule_type === 'fixed' ? undefined : ruleType.label}
      />
      {event.start_time !== null && (
        <ListRow icon="time-outline" title={formatSchedule(event, t)} subtitle={timeZoneNote} />
      )}
      {startYear !== '' && !isPersonDateKind(event.kind) && (
        <ListRow
          icon="hourglass-outline"
          tint="neutral"
          title={capitalize(startYear)}
          subtitle={t('dates.detail.since')}
        />
      )}
    </ListCard>
  );
}
