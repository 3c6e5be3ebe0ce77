import { tzOffset, tzScan } from '@date-fns/tz';

import { DAY, HOUR } from '@domain/durations';
import { limits } from '@domain/limits';
import type { Zone } from '@domain/zone';

/** A zone's offsets from yesterday until well past the furthest date that a plan can be moved to. */
export function zoneFrom(name: string, now: number): Zone {
  const start = new Date(now - (now % DAY) - DAY);
  const end = new Date(now + 2 * limits.daysAhead * DAY);

  // The scan steps by whole hours of UTC, and a half-hour zone changes between two of its steps.
  const changes = tzScan(name, { start, end }).map(({ date, offset }) => {
    const halfPast = new Date(date.getTime() - HOUR / 2);
    const from = tzOffset(name, halfPast) === offset ? halfPast : date;
    return { from: from.getTime(), minutes: offset };
  });

  return { name, offsets: [{ from: start.getTime(), minutes: tzOffset(name, start) }, ...changes] };
}
