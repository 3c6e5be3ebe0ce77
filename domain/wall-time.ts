import { z } from 'zod';

import { DAY, MINUTE } from './durations';

/** What a calendar and a clock on the wall show, with no zone: `2027-01-15T19:30`. */
export const wallTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
export type WallTime = string;

/** Wall times have no daylight saving of their own, so their arithmetic is UTC's. */
export function wallTimeAsUtc(wallTime: WallTime): number {
  return Date.parse(`${wallTime}:00Z`);
}

export function utcAsWallTime(instant: number): WallTime {
  return new Date(instant).toISOString().slice(0, 16);
}

/** `2027-01-15` */
export function dayOf(wallTime: WallTime): string {
  return wallTime.slice(0, 10);
}

/** `19:30` */
export function clockOf(wallTime: WallTime): string {
  return wallTime.slice(11);
}

export function withClock(wallTime: WallTime, clock: string): WallTime {
  return `${dayOf(wallTime)}T${clock}`;
}

export function plusMinutes(wallTime: WallTime, minutes: number): WallTime {
  return utcAsWallTime(wallTimeAsUtc(wallTime) + minutes * MINUTE);
}

export function plusDays(wallTime: WallTime, days: number): WallTime {
  return utcAsWallTime(wallTimeAsUtc(wallTime) + days * DAY);
}

/** Counts midnights: 11 PM to 1 AM is one day. */
export function daysBetween(from: WallTime, to: WallTime): number {
  return (Date.parse(dayOf(to)) - Date.parse(dayOf(from))) / DAY;
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(wallTime: WallTime): number {
  return (new Date(wallTimeAsUtc(wallTime)).getUTCDay() + 6) % 7;
}
