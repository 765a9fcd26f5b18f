import type { ReactElement } from 'react';

import { DataSection } from '@/components/account/DataSection';
import { ListCard, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { LanguageRow } from './LanguageRow';
import { SignOutButton } from './SignOutButton';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('settings.app')} variant="label">
        <ListCard>
          <LanguageRow />
        </ListCard>
      </Section>
      <DataSection />
      <SignOutButton />
    </>
  );
}
