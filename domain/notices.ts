import { z } from 'zod';

import { idSchema, instantSchema } from './fields';
import type { NotifyTopic } from './profile';
import { wallTimeSchema } from './wall-time';

const aboutPlan = { planId: idSchema, planTitle: z.string() };
const fromPerson = { fromUserId: idSchema, fromName: z.string() };

/** The facts of a notification. The phone words them, in its own date format. */
export const payloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('match'), ...aboutPlan, placeName: z.string() }),
  z.object({ kind: z.literal('no-match'), ...aboutPlan }),
  z.object({
    kind: z.literal('date-moved'),
    ...aboutPlan,
    scheduledFor: wallTimeSchema.nullable(),
  }),
  z.object({ kind: z.literal('nudge'), ...aboutPlan, ...fromPerson }),
  z.object({ kind: z.literal('invite'), ...aboutPlan, ...fromPerson, planCode: z.string() }),
  z.object({ kind: z.literal('friend-request'), ...fromPerson }),
  z.object({ kind: z.literal('friend-accepted'), ...fromPerson }),
]);
export type Payload = z.infer<typeof payloadSchema>;

/** The Settings toggle that governs each kind. */
export const payloadTopics: Record<Payload['kind'], NotifyTopic> = {
  match: 'matches',
  'no-match': 'matches',
  'date-moved': 'matches',
  nudge: 'reminders',
  invite: 'social',
  'friend-request': 'social',
  'friend-accepted': 'social',
};

/** `users/{userId}/notices/{id}`: a notification waiting for the phone, which shows and deletes it. */
export const noticeSchema = z.object({
  id: z.string(),
  payload: payloadSchema,
  createdAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
