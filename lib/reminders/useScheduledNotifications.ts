import { useEffect, useRef } from 'react';

import { useDeviceServices } from '@/lib/deviceServices';
import { reportError } from '@/lib/errors';
import { useReminderSchedule } from '@/lib/queries/reminders';
import type { ScheduledReminder } from '@/services/api';
import type { PushMessage } from '@/services/device/pushGateway';

function toPushMessage(reminder: ScheduledReminder): PushMessage & { sendAt: Date } {
  return {
    title: reminder.title,
    body: reminder.body,
    sendAt: new Date(reminder.send_at),
    link: { circleId: reminder.circle_id, path: `/date/${reminder.event_id}` },
  };
}

/** Keeps the device's scheduled notifications equal to the server's schedule. */
export function useScheduledNotifications(userId: string): void {
  const { pushGateway } = useDeviceServices();
  const { data: schedule } = useReminderSchedule();
  const lastReplacement = useRef(Promise.resolve());

  useEffect(() => {
    let isCurrent = true;

    async function replaceNotifications(): Promise<void> {
      // Without a response, the notifications from the last launch stay scheduled.
      if (!schedule || !isCurrent) {
        return;
      }
      await pushGateway.register(userId);
      for (const message of schedule.map(toPushMessage)) {
        if (isCurrent && message.sendAt.getTime() > Date.now()) {
          await pushGateway.send(userId, message);
        }
      }
    }

    // Replacements run one at a time, because interleaved ones would leave duplicates.
    lastReplacement.current = lastReplacement.current.then(replaceNotifications).catch(reportError);
    return () => {
      isCurrent = false;
    };
  }, [pushGateway, schedule, userId]);
}
