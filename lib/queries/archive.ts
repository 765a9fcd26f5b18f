import { useDeviceServices } from '@/lib/deviceServices';
import { getMe } from '@/services/api';
import { apiUrl, getAuthorizationHeaders } from '@/services/httpClient';
import { toCalendarDate } from '@/utils/calendarDate';

import { useApiMutation, type ApiMutation } from './useApiMutation';

/** Downloads the export with its photos as a ZIP file, and opens the share sheet. */
export function useShareArchive(): ApiMutation<void> {
  const { sharing } = useDeviceServices();
  return useApiMutation({
    async mutationFn() {
      // A native download's errors have no code, so this request reports "offline" or "signed out".
      await getMe();
      await sharing.shareDownload({
        name: `rowan-${toCalendarDate(new Date())}.zip`,
        mimeType: 'application/zip',
        url: `${apiUrl}/me/export/archive`,
        headers: getAuthorizationHeaders(),
      });
    },
  });
}
