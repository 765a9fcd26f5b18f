import type { ReactElement } from 'react';

import { ListCard, SwitchRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser, useUpdateProfile } from '@/lib/queries/me';

export function ReminderChannels(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  return (
    <ListCard>
      <SwitchRow
        title={t('settings.emailChannel')}
        icon="mail-outline"
        tint="birthday"
        value={user.email_on}
        onChange={(isOn) => updateProfile.mutate({ email_on: isOn })}
      />
    </ListCard>
  );
}
