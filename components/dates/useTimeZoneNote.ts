import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';
import { useTimeZones } from '@/lib/queries/reference';

/** Returns "Time in London" when an event's times are not in the viewer's own zone. */
export function useTimeZoneNote(timeZone: string | null | undefined): string | undefined {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: timeZones } = useTimeZones();
  if (!timeZone || timeZone === user.time_zone) {
    return undefined;
  }
  const city = timeZones?.find(({ id }) => id === timeZone)?.city;
  return t('dates.editor.timeZone', { city: city ?? timeZone });
}
