import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { reportError } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';
import { useSendTestReminder } from '@/lib/queries/reminders';
import { usePhoneChannel } from '@/lib/reminders/usePhoneChannel';
import { showToast } from '@/lib/stores/toast';
import type { ChannelResult } from '@/services/api';

export function TestReminderButton(): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = useDeviceServices();
  const user = useCurrentUser();
  const isPhoneOn = usePhoneChannel().status === 'on';
  const sendTestReminder = useSendTestReminder();

  function handleResults(results: ChannelResult[]): void {
    const lines = results.map(({ channel, is_sent }) =>
      t(`reminders.test.${is_sent ? 'sent' : 'failed'}.${channel}`),
    );
    if (isPhoneOn) {
      const message = { title: t('reminders.test.title'), body: t('reminders.test.body') };
      pushGateway.send(user.id, message).catch(reportError);
      lines.push(t('reminders.test.sent.phone'));
    }
    const hasFailure = results.some(({ is_sent }) => !is_sent);
    showToast({ message: lines.join(' '), tone: hasFailure ? 'error' : 'success' });
  }

  function handlePress(): void {
    if (user.email_on || user.is_telegram_connected || isPhoneOn) {
      sendTestReminder.mutate(undefined, { onSuccess: handleResults });
    } else {
      showToast({ message: t('reminders.test.noChannel'), tone: 'info' });
    }
  }

  return (
    <Button
      label={t('reminders.test.action')}
      variant="text"
      size="small"
      isLoading={sendTestReminder.isPending}
      onPress={handlePress}
    />
  );
}
