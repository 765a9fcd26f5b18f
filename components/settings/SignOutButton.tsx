import type { ReactElement } from 'react';

import { Button, ConfirmSheet, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSignOut } from '@/lib/queries/auth';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const sheet = useSheet();
  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        variant="secondary"
        icon="log-out-outline"
        onPress={sheet.open}
        isLoading={signOut.isPending}
        className="mt-2"
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
