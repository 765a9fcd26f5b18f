type TimeZone = { id: string; city: string; country_name: string; utc_offset_minutes: number };

type TimeZoneOption = { value: string; label: string; description?: string };

/** Formats 330 as "UTC+5:30". */
function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const sign = offsetMinutes > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${minutes}`;
}

/** Devices may report an alias such as Asia/Calcutta, which is valid but absent from `timeZones`. */
export function createTimeZoneOptions(timeZones: TimeZone[], selectedId: string): TimeZoneOption[] {
  const options = timeZones.map((zone) => ({
    value: zone.id,
    label: zone.city,
    description: `${zone.country_name} · ${formatUtcOffset(zone.utc_offset_minutes)}`,
  }));
  if (selectedId === '' || timeZones.some(({ id }) => id === selectedId)) {
    return options;
  }
  const city = selectedId.slice(selectedId.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return [{ value: selectedId, label: city }, ...options];
}
