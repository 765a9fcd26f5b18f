import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HolidaysRow } from '@/components/holidays/HolidaysRow';
import { GedcomExportRow } from '@/components/imports/GedcomExportRow';
import { ListCard, ListRow, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';

export function CircleSection(): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  return (
    <Section title={t('settings.circle')} variant="label">
      <ListCard>
        <ListRow
          icon="people-outline"
          tint="event"
          title={t('sharing.members.title')}
          subtitle={t('circles.memberCount', { count: circle.member_count })}
          onPress={() => router.push('/members')}
        />
        <ListRow
          icon="options-outline"
          tint="neutral"
          title={t('sharing.circleSettings.title')}
          subtitle={circle.role === 'owner' ? t('settings.circleSettingsHint') : undefined}
          onPress={() => router.push('/circle-settings')}
        />
        <HolidaysRow />
        <ListRow
          icon="newspaper-outline"
          tint="birthday"
          title={t('newsletters.title')}
          onPress={() => router.push('/newsletters')}
        />
        <ListRow
          icon="chatbubbles-outline"
          tint="anniversary"
          title={t('questions.title')}
          onPress={() => router.push('/ask-in-time')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          tint="holiday"
          title={t('imports.settingsRow')}
          onPress={() => router.push('/import/file')}
        />
        <GedcomExportRow />
        <ListRow
          icon="arrow-undo-outline"
          tint="neutral"
          title={t('sharing.deleted.title')}
          onPress={() => router.push('/recently-deleted')}
        />
      </ListCard>
    </Section>
  );
}
