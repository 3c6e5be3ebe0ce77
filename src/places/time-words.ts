import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Formats } from '@/device/formats';
import { clockOf, dayOf, daysBetween, type WallTime } from '@domain/wall-time';

// The day and the clock are written separately. Put together in the phone's own zone, they could
// name an hour that its daylight saving skips.
const formatDay = (wallTime: WallTime, pattern: string): string =>
  format(parseISO(dayOf(wallTime)), pattern);
const formatClock = (wallTime: WallTime, pattern: string): string =>
  format(parseISO(`2001-01-01T${clockOf(wallTime)}`), pattern);

const EVENING_STARTS = '17:00';

/** "7:30 PM" or "19:30" */
export function clockWords(wallTime: WallTime, { uses24Hours }: Formats): string {
  return formatClock(wallTime, uses24Hours ? 'HH:mm' : 'h:mm a');
}

/** As on a shop's door: "11 PM", "9:30 AM" or "23:00" */
export function shortClockWords(wallTime: WallTime, formats: Formats): string {
  const onTheHour = wallTime.endsWith(':00');
  return onTheHour && !formats.uses24Hours
    ? formatClock(wallTime, 'h a')
    : clockWords(wallTime, formats);
}

/** "Fri" */
export function weekdayWords(wallTime: WallTime): string {
  return formatDay(wallTime, 'EEE');
}

/** "Fri, Jan 15" or "Fri 15 Jan" */
export function dateWords(wallTime: WallTime, { monthFirst }: Formats): string {
  return formatDay(wallTime, monthFirst ? 'EEE, MMM d' : 'EEE d MMM');
}

/** "Jan 15, 2027" or "15 Jan 2027" */
export function dateWithYearWords(day: string, { monthFirst }: Formats): string {
  return formatDay(day, monthFirst ? 'MMM d, y' : 'd MMM y');
}

/** For text that is read later, where "Tomorrow" would mislead: "Fri, Jan 15 at 7:30 PM" */
export function fixedMomentWords(wallTime: WallTime, formats: Formats): string {
  return `${dateWords(wallTime, formats)} at ${clockWords(wallTime, formats)}`;
}

function nearDayWords(wallTime: WallTime, wallNow: WallTime): string | null {
  const daysAhead = daysBetween(wallNow, wallTime);
  if (daysAhead === 0) return clockOf(wallTime) < EVENING_STARTS ? 'Today' : 'Tonight';
  return daysAhead === 1 ? 'Tomorrow' : null;
}

/** "Tonight, 9:00 PM", "Tomorrow, 11:00 AM" or "Fri, Jan 15 · 7:30 PM" */
export function momentWords(wallTime: WallTime, wallNow: WallTime, formats: Formats): string {
  const nearDay = nearDayWords(wallTime, wallNow);
  const clock = clockWords(wallTime, formats);
  return nearDay ? `${nearDay}, ${clock}` : `${dateWords(wallTime, formats)} · ${clock}`;
}

/** For a row in a list, where the coming week needs no date: "Fri 7:30 PM" */
export function briefMomentWords(wallTime: WallTime, wallNow: WallTime, formats: Formats): string {
  const daysAhead = daysBetween(wallNow, wallTime);
  if (daysAhead < 2 || daysAhead > 6) return momentWords(wallTime, wallNow, formats);
  return `${weekdayWords(wallTime)} ${clockWords(wallTime, formats)}`;
}
