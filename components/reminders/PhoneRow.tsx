import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, SwitchRow, Text } from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { reportError } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { usePhoneChannel } from '@/lib/reminders/usePhoneChannel';

export function PhoneRow(): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = useDeviceServices();
  const { status, turnOn, turnOff } = usePhoneChannel();
  return (
    <View>
      <SwitchRow
        title={t('reminders.phone.title')}
        subtitle={t(`reminders.phone.subtitles.${status}`)}
        icon="notifications-outline"
        tint="anniversary"
        value={status !== 'off'}
        onChange={(isOn) => void (isOn ? turnOn() : turnOff()).catch(reportError)}
      />
      {status === 'blocked' && (
        <Card tint="neutral" className="mx-4 mb-4 gap-2.5">
          <Text variant="secondary" className="text-text" role="alert">
            {t('reminders.phone.blockedMessage')}
          </Text>
          <Button
            label={t('reminders.phone.openSettings')}
            size="small"
            className="self-start"
            onPress={() => void pushGateway.openSystemSettings()}
          />
        </Card>
      )}
    </View>
  );
}
