import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { AccountSection } from './AccountSection';
import { ProfileCard } from './ProfileCard';
import { RemindersSection } from './RemindersSection';

/** The settings that need no circle, for a user who has none open. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.settings')} />}>
      <ProfileCard />
      <RemindersSection />
      <AccountSection />
    </Screen>
  );
}
