import type { IconName, Option } from '@/components/ui';
import type { Translate } from '@/lib/i18n';
import { isLunarRuleType, type RuleType } from '@/utils/rule';

export const ruleTypeIcons: Record<RuleType, IconName> = {
  fixed: 'calendar-outline',
  one_time: 'flag-outline',
  nth_weekday: 'repeat-outline',
  easter_offset: 'egg-outline',
  hebrew: 'book-outline',
  islamic: 'moon-outline',
  chinese: 'flame-outline',
};

export function createRuleTypeOption(type: RuleType, t: Translate): Option<RuleType> {
  return {
    value: type,
    label: t(`dates.ruleTypes.${type}`),
    description: t(`dates.ruleHints.${type}`),
    icon: ruleTypeIcons[type],
    tint: isLunarRuleType(type) ? 'holiday' : 'event',
  };
}
