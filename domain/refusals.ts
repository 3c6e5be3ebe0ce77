import { z } from 'zod';

/** Why the server said no. It travels in the error's `details`, and the app puts it into words. */
export const refusalSchema = z.object({
  reason: z.enum([
    'bad-input',
    'signed-out',
    'no-profile',
    'location-not-found',
    'outside-areas',
    'no-places',
    'all-closed',
    'no-new-places',
    'place-not-found',
    'time-passed',
    'time-too-far',
    'code-not-found',
    'plan-ended',
    'plan-full',
    'plan-still-open',
    'removed',
    // Also the answer for a plan that does not exist, so outsiders learn nothing.
    'not-a-member',
    'not-organizer',
    'own-code',
    'already-friends',
    'already-requested',
    'you-blocked-them',
    'request-gone',
    'not-friends',
    'too-many-wrong-codes',
    'too-many-requests',
    'too-many-invites',
    'too-many-plans',
    'too-many-date-changes',
    'reminded-recently',
  ]),
});
export type RefusalReason = z.infer<typeof refusalSchema>['reason'];
