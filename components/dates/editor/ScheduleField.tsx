import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Field, SelectField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import {
  changeEndTime,
  changeStartTime,
  formatEndDay,
  MAX_DURATION_DAYS,
  toScheduleDraft,
  type ScheduleDraft,
} from '@/utils/schedule';

import { DateTimeField } from './DateTimeField';

const INITIAL_START_TIME = '12:00';
const END_DAY_OFFSETS = Array.from({ length: MAX_DURATION_DAYS + 1 }, (_, offset) => offset);

type ScheduleFieldProps = {
  value: ScheduleDraft;
  onChange: (value: ScheduleDraft) => void;
  hint?: string;
  error?: string;
};

export function ScheduleField({ value, onChange, hint, error }: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { startTime, endTime, endDayOffset } = value;

  return (
    <Field label={t('dates.editor.time')} hint={startTime ? hint : undefined} error={error}>
      <View className="flex-row gap-2">
        <DateTimeField
          mode="time"
          label={t('dates.editor.startTime')}
          isLabelHidden
          className="flex-1"
          placeholder={t('dates.editor.allDay')}
          initialValue={INITIAL_START_TIME}
          value={startTime}
          onChange={(time) => onChange(changeStartTime(value, time))}
        />
        {startTime !== null && (
          <DateTimeField
            mode="time"
            label={t('dates.editor.endTime')}
            isLabelHidden
            className="flex-1"
            placeholder={t('dates.editor.endTimePlaceholder')}
            initialValue={startTime}
            value={endTime}
            onChange={(time) => onChange(changeEndTime(value, time))}
          />
        )}
      </View>
      {endTime !== null && (
        <SelectField
          label={t('dates.editor.endDay')}
          isLabelHidden
          options={END_DAY_OFFSETS.map((offset) => ({
            value: offset,
            label: formatEndDay(offset, t),
          }))}
          value={endDayOffset}
          onChange={(offset) => onChange({ ...value, endDayOffset: offset })}
        />
      )}
      {startTime !== null && (
        <Button
          variant="text"
          size="small"
          label={t('dates.editor.removeTime')}
          onPress={() => onChange(toScheduleDraft({}))}
          className="-my-1.5 self-end"
        />
      )}
    </Field>
  );
}
