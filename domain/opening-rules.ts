import type OpeningHours from 'opening_hours';
import type { nominatim_object } from 'opening_hours';

import type { Point } from './geo';

export type Whereabouts = Point & { countryCode: string | null };

/** Parses a value in OpenStreetMap's `opening_hours` syntax. An unreadable one is `null`. */
export type RulesReader = (value: string, where: Whereabouts) => OpeningHours | null;

// In a prettified value, only "; ", ", " and " || " part one rule from the next.
const RULE_STARTS = /(?=; |, | \|\| )/;
const LEADING_SEPARATOR = /^[;,| ]+/;

/** Without `PH`, "Sa,PH 09:00-17:00; PH +1 day off" becomes "Sa 09:00-17:00". */
function without(holidays: 'PH' | 'SH', prettified: string): string {
  const holiday = `\\b${holidays}\\b(?: [+-]\\d+ days?)?`;
  return prettified
    .replace(new RegExp(`${holiday},(?! )|,${holiday}`, 'g'), '')
    .split(RULE_STARTS)
    .filter((rule) => !new RegExp(holiday).test(rule))
    .join('')
    .replace(LEADING_SEPARATOR, '');
}

function orNull(parse: () => OpeningHours): OpeningHours | null {
  try {
    return parse();
  } catch {
    return null;
  }
}

/** The parser is large, so it loads on first use. The phone never calls this. */
export async function loadRulesReader(): Promise<RulesReader> {
  const { default: Parser } = await import('opening_hours');

  return (value, { lat, lng, countryCode }) => {
    // Against its own types, the parser finds the sun only from coordinates given as strings.
    const location = {
      lat: String(lat),
      lon: String(lng),
      address: { country_code: countryCode?.toLowerCase() },
    } as unknown as nominatim_object;
    const prettified = (): string => new Parser(value).prettifyValue();

    // It refuses school or public holidays whose dates it lacks. The ordinary days still hold.
    return (
      orNull(() => new Parser(value, location)) ??
      orNull(() => new Parser(without('SH', prettified()), location)) ??
      orNull(() => new Parser(without('PH', without('SH', prettified())), location))
    );
  };
}
