import type { ReactElement } from 'react';

import { ListCard, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { LanguageRow } from './LanguageRow';
import { SignOutButton } from './SignOutButton';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.account')} variant="label">
      <ListCard>
        <LanguageRow />
      </ListCard>
      <SignOutButton />
    </Section>
  );
}
