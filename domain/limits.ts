import { DAY, HOUR, MINUTE } from './durations';

/** Every size limit of the product. `firestore.rules` repeats the ones on fields that people write. */
export const limits = {
  displayNameLength: 30,
  planTitleLength: 60,
  locationLabelLength: 120,
  searchLength: { min: 2, max: 120 },
  pastedCodeLength: 500,
  radiusKm: { min: 0.5, max: 25, standard: 3 },
  members: { min: 2, max: 12 },
  deckSize: 60,
  /** Below this many places, the form suggests a wider radius. */
  smallDeckSize: 5,
  daysAhead: 365,
  swipeBatchSize: 200,
  wishlistSize: 500,
  /** A declined friend request can be sent again this long after it was made. */
  daysBeforeAskingAgain: 30,
} as const;

type Rate = { count: number; window: number };

/** How often one person may do each thing. Reminders are counted for each plan. */
export const rates = {
  wrongPlanCodes: { count: 10, window: 10 * MINUTE },
  wrongFriendCodes: { count: 10, window: 10 * MINUTE },
  friendRequests: { count: 30, window: DAY },
  invites: { count: 100, window: DAY },
  newPlans: { count: 30, window: DAY },
  dateChanges: { count: 20, window: DAY },
  reminders: { count: 1, window: HOUR },
} as const satisfies Record<string, Rate>;
