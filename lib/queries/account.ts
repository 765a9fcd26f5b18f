import { useDeviceServices } from '@/lib/deviceServices';
import { clearSession } from '@/lib/session/sessionStore';
import { deleteMe, exportMyData } from '@/services/api';
import { toCalendarDate } from '@/utils/calendarDate';

import { useApiMutation, type ApiMutation } from './useApiMutation';

const EXPORT_TIMEOUT_MS = 120_000;

export function useShareExport(): ApiMutation<void> {
  const { sharing } = useDeviceServices();
  return useApiMutation({
    async mutationFn() {
      const { data } = await exportMyData({ timeout: EXPORT_TIMEOUT_MS });
      await sharing.shareFile({
        name: `rowan-${toCalendarDate(new Date())}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}

export function useDeleteAccount(): ApiMutation<unknown> {
  const deviceServices = useDeviceServices();
  return useApiMutation({
    mutationFn: () => deleteMe(),
    onSuccess: () => clearSession(deviceServices),
  });
}
