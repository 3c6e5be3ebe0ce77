import { z } from 'zod';

import { idSchema, instantSchema } from './fields';
import { personSchema } from './profile';

/** `friendships/{id}`, one for each pair of people. */
export const friendshipSchema = z.object({
  id: z.string(),
  requesterId: idSchema,
  addresseeId: idSchema,
  userIds: z.array(idSchema),
  requester: personSchema,
  addressee: personSchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: instantSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;

/** `users/{id}/blocked/{userId}`. Its owner writes it, and a trigger ends the friendship. */
export const blockSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  blockedAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;

/** `planInvites/{planId}_{toUserId}`, deleted when the plan ends. */
export const planInviteSchema = z.object({
  planId: idSchema,
  fromUserId: idSchema,
  toUserId: idSchema,
  from: personSchema,
  planTitle: z.string(),
  planCode: z.string(),
  status: z.enum(['sent', 'joined', 'ignored']),
  createdAt: instantSchema,
});
export type PlanInvite = z.infer<typeof planInviteSchema>;
