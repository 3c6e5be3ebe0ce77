import { DAY } from '@domain/durations';
import { scheduleProblem } from '@domain/schedule';
import type { WallTime } from '@domain/wall-time';
import { resolveWallTime, type Zone } from '@domain/zone';

import { refusal } from '../refusal';

/** The last instant that a `Date` can hold. */
export const WITHOUT_END = 8.64e15;

export function listMatchUntil(scheduledAt: number | null, now: number): number {
  return scheduledAt !== null && scheduledAt > now ? scheduledAt : now + DAY;
}

/** The instant of a chosen wall time. Refuses one that a plan cannot be set for. */
export function requireInstant(zone: Zone, wallTime: WallTime | null, now: number): number | null {
  if (wallTime === null) return null;
  const { instant } = resolveWallTime(zone, wallTime);
  const problem = scheduleProblem(instant, now);
  if (problem) throw refusal(problem);
  return instant;
}
