import { getCalendars, getLocales } from 'expo-localization';

/** How this phone's owner likes dates, times and distances written. */
export type Formats = { uses24Hours: boolean; monthFirst: boolean; usesMiles: boolean };

const NOVEMBER_22 = new Date(2000, 10, 22);

export function phoneFormats(): Formats {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const sample = NOVEMBER_22.toLocaleDateString(locale.languageTag, {
    month: 'numeric',
    day: 'numeric',
  });
  return {
    uses24Hours: calendar.uses24hourClock === true,
    monthFirst: /11.*22/.test(sample),
    usesMiles: locale.measurementSystem === 'us' || locale.measurementSystem === 'uk',
  };
}
