import { z } from 'zod';

import { friendCodeSchema, planCodeSchema } from './codes';
import { idSchema, lineOfText } from './fields';
import { pointSchema } from './geo';
import { limits } from './limits';
import type { AreaInfo, Place, Spot } from './place';
import { activityTypesSchema, planTitleSchema, radiusSchema, type Plan } from './plan';
import { displayNameSchema, type Person } from './profile';
import { operationSchema } from './swipes';
import { wallTimeSchema } from './wall-time';

/** Where the functions are deployed, and so where the app calls them. */
export const FUNCTIONS_REGION = 'us-central1';

const nothing = z.object({});
const onPlan = z.object({ planId: idSchema });
const onPerson = z.object({ userId: idSchema });
const byPlanCode = z.object({ code: planCodeSchema });
const userIds = z.array(idSchema).min(1).max(limits.members.max);
/** The wall clock where the plan is, or `null` for any time. */
const scheduledFor = wallTimeSchema.nullable();
const deckChoices = z.object({
  center: pointSchema,
  radiusKm: radiusSchema,
  activityTypes: activityTypesSchema,
  scheduledFor,
});
export type DeckChoices = z.infer<typeof deckChoices>;

/** Every callable function, with the input it accepts. */
export const callInputs = {
  createProfile: z.object({ displayName: displayNameSchema, useGooglePicture: z.boolean() }),
  deleteAccount: nothing,

  listAreas: nothing,
  searchLocations: z.object({
    query: z.string().trim().min(limits.searchLength.min).max(limits.searchLength.max),
    near: pointSchema.nullable(),
  }),
  describePosition: pointSchema,
  countPlaces: deckChoices,
  getPlace: z.object({ areaId: idSchema, placeId: idSchema }),

  createPlan: deckChoices.extend({
    requestId: idSchema,
    title: planTitleSchema,
    locationLabel: lineOfText(limits.locationLabelLength, 'Choose where to look.'),
    /** Without one, the server looks `locationLabel` up. */
    center: pointSchema.nullable(),
  }),
  previewPlan: byPlanCode,
  joinPlan: byPlanCode,
  recordSwipe: onPlan.extend({
    operations: z.array(operationSchema).min(1).max(limits.swipeBatchSize),
  }),
  /** A field left out stays as it is. */
  updatePlan: onPlan.extend({
    title: planTitleSchema.optional(),
    scheduledFor: scheduledFor.optional(),
  }),
  previewNewTime: onPlan.extend({ scheduledFor: wallTimeSchema }),
  setWaitFor: onPlan.extend({ waitFor: z.int().min(limits.members.min).max(limits.members.max) }),
  remindMembers: onPlan,
  leavePlan: onPlan,
  removeMember: onPlan.extend(onPerson.shape),
  /** Removes those named who are still swiping, and stops waiting for more people to join. */
  goOnWithout: onPlan.extend({ userIds: z.array(idSchema).max(limits.members.max) }),
  closePlan: onPlan,
  deletePlan: onPlan,
  startNewRound: onPlan,

  addFriend: z.object({ code: friendCodeSchema }),
  answerFriendRequest: onPerson.extend({ accept: z.boolean() }),
  /** Also withdraws a request that the caller sent. */
  removeFriend: onPerson,
  inviteFriends: onPlan.extend({ userIds }),
  ignoreInvite: onPlan,
};

export type PlaceCount = {
  /** How many cards the deck would hold. */
  deckSize: number;
  /** Of those, how many have no known hours at the chosen time. */
  unknownHours: number;
  /** How many places in range were left out for being closed at the chosen time. */
  closed: number;
};

export type PlanPreview = Pick<
  Plan,
  'title' | 'locationLabel' | 'radiusKm' | 'activityTypes' | 'scheduledAt' | 'area' | 'cover'
> & {
  /** The organizer comes first. */
  people: Person[];
  deckSize: number;
  /** The plan's id, when the caller is in it already. */
  joinedPlanId: string | null;
};

/** What a call answers with. Those not listed answer `null`. */
type Answers = {
  listAreas: Spot[];
  searchLocations: Spot[];
  /** `null` outside every area. */
  describePosition: Spot | null;
  countPlaces: PlaceCount;
  getPlace: { place: Place; area: AreaInfo };
  createPlan: { planId: string };
  previewPlan: PlanPreview;
  joinPlan: { planId: string };
  recordSwipe: { result: 'saved' | 'ended' };
  /** How many cards would be closed. Once matched, only the matched place counts. */
  previewNewTime: { closed: number };
  startNewRound: { planId: string };
  addFriend: { displayName: string; status: 'pending' | 'accepted' };
};

export type CallName = keyof typeof callInputs;
export type CallInput<Name extends CallName> = z.infer<(typeof callInputs)[Name]>;
export type CallAnswer<Name extends CallName> = Name extends keyof Answers ? Answers[Name] : null;
