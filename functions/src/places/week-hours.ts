import { LRUCache } from 'lru-cache';
import type OpeningHours from 'opening_hours';

import { MINUTE } from '@domain/durations';
import { MINUTES_IN_WEEK, minuteOfWeek, type Opening, type WeekHours } from '@domain/hours';
import { loadRulesReader, type RulesReader, type Whereabouts } from '@domain/opening-rules';
import { plusDays, wallTimeAsUtc, withClock, type WallTime } from '@domain/wall-time';

type Where = Whereabouts & { zoneName: string };

const FOLLOWS_SUN = /sun(rise|set|up|down)|dawn|dusk/i;

const weeks = new LRUCache<string, { hours: WeekHours | null }>({ max: 20_000 });
let reader: Promise<RulesReader> | undefined;

/** The parser knows only the process's zone. `work` is synchronous, so nothing else sees this. */
function withProcessZone<Result>(zoneName: string, work: () => Result): Result {
  const before = process.env.TZ;
  process.env.TZ = zoneName;
  try {
    return work();
  } finally {
    if (before === undefined) delete process.env.TZ;
    else process.env.TZ = before;
  }
}

/** The openings of seven days, in minutes on the wall clock since the first day's midnight. */
function openingsFrom(rules: OpeningHours, midnight: WallTime): Opening[] {
  const minutesTo = (date: Date): number =>
    (date.getTime() - wallTimeAsUtc(midnight)) / MINUTE - date.getTimezoneOffset();
  const intervals = rules.getOpenIntervals(new Date(midnight), new Date(plusDays(midnight, 7)));

  const openings: Opening[] = [];
  for (const [from, to, unsure] of intervals) {
    const next = { opens: minutesTo(from), closes: minutesTo(to), ...(unsure && { unsure }) };
    const last = openings.at(-1);
    // The parser starts a new interval where only the comment changes.
    if (last?.closes === next.opens && last.unsure === next.unsure) last.closes = next.closes;
    else if (next.closes > next.opens) openings.push(next);
  }
  return openings;
}

/** The week repeats, so the last night runs on into the small hours of the first day. */
function joinedAtSeam(openings: Opening[]): Opening[] {
  const [first, ...later] = openings;
  const last = later.pop();
  const meet = first?.opens === 0 && last?.closes === MINUTES_IN_WEEK;
  if (!meet || first.unsure !== last.unsure) return openings;
  return [...later, { ...last, closes: last.closes + first.closes }];
}

function weekFrom(rules: OpeningHours, midnight: WallTime): WeekHours | null {
  const openings = joinedAtSeam(openingsFrom(rules, midnight));
  const endless = openings.find(({ opens, closes }) => closes - opens >= MINUTES_IN_WEEK);
  if (endless) return endless.unsure ? null : [{ opens: 0, closes: MINUTES_IN_WEEK }];

  return openings
    .map((opening) => {
      const opens = (minuteOfWeek(midnight) + opening.opens) % MINUTES_IN_WEEK;
      return { ...opening, opens, closes: opens + opening.closes - opening.opens };
    })
    .sort((one, other) => one.opens - other.opens);
}

/** The hours for the seven days that start on the day of `from`, or `null` if they are unreadable. */
export async function weekHours(
  value: string,
  where: Where,
  from: WallTime,
): Promise<WeekHours | null> {
  const midnight = withClock(from, '00:00');
  const followsSun = FOLLOWS_SUN.test(value);
  const key = JSON.stringify([value, midnight, followsSun ? where : where.countryCode]);
  const known = weeks.get(key);
  if (known) return known.hours;

  const readRules = await (reader ??= loadRulesReader());
  // The sun rises by the place's own clock. Fixed times need a clock that never skips an hour.
  const hours = withProcessZone(followsSun ? where.zoneName : 'UTC', () => {
    const rules = readRules(value, where);
    try {
      return rules && weekFrom(rules, midnight);
    } catch {
      // Some values fail only on certain dates, as "sunset" does under the midnight sun.
      return null;
    }
  });
  weeks.set(key, { hours });
  return hours;
}
