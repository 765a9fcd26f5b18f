import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard, ListRow, Section, Sheet, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { ExportOptions } from './ExportOptions';

/** The settings that need no active circle: export, privacy and account deletion. */
export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const exportSheet = useSheet();
  return (
    <Section title={t('account.sectionTitle')} variant="label">
      <ListCard>
        <ListRow
          icon="download-outline"
          tint="holiday"
          title={t('account.export.title')}
          subtitle={t('account.export.hint')}
          onPress={exportSheet.open}
        />
        <ListRow
          icon="lock-closed-outline"
          tint="event"
          title={t('account.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="trash-outline"
          title={t('account.deletion.title')}
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </ListCard>
      <Sheet
        sheet={exportSheet}
        title={t('account.export.title')}
        message={t('account.export.message')}
      >
        <ExportOptions />
      </Sheet>
    </Section>
  );
}
