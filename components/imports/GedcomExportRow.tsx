import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useShareGedcom } from '@/lib/queries/imports';

export function GedcomExportRow(): ReactElement {
  const { t } = useTranslation();
  const shareGedcom = useShareGedcom();
  return (
    <ListRow
      icon="share-outline"
      tint="event"
      title={t('imports.export.title')}
      subtitle={t(shareGedcom.isPending ? 'imports.export.preparing' : 'imports.export.subtitle')}
      isDisabled={shareGedcom.isPending}
      onPress={() => shareGedcom.mutate()}
    />
  );
}
