import { z } from 'zod';

import { DAY, MINUTE } from './durations';
import { instantSchema } from './fields';
import { utcAsWallTime, wallTimeAsUtc, type WallTime } from './wall-time';

const offsetSchema = z.object({ from: instantSchema, minutes: z.number() });

/**
 * A time zone with its offsets east of UTC, oldest first. The server works them out, because
 * `Intl` on Hermes cannot be trusted with a zone other than the phone's.
 */
export const zoneSchema = z.object({
  name: z.string(),
  offsets: z.tuple([offsetSchema], offsetSchema),
});
export type Zone = z.infer<typeof zoneSchema>;

function offsetAt(zone: Zone, instant: number): number {
  const inForce = zone.offsets.findLast((offset) => offset.from <= instant) ?? zone.offsets[0];
  return inForce.minutes * MINUTE;
}

export function wallTimeAt(zone: Zone, instant: number): WallTime {
  return utcAsWallTime(instant + offsetAt(zone, instant));
}

type ResolvedTime = { instant: number; clockChange: 'skipped' | 'repeated' | null };

/** A time that the clocks skip moves forward with them. One that they repeat means the first. */
export function resolveWallTime(zone: Zone, wallTime: WallTime): ResolvedTime {
  const asUtc = wallTimeAsUtc(wallTime);
  const byOldClock = asUtc - offsetAt(zone, asUtc - DAY);
  const byNewClock = asUtc - offsetAt(zone, asUtc + DAY);
  const [first, second] = [...new Set([byOldClock, byNewClock])].filter(
    (instant) => wallTimeAt(zone, instant) === wallTime,
  );
  if (first === undefined) return { instant: byOldClock, clockChange: 'skipped' };
  return { instant: first, clockChange: second === undefined ? null : 'repeated' };
}
