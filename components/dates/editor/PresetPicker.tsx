import type { ReactElement } from 'react';

import { ListCard, ListRow, QueryState, Sheet, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDatePresets } from '@/lib/queries/dateRules';
import type { DatePresetRead } from '@/services/api';
import { formatCalendarDate } from '@/utils/calendarDate';

import { createRuleTypeOption } from './ruleTypeOptions';

const FAMILY_PRESET_KEYS = ['mothers_day', 'fathers_day'];
const FAMILY_APPEARANCE = { icon: 'heart-outline', tint: 'anniversary' } as const;

type PresetPickerProps = { onSelect: (preset: DatePresetRead) => void };

export function PresetPicker({ onSelect }: PresetPickerProps): ReactElement {
  const { t, locale } = useTranslation();
  const sheet = useSheet();
  const query = useDatePresets();

  function renderPreset(preset: DatePresetRead): ReactElement {
    const { icon, tint } = FAMILY_PRESET_KEYS.includes(preset.key)
      ? FAMILY_APPEARANCE
      : createRuleTypeOption(preset.rule_type, t);
    return (
      <ListRow
        key={preset.key}
        icon={icon}
        tint={tint}
        title={preset.title}
        subtitle={preset.next_date && formatCalendarDate(preset.next_date, 'D MMMM YYYY', locale)}
        onPress={() => {
          sheet.close();
          onSelect(preset);
        }}
      />
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="sparkles-outline"
          tint="holiday"
          title={t('dates.editor.presets')}
          subtitle={t('dates.editor.presetsHint')}
          onPress={sheet.open}
        />
      </ListCard>
      <Sheet sheet={sheet} title={t('dates.editor.presets')}>
        <QueryState query={query}>
          {(presets) => <ListCard>{presets.map(renderPreset)}</ListCard>}
        </QueryState>
      </Sheet>
    </>
  );
}
