import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useShareExport } from '@/lib/queries/account';
import { useShareArchive } from '@/lib/queries/archive';
import { usePalette } from '@/lib/usePalette';

export function ExportOptions(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const options = [
    { key: 'withPhotos', icon: 'images-outline', mutation: useShareArchive() },
    { key: 'withoutPhotos', icon: 'document-text-outline', mutation: useShareExport() },
  ] as const;
  const spinner = <ActivityIndicator color={palette.primary} aria-label={t('ui.loading')} />;

  return (
    <ListCard>
      {options.map(({ key, icon, mutation }) => (
        <ListRow
          key={key}
          icon={icon}
          tint="holiday"
          title={t(`account.export.${key}`)}
          subtitle={t(`account.export.${key}Hint`)}
          trailing={mutation.isPending ? spinner : undefined}
          isDisabled={mutation.isPending}
          onPress={() => mutation.mutate(undefined)}
        />
      ))}
    </ListCard>
  );
}
