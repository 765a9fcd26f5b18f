import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhoneRow } from '@/components/reminders/PhoneRow';
import { SubscriptionRow } from '@/components/reminders/SubscriptionRow';
import { TelegramRow } from '@/components/reminders/TelegramRow';
import { TestReminderButton } from '@/components/reminders/TestReminderButton';
import { ListCard } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';

type ReminderChannelsProps = {
  /** `setup` omits the newsletter and the test reminder, which a new user has no use for yet. */
  variant?: 'settings' | 'setup';
};

export function ReminderChannels({ variant = 'settings' }: ReminderChannelsProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <View className="gap-1">
      <ListCard>
        <SubscriptionRow
          field="email_on"
          title={t('reminders.email.title')}
          subtitle={t('reminders.email.subtitle')}
          icon="mail-outline"
          tint="birthday"
        />
        {user.is_telegram_available && <TelegramRow />}
        <PhoneRow />
        {variant === 'settings' && (
          <SubscriptionRow
            field="newsletter_on"
            title={t('reminders.newsletter.title')}
            subtitle={t('reminders.newsletter.subtitle')}
            icon="newspaper-outline"
            tint="event"
          />
        )}
      </ListCard>
      {variant === 'settings' && <TestReminderButton />}
    </View>
  );
}
