import type { ReactElement } from 'react';

import { CircleHeader } from '@/components/circles/CircleHeader';
import { Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { AccountSection } from './AccountSection';
import { CircleSection } from './CircleSection';
import { ProfileCard } from './ProfileCard';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <CircleHeader title={t('common.tabs.settings')} />
      <ProfileCard />
      <RemindersSection />
      <CircleSection />
      <AccountSection />
    </Screen>
  );
}
