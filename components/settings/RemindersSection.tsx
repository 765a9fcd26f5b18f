import type { ReactElement } from 'react';

import { Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { NoChannelBanner } from './NoChannelBanner';
import { ReminderChannels } from './ReminderChannels';

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.reminders')} variant="label">
      <NoChannelBanner />
      <ReminderChannels />
    </Section>
  );
}
