import { LRUCache } from 'lru-cache';

import type { WeekHours } from '@domain/hours';
import {
  loadRulesReader,
  type OpeningRules,
  type RulesReader,
  type Whereabouts,
} from '@domain/opening-rules';
import { withClock, type WallTime } from '@domain/wall-time';

import { weekFrom } from './openings';

type Where = Whereabouts & { zoneName: string };

const FOLLOWS_SUN = /sun(rise|set|up|down)|dawn|dusk/i;

const weeks = new LRUCache<string, { hours: WeekHours | null }>({ max: 20_000 });
let reader: Promise<RulesReader> | undefined;

/** The parser knows only the process's zone. This is synchronous, so nothing else sees it change. */
function weekOnClock(zoneName: string, rules: OpeningRules, midnight: WallTime): WeekHours | null {
  const before = process.env.TZ;
  process.env.TZ = zoneName;
  try {
    return weekFrom(rules, midnight);
  } catch {
    // Some values fail only on certain dates, as "sunset" does under the midnight sun.
    return null;
  } finally {
    if (before === undefined) delete process.env.TZ;
    else process.env.TZ = before;
  }
}

/** The hours for the seven days that start on the day of `from`, or `null` if they are unreadable. */
export async function weekHours(
  value: string,
  where: Where,
  from: WallTime,
): Promise<WeekHours | null> {
  const midnight = withClock(from, '00:00');
  const followsSun = FOLLOWS_SUN.test(value);
  const anyWeek = JSON.stringify([value, followsSun ? where : where.countryCode]);
  const thisWeek = `${anyWeek} ${midnight}`;
  const known = weeks.get(anyWeek) ?? weeks.get(thisWeek);
  if (known) return known.hours;

  const readRules = await (reader ??= loadRulesReader());
  const rules = readRules(value, where);
  // The sun rises by the place's own clock. Fixed times need a clock that never skips an hour.
  const hours = rules && weekOnClock(followsSun ? where.zoneName : 'UTC', rules, midnight);
  const variesByWeek = rules !== null && !rules.untilMidnight.isWeekStable();
  weeks.set(variesByWeek ? thisWeek : anyWeek, { hours });
  return hours;
}
