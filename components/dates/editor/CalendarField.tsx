import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError, ListCard, ListRow, SelectField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useLunarRules } from '@/lib/queries/dateRules';
import type { CalendarDate } from '@/utils/calendarDate';
import { describeRule, isLunarRuleType, LUNAR_RULE_TYPES, type RuleType } from '@/utils/rule';
import { toRuleDraft, type RuleDraft } from '@/utils/ruleDraft';

import { RuleInputs } from './RuleInputs';
import { createRuleTypeOption } from './ruleTypeOptions';

type LunarSuggestionProps = {
  gregorianDate: CalendarDate | null;
  value: RuleDraft;
  onChange: (value: RuleDraft) => void;
};

/** Offers the lunar month and day of `gregorianDate`, unless the draft already has them. */
function LunarSuggestion(props: LunarSuggestionProps): ReactElement | null {
  const { gregorianDate, value, onChange } = props;
  const { t, locale } = useTranslation();
  const { data: lunarRules } = useLunarRules(gregorianDate);
  const fields = isLunarRuleType(value.type) ? lunarRules?.[value.type] : null;
  if (!fields || (fields.month === value.month && fields.day === Number(value.day))) {
    return null;
  }
  const rule = { rule_type: value.type, rule: fields };
  return (
    <ListCard>
      <ListRow
        icon="color-wand-outline"
        tint="birthday"
        title={t('dates.personDate.derive', { date: describeRule(rule, t, locale) })}
        subtitle={t('dates.personDate.deriveHint')}
        onPress={() => onChange(toRuleDraft(rule))}
      />
    </ListCard>
  );
}

type CalendarFieldProps = {
  /** The day of birth or death, when it is fully known. */
  gregorianDate: CalendarDate | null;
  /** Null stands for the Gregorian calendar. */
  value: RuleDraft | null;
  onChange: (value: RuleDraft | null) => void;
  error?: string;
};

export function CalendarField(props: CalendarFieldProps): ReactElement {
  const { gregorianDate, value, onChange, error } = props;
  const { t } = useTranslation();
  const gregorianOption = {
    ...createRuleTypeOption('fixed', t),
    label: t('dates.personDate.gregorian'),
    description: t('dates.ruleTypes.fixed'),
  };

  function changeCalendar(type: RuleType): void {
    if (type !== value?.type) {
      onChange(isLunarRuleType(type) ? toRuleDraft({ rule_type: type, rule: {} }) : null);
    }
  }

  return (
    <View className="gap-2.5">
      <SelectField
        label={t('dates.personDate.calendar')}
        options={[
          gregorianOption,
          ...LUNAR_RULE_TYPES.map((type) => createRuleTypeOption(type, t)),
        ]}
        value={value?.type ?? 'fixed'}
        onChange={changeCalendar}
      />
      {value && (
        <>
          <LunarSuggestion gregorianDate={gregorianDate} value={value} onChange={onChange} />
          <RuleInputs value={value} onChange={onChange} />
        </>
      )}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
