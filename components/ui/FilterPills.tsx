import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { joinDetails } from '@/utils/text';

import type { Option, OptionValue } from './options';
import { Pill } from './Pill';

type FilterPillsProps<Value extends OptionValue> = {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Another Pill before the options, such as a filter by person. */
  leading?: ReactNode;
};

/** Scrolls edge to edge, so its parent must have the screen's gutter. */
export function FilterPills<Value extends OptionValue>({
  options,
  value,
  onChange,
  leading,
}: FilterPillsProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {leading}
      <View role="radiogroup" aria-label={t('ui.filter')} className="flex-row gap-2">
        {options.map((option) => (
          <Pill
            key={option.value}
            role="radio"
            label={joinDetails([option.label, option.count?.toString()])}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
