import { MINUTE } from '@domain/durations';
import {
  MINUTES_IN_DAY,
  MINUTES_IN_WEEK,
  minuteOfWeek,
  type Opening,
  type WeekHours,
} from '@domain/hours';
import type { OpeningRules } from '@domain/opening-rules';
import { plusDays, wallTimeAsUtc, withClock, type WallTime } from '@domain/wall-time';

const DAYS = [0, 1, 2, 3, 4, 5, 6];

function opening(opens: number, closes: number, unsure: boolean): Opening {
  return unsure ? { opens, closes, unsure } : { opens, closes };
}

/** The openings of seven days, in minutes on the wall clock since the first day's midnight. */
function openingsFrom(rules: OpeningRules, midnight: WallTime): Opening[] {
  const { untilMidnight, minutesPastMidnight } = rules;
  const minutesTo = (date: Date): number =>
    (date.getTime() - wallTimeAsUtc(midnight)) / MINUTE - date.getTimezoneOffset();

  const days = untilMidnight
    .getOpenIntervals(new Date(midnight), new Date(plusDays(midnight, DAYS.length)))
    .map(([from, to, unsure]) => opening(minutesTo(from), minutesTo(to), unsure));

  const smallHours = DAYS.map((day) => {
    const nightBefore = new Date(withClock(plusDays(midnight, day - 1), '23:59'));
    const length = minutesPastMidnight[untilMidnight.getMatchingRule(nightBefore) ?? -1] ?? 0;
    const start = day * MINUTES_IN_DAY;
    return opening(start, start + length, untilMidnight.getUnknown(nightBefore));
  });
  return [...days, ...smallHours];
}

/** In order, with those that touch made one. */
function merged(openings: Opening[]): Opening[] {
  const result: Opening[] = [];
  for (const next of openings.toSorted((one, other) => one.opens - other.opens)) {
    const last = result.at(-1);
    const opens = Math.max(next.opens, last?.closes ?? 0);
    if (next.closes <= opens) continue;
    if (last?.closes === opens && last.unsure === next.unsure) last.closes = next.closes;
    else result.push({ ...next, opens });
  }
  return result;
}

/** The week repeats, so the last night runs on into the small hours of the first day. */
function joinedAtSeam(openings: Opening[]): Opening[] {
  const [first, ...later] = openings;
  const last = later.pop();
  const meet = first?.opens === 0 && last?.closes === MINUTES_IN_WEEK;
  if (!meet || first.unsure !== last.unsure) return openings;
  return [...later, { ...last, closes: last.closes + first.closes }];
}

/** The parser reads dates on the process's clock, so the caller chooses that clock's zone. */
export function weekFrom(rules: OpeningRules, midnight: WallTime): WeekHours | null {
  const openings = joinedAtSeam(merged(openingsFrom(rules, midnight)));
  const endless = openings.find(({ opens, closes }) => closes - opens >= MINUTES_IN_WEEK);
  if (endless) return endless.unsure ? null : [{ opens: 0, closes: MINUTES_IN_WEEK }];

  return openings
    .map(({ opens, closes, unsure = false }) => {
      const sinceMonday = (minuteOfWeek(midnight) + opens) % MINUTES_IN_WEEK;
      return opening(sinceMonday, sinceMonday + closes - opens, unsure);
    })
    .sort((one, other) => one.opens - other.opens);
}
