import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { reportError } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import type { ContactsAccess } from '@/services/device/contacts';

const ACCESS_METHODS = {
  askable: 'requestAccess',
  denied: 'openSettings',
  limited: 'extendAccess',
} as const;

type ContactsAccessStateProps = { access: ContactsAccess; onAccessChange: () => void };

/** Explains why no contact is listed, and offers the step that changes that. */
export function ContactsAccessState({
  access,
  onAccessChange,
}: ContactsAccessStateProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useDeviceServices();
  return (
    <EmptyState
      icon={access === 'denied' ? 'lock-closed-outline' : 'people-outline'}
      tint={access === 'denied' ? 'neutral' : 'holiday'}
      title={t(`imports.contacts.${access}.title`)}
      message={t(`imports.contacts.${access}.message`)}
    >
      {access !== 'granted' && (
        <Button
          label={t(`imports.contacts.${access}.action`)}
          onPress={() => contacts[ACCESS_METHODS[access]]().then(onAccessChange, reportError)}
        />
      )}
      <Button
        variant={access === 'granted' ? 'primary' : 'text'}
        label={t('imports.contacts.addManually')}
        onPress={() => router.replace('/person/new')}
      />
    </EmptyState>
  );
}
