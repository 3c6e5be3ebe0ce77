import type { PillProps } from '@/components/pill';
import type { PlanInvite } from '@domain/friends';
import { finishedWithoutMatch, type Plan } from '@domain/plan';

import { timeHasPassed, waitingOnCount } from '../plan-words';

export type AgendaItem =
  | { kind: 'match' | 'open'; key: string; plan: Plan }
  | { kind: 'invite'; key: string; invite: PlanInvite };

/** Soonest first, then the plans without a time, newest first. */
function bySoonest(a: Plan, b: Plan): number {
  const never = Number.MAX_SAFE_INTEGER;
  return (a.scheduledAt ?? never) - (b.scheduledAt ?? never) || b.createdAt - a.createdAt;
}

/** What Plans lists: upcoming matches, then invites, then the plans still being swiped. */
export function agendaOf(plans: Plan[], invites: PlanInvite[], now: number): AgendaItem[] {
  const current = plans.filter((plan) => plan.listedUntil > now).sort(bySoonest);
  const items = (kind: 'match' | 'open', status: Plan['status']): AgendaItem[] =>
    current.filter((plan) => plan.status === status).map((plan) => ({ kind, key: plan.id, plan }));

  return [
    ...items('match', 'matched'),
    ...invites.map((invite): AgendaItem => ({
      kind: 'invite',
      key: `invite-${invite.planId}`,
      invite,
    })),
    ...items('open', 'open'),
  ];
}

export function statusChip(
  plan: Plan,
  userId: string,
  swipedCount: number,
  now: number,
): PillProps {
  if (timeHasPassed(plan, now)) return { mood: 'harm', label: 'Time passed' };
  if (swipedCount < plan.placeIds.length) return { mood: 'good', label: 'Your turn' };
  const waitingOn = waitingOnCount(plan, userId);
  if (waitingOn > 0) return { mood: 'caution', label: `Waiting on ${waitingOn}` };
  return { mood: 'plain', label: finishedWithoutMatch(plan) ? 'No match yet' : 'Sending' };
}
