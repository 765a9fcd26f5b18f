import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useDeviceServices } from '@/lib/deviceServices';
import { useMe } from '@/lib/queries/me';
import { usePhoneChannel } from '@/lib/reminders/usePhoneChannel';
import { useScheduledNotifications } from '@/lib/reminders/useScheduledNotifications';

function ActivePhoneReminders({ userId }: { userId: string }): null {
  const { pushGateway } = useDeviceServices();
  useScheduledNotifications(userId);

  useEffect(
    () => pushGateway.addTapListener((link) => router.push({ pathname: '/open', params: link })),
    [pushGateway],
  );

  return null;
}

/** Schedules the signed-in user's notifications and opens the tapped one. Renders nothing. */
export function PhoneReminders(): ReactElement | null {
  const userId = useMe().data?.id;
  const { status } = usePhoneChannel();
  return userId && status === 'on' ? <ActivePhoneReminders userId={userId} /> : null;
}
