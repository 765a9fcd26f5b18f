import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DateKind } from '@/services/api';

import { appearanceByKind } from '../dateKinds';

type KindFieldProps<Kind extends DateKind> = {
  kinds: readonly Kind[];
  value: Kind;
  onChange: (kind: Kind) => void;
};

export function KindField<Kind extends DateKind>({
  kinds,
  value,
  onChange,
}: KindFieldProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const getLabel = (kind: DateKind): string => t(`dates.kinds.${kind}`);
  return (
    <ChoiceChips
      label={t('dates.editor.kind')}
      options={kinds.map((kind) => ({
        value: kind,
        label: getLabel(kind),
        icon: appearanceByKind[kind].icon,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
