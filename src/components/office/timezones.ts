import moment from 'moment-timezone';

/** "America/New_York" becomes "New York". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the IANA names with a word that starts with `search`, without legacy aliases. */
export function searchTimezones(search: string): string[] {
  const wordPrefix = ` ${search.trim().toLowerCase()}`;
  const timezones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(timezones)]
    .filter(timezone =>
      ` ${timezone.toLowerCase().replace(/[/_]/g, ' ')}`.includes(wordPrefix),
    )
    .sort();
}
