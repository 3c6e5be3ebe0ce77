import { failureWords } from '@/api/failure';
import type { Formats } from '@/device/formats';
import { clockWords, weekdayWords } from '@/places/time-words';
import { MINUTE } from '@domain/durations';
import type { AreaInfo } from '@domain/place';
import { scheduleProblem } from '@domain/schedule';
import { dayOf, utcAsWallTime, type WallTime } from '@domain/wall-time';
import { resolveWallTime, wallTimeAt, type Zone } from '@domain/zone';

export function timeProblem(zone: Zone, wallTime: WallTime | null, now: number): string | null {
  const problem =
    wallTime === null ? null : scheduleProblem(resolveWallTime(zone, wallTime).instant, now);
  return problem && failureWords[problem];
}

export function clockChangeNote(zone: Zone, wallTime: WallTime, formats: Formats): string | null {
  const { instant, clockChange } = resolveWallTime(zone, wallTime);
  const chosen = clockWords(wallTime, formats);
  if (clockChange === 'skipped') {
    const actual = clockWords(wallTimeAt(zone, instant), formats);
    return `The clocks skip ${chosen} that night, so the plan is at ${actual}.`;
  }
  return (
    clockChange &&
    `${chosen} comes twice that night. The plan is at the first, before the clocks go back.`
  );
}

/** Says whose clock a time is on, when the phone's shows another. */
export function otherZoneNote(
  area: AreaInfo,
  instant: number,
  phoneOffsetMinutes: number,
  formats: Formats,
): string | null {
  const there = wallTimeAt(area.zone, instant);
  const here = utcAsWallTime(instant + phoneOffsetMinutes * MINUTE);
  if (here === there) return null;
  const day = dayOf(here) === dayOf(there) ? '' : `${weekdayWords(here)} `;
  return `${area.name} time. That's ${day}${clockWords(here, formats)} for you.`;
}
