import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Button, TileRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';

/** Keeps a leading plus and the digits before any note, such as "ext. 12". */
function toDialableNumber(phone: string): string {
  const [number = ''] = /\+?\d[\d\s().\-–]*/.exec(phone.replace('(+', '+')) ?? [];
  return number.replace(/[^\d+]/g, '');
}

export function PhoneActions({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();

  function openPhoneApp(scheme: 'tel' | 'sms'): void {
    openURL(`${scheme}:${toDialableNumber(phone)}`).catch(() =>
      showToast({ message: t('people.person.cannotCall', { phone }), tone: 'error' }),
    );
  }

  return (
    <TileRow>
      <Button
        variant="secondary"
        size="small"
        icon="call-outline"
        label={t('people.person.call')}
        onPress={() => openPhoneApp('tel')}
        className="grow px-2"
      />
      <Button
        variant="secondary"
        size="small"
        icon="chatbubble-outline"
        label={t('people.person.message')}
        onPress={() => openPhoneApp('sms')}
        className="grow px-2"
      />
    </TileRow>
  );
}
