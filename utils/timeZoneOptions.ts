type TimeZone = {
  id: string;
  city: string;
  country: string;
  country_name: string;
  utc_offset_minutes: number;
};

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

/**
 * Lists the zones of `countryCode` first. Adds `selectedId` if `timeZones` lacks it, because a
 * device may report a valid alias such as Asia/Calcutta.
 */
export function createTimeZoneOptions(
  timeZones: TimeZone[],
  selectedId: string,
  countryCode: string,
): TimeZoneOption[] {
  const localZones = timeZones.filter(({ country }) => country === countryCode);
  const otherZones = timeZones.filter(({ country }) => country !== countryCode);
  const options = [...localZones, ...otherZones].map((zone) => ({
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
