import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import type { PushGateway } from '@/services/device/pushGateway';

const STORAGE_KEY = 'rowan.isPhoneChannelOn';
const statusKey = ['phoneChannelStatus'] as const;

/** `blocked` means that the user turned the channel on, but the system forbids notifications. */
type PhoneChannelStatus = 'on' | 'off' | 'blocked';

type PhoneChannel = {
  status: PhoneChannelStatus;
  turnOn: () => Promise<void>;
  turnOff: () => Promise<void>;
};

async function readStatus(pushGateway: PushGateway): Promise<PhoneChannelStatus> {
  if ((await AsyncStorage.getItem(STORAGE_KEY)) === null) {
    return 'off';
  }
  return (await pushGateway.getPermission()) === 'granted' ? 'on' : 'blocked';
}

/** Notifications on this phone. The choice is stored on the device, until sign-out. */
export function usePhoneChannel(): PhoneChannel {
  const { t } = useTranslation();
  const { pushGateway } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: status = 'off' } = useQuery({
    queryKey: statusKey,
    queryFn: () => readStatus(pushGateway),
    // Rereads the permission when the user returns from the system settings.
    staleTime: 0,
    meta: { isPersisted: false },
  });

  async function rereadStatus(): Promise<void> {
    // A read in progress may have started before the change.
    await queryClient.cancelQueries({ queryKey: statusKey });
    await queryClient.refetchQueries({ queryKey: statusKey });
  }

  async function turnOn(): Promise<void> {
    await pushGateway.requestPermission(t('reminders.phone.androidChannelName'));
    await AsyncStorage.setItem(STORAGE_KEY, 'true');
    await rereadStatus();
  }

  async function turnOff(): Promise<void> {
    await AsyncStorage.removeItem(STORAGE_KEY);
    await rereadStatus();
    await pushGateway.cancelAll();
  }

  return { status, turnOn, turnOff };
}
