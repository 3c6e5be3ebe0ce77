import { counted } from '@/components/wording';
import type { Formats } from '@/device/formats';
import { distanceWords } from '@/places/distance-words';
import { briefMomentWords, dateWords, momentWords } from '@/places/time-words';
import { codeLink } from '@domain/codes';
import { DAY, HOUR, MINUTE } from '@domain/durations';
import { othersStillSwiping, wallTimeOf, type Plan, type Timed } from '@domain/plan';
import { daysBetween, type WallTime } from '@domain/wall-time';
import { wallTimeAt } from '@domain/zone';

export function timeHasPassed({ scheduledAt }: Timed, now: number): boolean {
  return scheduledAt !== null && scheduledAt <= now;
}

export function whenWords(
  plan: Timed,
  now: number,
  formats: Formats,
  length: 'full' | 'brief' = 'full',
): string {
  const wallTime = wallTimeOf(plan);
  const write = length === 'full' ? momentWords : briefMomentWords;
  return wallTime ? write(wallTime, wallTimeAt(plan.area.zone, now), formats) : 'Any time';
}

/** "in 20 min", "in 3 hours" or "in 2 days" */
export function countdownWords({ scheduledAt, area }: Timed, now: number): string | null {
  if (scheduledAt === null || scheduledAt <= now) return null;
  const left = scheduledAt - now;
  if (left < HOUR) return `in ${Math.ceil(left / MINUTE)} min`;
  if (left < DAY) return `in ${counted(Math.round(left / HOUR), 'hour')}`;
  return `in ${counted(daysBetween(wallTimeAt(area.zone, now), wallTimeAt(area.zone, scheduledAt)), 'day')}`;
}

export function defaultTitle(scheduledFor: WallTime | null, formats: Formats): string {
  return scheduledFor ? `Plan on ${dateWords(scheduledFor, formats)}` : 'New plan';
}

/** "3 km", and for a phone that uses miles, "3 km (1.9 mi)" */
export function radiusWords(radiusKm: number, formats: Formats): string {
  return formats.usesMiles
    ? `${radiusKm} km (${distanceWords(radiusKm, formats)})`
    : `${radiusKm} km`;
}

/** Many chat apps leave such a link as plain text, so the sentence carries the code too. */
export function invitationMessage({ title, code }: Pick<Plan, 'title' | 'code'>): string {
  return `Help pick the place for "${title}". Open Yeswhere and join with the code ${code}.\n${codeLink('plan', code)}`;
}

/** The others who are still swiping, and those the plan is waiting for to join. */
export function waitingOnCount(plan: Plan, userId: string): number {
  const yetToJoin = Math.max(0, plan.waitFor - plan.memberIds.length);
  return othersStillSwiping(plan, userId).length + yetToJoin;
}
