import { z } from 'zod';

import { MINUTE } from './durations';
import { wallTimeAsUtc, weekdayOf, withClock, type WallTime } from './wall-time';

export const MINUTES_IN_DAY = 24 * 60;
export const MINUTES_IN_WEEK = 7 * MINUTES_IN_DAY;

/**
 * Minutes since Monday 00:00 on the place's own clock. `opens` lies within the week. An opening
 * runs on through midnight, so Sunday night's `closes` lies past the week's end.
 */
const openingSchema = z.object({
  opens: z.number(),
  closes: z.number(),
  /** The source only says "maybe", as with "by appointment" or the tail of "18:00+". */
  unsure: z.literal(true).optional(),
});
export type Opening = z.infer<typeof openingSchema>;

/**
 * One week of openings, in order, which repeats. Empty means closed all week, and a single
 * opening of a week's length means always open. Unknown hours are `null`, never empty.
 */
export const weekHoursSchema = z.array(openingSchema);
export type WeekHours = Opening[];

type HoursStatus =
  | { state: 'unknown' }
  | { state: 'always-open' }
  | { state: 'open'; minutesToClose: number }
  | { state: 'closed'; minutesToOpen: number | null };

export function minuteOfWeek(wallTime: WallTime): number {
  const sinceMidnight = wallTimeAsUtc(wallTime) - wallTimeAsUtc(withClock(wallTime, '00:00'));
  return weekdayOf(wallTime) * MINUTES_IN_DAY + sinceMidnight / MINUTE;
}

function minutesForward(from: number, to: number): number {
  return (to - from + MINUTES_IN_WEEK) % MINUTES_IN_WEEK;
}

export function hoursStatusAt(hours: WeekHours | null, wallTime: WallTime): HoursStatus {
  if (hours === null) return { state: 'unknown' };
  const minute = minuteOfWeek(wallTime);
  const current = hours.find(({ opens, closes }) => minutesForward(opens, minute) < closes - opens);

  if (!current) {
    const waits = hours
      .filter(({ unsure }) => !unsure)
      .map(({ opens }) => minutesForward(minute, opens));
    return { state: 'closed', minutesToOpen: waits.length > 0 ? Math.min(...waits) : null };
  }
  if (current.unsure) return { state: 'unknown' };

  const length = current.closes - current.opens;
  if (length >= MINUTES_IN_WEEK) return { state: 'always-open' };
  return { state: 'open', minutesToClose: length - minutesForward(current.opens, minute) };
}
