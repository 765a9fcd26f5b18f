import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser, useUpdateProfile } from '@/lib/queries/me';

/** Phone notifications do not clear it, because they learn of changes only when the app opens. */
export function NoChannelBanner(): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  if (user.email_on || user.is_telegram_connected) {
    return null;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      tint="birthday"
      title={t('settings.noChannel.title')}
      message={t('settings.noChannel.message')}
      action={{
        label: t('settings.noChannel.action'),
        onPress: () => updateProfile.mutate({ email_on: true }),
      }}
    />
  );
}
