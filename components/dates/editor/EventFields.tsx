import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { PersonField } from '@/components/people/PersonField';
import { FormTextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DatePresetRead } from '@/services/api';
import { parseRuleDraft, toRuleDraft } from '@/utils/ruleDraft';

import { useTimeZoneNote } from '../useTimeZoneNote';
import { CoupleField } from './CoupleField';
import { OffsetsField } from './OffsetsField';
import { PresetPicker } from './PresetPicker';
import { RuleField } from './RuleField';
import { RulePreview } from './RulePreview';
import { ScheduleField } from './ScheduleField';
import { StartYearField } from './StartYearField';
import { getVisibleFields, type EventFormState, type EventFormValues } from './useEventForm';

type EventFieldsProps = { form: EventFormState; timeZone?: string | null };

export function EventFields({ form, timeZone }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const values = useWatch({ control, compute: (current: EventFormValues) => current });
  const timeZoneNote = useTimeZoneNote(timeZone);
  const isVisible = getVisibleFields(values);
  const rule = parseRuleDraft(values.rule);

  function applyPreset(preset: DatePresetRead): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('title', preset.title, options);
    const church = preset.rule.church ?? values.rule.church;
    form.setValue('rule', { ...toRuleDraft(preset), church }, options);
  }

  return (
    <>
      {values.kind === 'holiday' && <PresetPicker onSelect={applyPreset} />}
      {isVisible.couple && <CoupleField form={form} />}
      <FormTextField
        control={control}
        name="title"
        label={t('dates.editor.title')}
        placeholder={t(`dates.editor.titlePlaceholders.${values.kind}`)}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="rule"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <RuleField value={value} onChange={onChange} error={error?.message} />
        )}
      />
      {rule && <RulePreview rule={rule} startYear={isVisible.startYear ? values.base_year : ''} />}
      {isVisible.schedule && (
        <Controller
          control={control}
          name="schedule"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <ScheduleField
              value={value}
              onChange={onChange}
              hint={timeZoneNote}
              error={error?.message}
            />
          )}
        />
      )}
      {isVisible.startYear && <StartYearField form={form} />}
      <Controller
        control={control}
        name="offsets_days"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <OffsetsField value={value} onChange={onChange} error={error?.message} />
        )}
      />
      {isVisible.person && (
        <Controller
          control={control}
          name="person_id"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PersonField
              label={t('dates.editor.person')}
              isClearable
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      )}
    </>
  );
}
