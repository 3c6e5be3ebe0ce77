import { z } from 'zod';

import { categorySchema } from './categories';
import { idSchema, instantSchema, lineOfText } from './fields';
import { limits } from './limits';
import { areaInfoSchema, artworkSubjectSchema, placeSchema } from './place';
import { personSchema } from './profile';
import type { WallTime } from './wall-time';
import { wallTimeAt } from './zone';

export const planTitleSchema = lineOfText(limits.planTitleLength, 'Give the plan a title.');
export const radiusSchema = z.number().min(limits.radiusKm.min).max(limits.radiusKm.max);
export const activityTypesSchema = z
  .array(categorySchema)
  .min(1, 'Choose at least one kind of place.')
  .max(categorySchema.options.length)
  .overwrite((types) => [...new Set(types)]);

/** `plans/{id}` */
export const planSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  title: z.string(),
  code: z.string(),
  centerLat: z.number(),
  centerLng: z.number(),
  locationLabel: z.string(),
  radiusKm: z.number(),
  activityTypes: z.array(categorySchema),
  area: areaInfoSchema,
  scheduledAt: instantSchema.nullable(),
  status: z.enum(['open', 'matched', 'closed']),
  /** Longest-standing first. */
  memberIds: z.array(idSchema),
  /** The members whose `finishedDeck` is true, so that a list of plans needs no member reads. */
  finishedIds: z.array(idSchema),
  /** Invited directly and not in yet. Ignoring an invite does not show here. */
  invitedIds: z.array(idSchema),
  /** Removed by the organizer, and so unable to rejoin. */
  removedIds: z.array(idSchema),
  /** No match fires with fewer members than this. */
  waitFor: z.number(),
  /** The deck's order, so that a swipe never reads the deck itself. */
  placeIds: z.array(idSchema),
  /** The first card, whose artwork stands for the plan. */
  cover: artworkSubjectSchema,
  matchedPlaceId: idSchema.nullable(),
  /** Copied from the deck by a trigger, moments after the match. */
  matchedPlace: placeSchema.nullable(),
  matchedAt: instantSchema.nullable(),
  /** When it was matched or closed. */
  endedAt: instantSchema.nullable(),
  /**
   * Plans lists it until then: without end while it is open, until its time once matched (for a
   * day if no time lies ahead), and no longer once closed.
   */
  listedUntil: instantSchema,
  /** The new round that someone started from this plan. */
  nextPlanId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Plan = z.infer<typeof planSchema>;

/** `plans/{planId}/members/{userId}` */
export const memberSchema = personSchema.extend({
  planId: idSchema,
  role: z.enum(['owner', 'member']),
  joinedAt: instantSchema,
  swipedCount: z.number(),
  finishedDeck: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** `planPlaces/{planId}` */
export const deckSchema = z.object({
  planId: idSchema,
  places: z.array(placeSchema),
  /** What earlier rounds showed, which the next round leaves out too. */
  earlierPlaceIds: z.array(idSchema),
});
export type Deck = z.infer<typeof deckSchema>;

/** `users/{userId}/reveals/{planId}`: the server adds one at a match, and its owner marks it seen. */
export const revealSchema = z.object({ planId: idSchema, seen: z.boolean() });
export type Reveal = z.infer<typeof revealSchema>;

export type Timed = Pick<Plan, 'scheduledAt' | 'area'>;

/** The plan's time on the clock where the plan is. */
export function wallTimeOf({ scheduledAt, area }: Timed): WallTime | null {
  return scheduledAt === null ? null : wallTimeAt(area.zone, scheduledAt);
}

type Standing = Pick<Plan, 'status' | 'memberIds' | 'finishedIds' | 'waitFor'>;

export function othersStillSwiping({ memberIds, finishedIds }: Standing, userId: string): string[] {
  return memberIds.filter((id) => id !== userId && !finishedIds.includes(id));
}

export function finishedWithoutMatch(plan: Standing): boolean {
  return (
    plan.status === 'open' &&
    plan.memberIds.length >= plan.waitFor &&
    plan.memberIds.every((id) => plan.finishedIds.includes(id))
  );
}
