import { DAY } from '@domain/durations';
import type { Plan } from '@domain/plan';
import { scheduleProblem } from '@domain/schedule';
import type { WallTime } from '@domain/wall-time';
import { resolveWallTime, wallTimeAt, type Zone } from '@domain/zone';

import { refusal } from '../refusal';

/** The last instant that a `Date` can hold. */
export const WITHOUT_END = 8.64e15;

export function listMatchUntil(scheduledAt: number | null, now: number): number {
  return scheduledAt !== null && scheduledAt > now ? scheduledAt : now + DAY;
}

export function wallTimeOf(plan: Pick<Plan, 'area' | 'scheduledAt'>): WallTime | null {
  return plan.scheduledAt === null ? null : wallTimeAt(plan.area.zone, plan.scheduledAt);
}

/** The instant of a chosen wall time. Refuses one that a plan cannot be set for. */
export function requireInstant(zone: Zone, wallTime: WallTime | null, now: number): number | null {
  if (wallTime === null) return null;
  const { instant } = resolveWallTime(zone, wallTime);
  const problem = scheduleProblem(instant, now);
  if (problem) throw refusal(problem);
  return instant;
}
