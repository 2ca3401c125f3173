const COMMON_TIME_ZONES = [
  { value: 'America/New_York', label: 'Eastern Time' },
  { value: 'America/Chicago', label: 'Central Time' },
  { value: 'America/Denver', label: 'Mountain Time' },
  { value: 'America/Los_Angeles', label: 'Pacific Time' },
  { value: 'Europe/London', label: 'UK Time' },
  { value: 'UTC', label: 'UTC' },
];

/** "Eastern Time", or the city of a less common zone. */
export function getTimeZoneLabel(name: string): string {
  const city = name.replace(/.*\//, '').replaceAll('_', ' ');
  return COMMON_TIME_ZONES.find(({ value }) => value === name)?.label ?? `${city} time`;
}

/** The phone's time zone, then the common ones. */
export function listTimeZoneOptions() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return [
    { value: timeZone, label: getTimeZoneLabel(timeZone), description: 'This phone’s time zone' },
    ...COMMON_TIME_ZONES.filter(({ value }) => value !== timeZone),
  ];
}
