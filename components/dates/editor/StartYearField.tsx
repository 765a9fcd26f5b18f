import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Pill, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { removeNonDigits } from '@/utils/digits';

import type { EventFormState } from './useEventForm';

export function StartYearField({ form: { control } }: { form: EventFormState }): ReactElement {
  const { t } = useTranslation();
  const year = useController({ control, name: 'base_year' });
  const { field: isApproximate } = useController({ control, name: 'isYearApproximate' });
  const countsYears = useWatch({ control, name: 'kind' }) === 'anniversary';
  const hint = t(countsYears ? 'dates.editor.startYearHint' : 'dates.editor.optional');

  return (
    <View className="gap-2">
      <TextField
        label={t('dates.editor.startYear')}
        placeholder={t('ui.dateValue.year')}
        hint={year.field.value ? undefined : hint}
        error={year.fieldState.error?.message}
        inputMode="numeric"
        maxLength={4}
        value={year.field.value}
        onChangeText={(text) => year.field.onChange(removeNonDigits(text))}
      />
      {year.field.value !== '' && (
        <View className="items-start">
          <Pill
            role="checkbox"
            label={t('ui.dateValue.isApproximate')}
            icon={isApproximate.value ? 'checkmark-circle' : 'ellipse-outline'}
            isSelected={isApproximate.value}
            onPress={() => isApproximate.onChange(!isApproximate.value)}
          />
        </View>
      )}
    </View>
  );
}
