import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError, SelectField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { RULE_TYPES } from '@/utils/rule';
import { changeRuleType, findRuleProblem, type RuleDraft } from '@/utils/ruleDraft';

import { RuleInputs } from './RuleInputs';
import { createRuleTypeOption } from './ruleTypeOptions';

type RuleFieldProps = { value: RuleDraft; onChange: (value: RuleDraft) => void; error?: string };

export function RuleField({ value, onChange, error }: RuleFieldProps): ReactElement {
  const { t } = useTranslation();
  // An impossible day is reported at once, because the preview cannot explain its absence.
  const isDayInvalid = findRuleProblem(value) === 'invalidDay';
  const message = isDayInvalid ? t('dates.editor.problems.invalidDay') : error;

  return (
    <View className="gap-2.5">
      <SelectField
        label={t('dates.editor.when')}
        options={RULE_TYPES.map((type) => createRuleTypeOption(type, t))}
        value={value.type}
        onChange={(type) => onChange(changeRuleType(value, type))}
      />
      <RuleInputs value={value} onChange={onChange} />
      {message ? <FieldError message={message} /> : null}
    </View>
  );
}
