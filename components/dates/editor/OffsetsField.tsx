import { useState, type ReactElement } from 'react';

import { MultiChoiceChips } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatOffset, OFFSET_CHOICES } from '@/utils/reminderOffsets';

type OffsetsFieldProps = { value: number[]; onChange: (value: number[]) => void; error?: string };

export function OffsetsField({ value, onChange, error }: OffsetsFieldProps): ReactElement {
  const { t } = useTranslation();
  // The API accepts any offset, so a stored one may not be among the usual choices.
  const [offsets] = useState(() =>
    [...new Set([...OFFSET_CHOICES, ...value])].sort((first, second) => first - second),
  );
  return (
    <MultiChoiceChips
      label={t('dates.editor.offsets')}
      hint={value.length === 0 ? t('dates.editor.noOffsets') : undefined}
      options={offsets.map((offset) => ({ value: offset, label: formatOffset(offset, t) }))}
      value={value}
      onChange={onChange}
      error={error}
    />
  );
}
