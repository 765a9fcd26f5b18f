import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import {
  createTelegramLink,
  deleteTelegramLink,
  getReminderSchedule,
  sendTestReminder,
  type ChannelResult,
  type ScheduledReminder,
} from '@/services/api';

import { cacheUser, meKey, useCurrentUser } from './me';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const reminderScheduleKey = ['reminderSchedule'] as const;

/** Refetches when the app opens and after any write, since many kinds of write affect it. */
export function useReminderSchedule(): UseQueryResult<ScheduledReminder[]> {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') {
          void queryClient.invalidateQueries({ queryKey: reminderScheduleKey });
        }
      }),
    [queryClient],
  );

  return useQuery({
    queryKey: reminderScheduleKey,
    queryFn: async ({ signal }) => (await getReminderSchedule({ signal })).data,
    staleTime: 0,
    // The system keeps the scheduled notifications.
    meta: { isPersisted: false },
  });
}

/** Opens the bot in Telegram. The server links the chat when the user presses Start there. */
export function useOpenTelegramLink(): ApiMutation<void> {
  return useApiMutation({
    async mutationFn() {
      const { data: link } = await createTelegramLink();
      await Linking.openURL(link.url);
    },
  });
}

export function useDisconnectTelegram(): ApiMutation<void> {
  const user = useCurrentUser();
  return useApiMutation({
    async mutationFn() {
      await deleteTelegramLink();
    },
    onSuccess: () => cacheUser({ ...user, is_telegram_connected: false }),
  });
}

export function useSendTestReminder(): ApiMutation<ChannelResult[]> {
  return useApiMutation({
    mutationFn: async () => (await sendTestReminder()).data,
    // The server disconnects a blocked bot.
    invalidates: [meKey],
  });
}
