import { ExplainedError } from '@/components/explain';
import { limits, rates } from '@domain/limits';
import type { RefusalReason } from '@domain/refusals';

/** The SDK reports a lost network and a crashed function alike, so both are `unreachable`. */
export type FailureReason = RefusalReason | 'unreachable';

export const failureWords: Record<FailureReason, string> = {
  unreachable: "We couldn't reach Yeswhere. Check your connection and try again.",
  'bad-input': "Something in that didn't look right. Check it and try again.",
  'signed-out': "We couldn't confirm it's you. Check your connection, or sign in again.",
  'no-profile': 'Set up your profile first.',
  'location-not-found': "We couldn't find that location. Try a street or a neighbourhood.",
  'outside-areas': "Yeswhere doesn't cover that location yet.",
  'no-places': 'No places of those kinds are in range. Widen the radius or add more kinds.',
  'all-closed': 'Every place in range is closed at that time. Try another time.',
  'no-new-places': "You've seen every place in range. Start a new plan with a wider radius.",
  'place-not-found': 'This place is no longer listed.',
  'time-passed': 'That time has passed. Choose one in the future.',
  'time-too-far': 'Choose a date within a year from now.',
  'code-not-found': 'Code not found.',
  'plan-ended': 'This plan has ended.',
  'plan-full': `This plan is full. A plan holds up to ${limits.members.max} people.`,
  'plan-still-open': 'Someone is still swiping. Start a new round once everyone has finished.',
  removed: "The organizer removed you from this plan, so you can't rejoin it.",
  'not-a-member': "You're no longer in this plan.",
  'not-organizer': 'Only the organizer can do that.',
  'own-code': "That's your own code. Enter a friend's.",
  'already-friends': "You're already friends.",
  'already-requested': "You've already sent them a request.",
  'you-blocked-them': "You've blocked this person. Unblock them first.",
  'request-gone': 'That request was withdrawn.',
  'not-friends': 'You can only invite people on your Friends list.',
  'too-many-wrong-codes': 'Too many wrong codes. Wait ten minutes and try again.',
  'too-many-requests': `You can send ${rates.friendRequests.count} friend requests a day. Try again tomorrow.`,
  'too-many-invites': `You can send ${rates.invites.count} invites a day. Share the plan's code instead.`,
  'too-many-plans': `You can start ${rates.newPlans.count} plans a day. Try again tomorrow.`,
  'too-many-date-changes': `You can make ${rates.dateChanges.count} date changes a day. Try again tomorrow.`,
  'reminded-recently': 'They were reminded less than an hour ago.',
};

/** The one error that the API layer throws. */
export class Failure extends ExplainedError {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, cause?: unknown) {
    super(failureWords[reason], { cause });
    this.reason = reason;
  }
}

export function reasonOf(error: unknown): FailureReason | null {
  return error instanceof Failure ? error.reason : null;
}
