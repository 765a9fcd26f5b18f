import type { ReactElement } from 'react';

import { ListRow, OptionSheet, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useUpdateProfile } from '@/lib/queries/me';

import { languageNames, languageOptions } from './languages';

export function LanguageRow(): ReactElement {
  const { t, locale } = useTranslation();
  const updateProfile = useUpdateProfile();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        title={t('settings.language')}
        subtitle={languageNames[locale]}
        icon="language-outline"
        tint="holiday"
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={t('settings.language')}
        options={languageOptions}
        value={locale}
        onChange={(newLocale) => updateProfile.mutate({ locale: newLocale })}
      />
    </>
  );
}
