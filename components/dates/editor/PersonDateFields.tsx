import type { ReactElement } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';

import { Banner, FormDateValueField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { PersonDateInput, PersonDateKind } from '@/lib/queries/dates';
import { toCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import { findDraftProblem, type DateValueDraft } from '@/utils/dateValueDraft';
import { parseRuleDraft, toRuleDraft, type RuleDraft } from '@/utils/ruleDraft';

import { CalendarField } from './CalendarField';
import { OffsetsField } from './OffsetsField';
import type { PersonDateFormValues } from './personDateSchema';
import { RulePreview } from './RulePreview';

function findFullDate(draft: DateValueDraft): CalendarDate | null {
  if (!draft.year || !draft.month || !draft.day || findDraftProblem(draft)) {
    return null;
  }
  return toCalendarDate(new Date(Number(draft.year), draft.month - 1, Number(draft.day)));
}

function toFixedRuleDraft({ month, day }: DateValueDraft): RuleDraft {
  return { ...toRuleDraft({ rule_type: 'fixed', rule: { month } }), day };
}

type PersonDateFieldsProps = {
  kind: PersonDateKind;
  control: Control<PersonDateFormValues, unknown, PersonDateInput>;
};

export function PersonDateFields({ kind, control }: PersonDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [date, lunarDraft] = useWatch({ control, name: ['date', 'rule'] });
  const rule = parseRuleDraft(lunarDraft ?? toFixedRuleDraft(date));
  const hasYearWithoutDay = !lunarDraft && date.year !== '' && date.day === '';

  return (
    <>
      <FormDateValueField
        control={control}
        name="date"
        label={t(`dates.personDate.dates.${kind}`)}
      />
      {hasYearWithoutDay && (
        <Banner icon="notifications-off-outline" message={t('dates.personDate.noDay')} />
      )}
      <Controller
        control={control}
        name="rule"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <CalendarField
            gregorianDate={findFullDate(date)}
            value={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
      {rule && <RulePreview rule={rule} />}
      {!hasYearWithoutDay && (
        <Controller
          control={control}
          name="offsets_days"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <OffsetsField value={value} onChange={onChange} error={error?.message} />
          )}
        />
      )}
    </>
  );
}
