import type OpeningHours from 'opening_hours';
import type { nominatim_object } from 'opening_hours';

import type { Point } from './geo';
import {
  endedAtMidnight,
  mayMeanAfternoon,
  minutesPastMidnight,
  rulesIn,
  saysOnlyWhenShut,
  withoutHolidays,
} from './opening-text';

export type Whereabouts = Point & { countryCode: string | null };

/**
 * The parser lets Sunday's rule cut Saturday night off at midnight, which no bar means. So it is
 * given days that end at midnight, and how long each rule's night runs on is kept beside it.
 */
export type OpeningRules = { untilMidnight: OpeningHours; minutesPastMidnight: number[] };

/** Reads a value in OpenStreetMap's `opening_hours` syntax. An unreadable one is `null`. */
export type RulesReader = (value: string, where: Whereabouts) => OpeningRules | null;

// The parser gives this warning, though its types do not list it.
const AMBIGUOUS_HOUR: string = 'ambiguous_single_digit_hour';

/** The parser logs a holiday that it lacks as a bug of its own, and then throws. Neither is news. */
function orNull<Result>(parse: () => Result): Result | null {
  const { error } = console;
  console.error = () => undefined;
  try {
    return parse();
  } catch {
    return null;
  } finally {
    console.error = error;
  }
}

function locationOf({ lat, lng, countryCode }: Whereabouts): nominatim_object {
  const address = { country_code: countryCode?.toLowerCase() };
  // Against its own types, the parser finds the sun only from coordinates given as strings.
  return { lat: String(lat), lon: String(lng), address } as unknown as nominatim_object;
}

/** The parser is large, so it loads on first use. The phone never calls this. */
export async function loadRulesReader(): Promise<RulesReader> {
  const { default: Parser } = await import('opening_hours');

  return (value, where) => {
    const parse = (text: string): OpeningHours | null =>
      orNull(() => new Parser(text, locationOf(where)));

    function rulesOf(text: string): OpeningRules | null {
      const untilMidnight = saysOnlyWhenShut(text) ? null : parse(endedAtMidnight(text));
      if (!untilMidnight) return null;
      return { untilMidnight, minutesPastMidnight: rulesIn(text).map(minutesPastMidnight) };
    }

    return orNull(() => {
      // For `null`, the parser assumes a country whose holidays it has.
      const asWritten = parse(value) ?? new Parser(value, null);
      const text = asWritten.prettifyValue();
      const lacksAmOrPm = (): boolean =>
        asWritten.getStructuredWarnings().some(({ type }) => type === AMBIGUOUS_HOUR);
      if (mayMeanAfternoon(text) && lacksAmOrPm()) return null;

      // Where it lacks the dates of school or public holidays, the ordinary days still hold.
      const inTerm = withoutHolidays('SH', text);
      return rulesOf(text) ?? rulesOf(inTerm) ?? rulesOf(withoutHolidays('PH', inTerm));
    });
  };
}
