import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ChoiceChips, SelectField, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useToday } from '@/lib/useToday';
import {
  formatRuleMonth,
  formatWeek,
  formatWeekday,
  getRuleMonths,
  WEEKDAYS,
  WEEKS,
} from '@/utils/rule';
import { EASTER_DIRECTIONS, type RuleDraft } from '@/utils/ruleDraft';
import { removeNonDigits } from '@/utils/digits';
import { capitalize } from '@/utils/text';

import { DateTimeField } from './DateTimeField';

const DAY_WIDTH = 84;
const CHURCHES = ['western', 'orthodox'] as const;

type RuleInputsProps = { value: RuleDraft; onChange: (value: RuleDraft) => void };

function MonthSelect({ value, onChange }: RuleInputsProps): ReactElement {
  const { t, locale } = useTranslation();
  return (
    <SelectField
      label={t('dates.editor.month')}
      isLabelHidden
      className="grow"
      placeholder={t('dates.editor.month')}
      options={getRuleMonths(value.type).map((month) => ({
        value: month,
        label: formatRuleMonth(value.type, month, t, locale),
      }))}
      value={value.month}
      onChange={(month) => onChange({ ...value, month })}
    />
  );
}

function DayAndMonthInputs({ value, onChange }: RuleInputsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row gap-2">
      <View style={{ width: DAY_WIDTH * Math.max(fontScale, 1) }}>
        <TextField
          label={t('dates.editor.day')}
          isLabelHidden
          placeholder={t('dates.editor.day')}
          inputMode="numeric"
          maxLength={2}
          selectTextOnFocus
          inputClassName="px-0"
          style={{ textAlign: 'center' }}
          value={value.day}
          onChangeText={(text) => onChange({ ...value, day: removeNonDigits(text) })}
        />
      </View>
      <View className="flex-1">
        <MonthSelect value={value} onChange={onChange} />
      </View>
    </View>
  );
}

function NthWeekdayInputs({ value, onChange }: RuleInputsProps): ReactElement {
  const { t, locale } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <SelectField
        label={t('dates.editor.week')}
        isLabelHidden
        className="min-w-[150px] flex-1"
        options={WEEKS.map((n) => ({ value: n, label: formatWeek(n, value.weekday, t) }))}
        value={value.n}
        onChange={(n) => onChange({ ...value, n })}
      />
      <SelectField
        label={t('dates.editor.weekday')}
        isLabelHidden
        className="min-w-[170px] flex-1"
        options={WEEKDAYS.map((weekday) => ({
          value: weekday,
          label: capitalize(formatWeekday(weekday, locale)),
        }))}
        value={value.weekday}
        onChange={(weekday) => onChange({ ...value, weekday })}
      />
      <View className="w-full">
        <MonthSelect value={value} onChange={onChange} />
      </View>
    </View>
  );
}

function EasterInputs({ value, onChange }: RuleInputsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4 pt-2">
      <ChoiceChips
        label={t('dates.editor.church')}
        options={CHURCHES.map((church) => ({
          value: church,
          label: t(`dates.churches.${church}`),
        }))}
        value={value.church}
        onChange={(church) => onChange({ ...value, church })}
      />
      <ChoiceChips
        label={t('dates.editor.easterDirection')}
        options={EASTER_DIRECTIONS.map((direction) => ({
          value: direction,
          label: t(`dates.easterDirections.${direction}`),
        }))}
        value={value.easterDirection}
        onChange={(easterDirection) => onChange({ ...value, easterDirection })}
      />
      {value.easterDirection !== 'on' && (
        <TextField
          label={t('dates.editor.easterDayCount')}
          inputMode="numeric"
          maxLength={3}
          value={value.easterDayCount}
          onChangeText={(text) => onChange({ ...value, easterDayCount: removeNonDigits(text) })}
        />
      )}
    </View>
  );
}

function OneTimeInputs({ value, onChange }: RuleInputsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DateTimeField
      mode="date"
      label={t('dates.editor.date')}
      isLabelHidden
      placeholder={t('dates.editor.datePlaceholder')}
      initialValue={useToday()}
      value={value.date}
      onChange={(date) => onChange({ ...value, date })}
    />
  );
}

/** The inputs of the draft's rule type. */
export function RuleInputs(props: RuleInputsProps): ReactElement {
  switch (props.value.type) {
    case 'one_time':
      return <OneTimeInputs {...props} />;
    case 'nth_weekday':
      return <NthWeekdayInputs {...props} />;
    case 'easter_offset':
      return <EasterInputs {...props} />;
    default:
      return <DayAndMonthInputs {...props} />;
  }
}
