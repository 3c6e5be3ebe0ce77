import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';

import {
  deckSchema,
  memberSchema,
  planSchema,
  type Deck,
  type Member,
  type Plan,
} from '@domain/plan';
import { swipeLogId, swipeLogSchema, type SwipeLog } from '@domain/swipes';

import type { Reader } from './account';
import { documentFeed, listFeed, readList, type Feed } from './feeds';

export const PAST_PAGE_SIZE = 20;

function ownPlans({ backend, userId }: Reader): Query {
  return query(collection(backend.db, 'plans'), where('memberIds', 'array-contains', userId));
}

/** Open plans and upcoming matches. */
export function listedPlansFeed(reader: Reader, now: number): Feed<Plan[]> {
  return listFeed(
    'listed-plans',
    query(ownPlans(reader), where('listedUntil', '>', now)),
    planSchema,
  );
}

/** A page of matched and closed plans, newest first. */
function pastPage(reader: Reader): Query {
  return query(
    ownPlans(reader),
    where('endedAt', '>', 0),
    orderBy('endedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAST_PAGE_SIZE),
  );
}

export function recentPastFeed(reader: Reader): Feed<Plan[]> {
  return listFeed('past-plans', pastPage(reader), planSchema);
}

export function readOlderPlans(reader: Reader, after: Plan): Promise<Plan[]> {
  return readList(query(pastPage(reader), startAfter(after.endedAt, after.id)), planSchema);
}

/** Gives `null` for a deleted plan and for one that the reader is not in: the rules refuse both. */
export function planFeed({ backend }: Reader, planId: string): Feed<Plan | null> {
  const feed = documentFeed(backend, `plans/${planId}`, planSchema);
  return {
    ...feed,
    listen: (onData, onError) =>
      feed.listen(onData, (error) => {
        if ((error as FirestoreError).code === 'permission-denied') onData(null);
        else onError(error);
      }),
  };
}

export function membersFeed({ backend }: Reader, planId: string): Feed<Member[]> {
  const path = `plans/${planId}/members`;
  return listFeed(path, collection(backend.db, path), memberSchema);
}

export function deckFeed({ backend }: Reader, planId: string): Feed<Deck | null> {
  return documentFeed(backend, `planPlaces/${planId}`, deckSchema);
}

export function ownSwipesFeed({ backend, userId }: Reader, planId: string): Feed<SwipeLog | null> {
  return documentFeed(backend, `swipes/${swipeLogId(planId, userId)}`, swipeLogSchema);
}
