import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { Button, ConfirmSheet, ListRow, SwitchRow, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { meKey, useCurrentUser } from '@/lib/queries/me';
import { useDisconnectTelegram, useOpenTelegramLink } from '@/lib/queries/reminders';

const POLL_INTERVAL_MS = 2000;
/** As long as the server accepts the link. */
const POLL_DURATION_MS = 15 * 60_000;

export function TelegramRow(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isConnected = useCurrentUser().is_telegram_connected;
  const openLink = useOpenTelegramLink();
  const disconnect = useDisconnectTelegram();
  const disconnectSheet = useSheet();
  const [isAwaitingStart, setIsAwaitingStart] = useState(false);

  if (isConnected && isAwaitingStart) {
    setIsAwaitingStart(false);
  }

  useEffect(() => {
    if (!isAwaitingStart) {
      return undefined;
    }
    const interval = setInterval(
      () => void queryClient.invalidateQueries({ queryKey: meKey }, { cancelRefetch: false }),
      POLL_INTERVAL_MS,
    );
    const timeout = setTimeout(() => setIsAwaitingStart(false), POLL_DURATION_MS);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [isAwaitingStart, queryClient]);

  const connect = (): void =>
    openLink.mutate(undefined, { onSuccess: () => setIsAwaitingStart(true) });
  const rowProps = { title: 'Telegram', icon: 'paper-plane-outline', tint: 'holiday' } as const;

  if (!isConnected) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t(
          isAwaitingStart ? 'reminders.telegram.awaitingStart' : 'reminders.telegram.notConnected',
        )}
        action={
          <Button
            label={t('reminders.telegram.connect')}
            aria-label={t('reminders.telegram.connectLabel')}
            variant="text"
            size="small"
            className="px-2"
            isDisabled={openLink.isPending}
            onPress={connect}
          />
        }
      />
    );
  }

  return (
    <>
      <SwitchRow
        {...rowProps}
        subtitle={t('reminders.telegram.connected')}
        value
        onChange={disconnectSheet.open}
      />
      <ConfirmSheet
        sheet={disconnectSheet}
        title={t('reminders.telegram.disconnectTitle')}
        message={t('reminders.telegram.disconnectMessage')}
        confirmLabel={t('reminders.telegram.disconnect')}
        isDestructive
        onConfirm={() => disconnect.mutate()}
      />
    </>
  );
}
