import {
  getFirestore,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
  type Transaction,
  type UpdateData,
} from 'firebase-admin/firestore';

import type { Block, Friendship, PlanInvite } from '@domain/friends';
import type { Notice } from '@domain/notices';
import type { Deck, Member, Plan, Reveal } from '@domain/plan';
import type { Profile } from '@domain/profile';
import { swipeLogId, type SwipeLog } from '@domain/swipes';

export type Ref<Data extends DocumentData> = DocumentReference<Data, Data>;

/** Who likes one place of one plan. */
type Likers = { likerIds: string[] };
/** When a limited thing was last done, oldest first. */
type Counter = { times: number[] };
/** The plan or the person that a code stands for. */
type Reservation = { targetId: string };
/** The news of one plan that one member has been sent. */
type Told = { keys: string[] };

function collection<Data extends DocumentData>(path: string): CollectionReference<Data, Data> {
  return getFirestore().collection(path) as CollectionReference<Data, Data>;
}

export const collections = {
  plans: () => collection<Plan>('plans'),
  friendships: () => collection<Friendship>('friendships'),
  invites: () => collection<PlanInvite>('planInvites'),
  notices: (userId: string) => collection<Notice>(`users/${userId}/notices`),
};

export const docs = {
  profile: (userId: string) => collection<Profile>('users').doc(userId),
  block: (ownerId: string, blockedId: string) =>
    collection<Block>(`users/${ownerId}/blocked`).doc(blockedId),
  reveal: (planId: string, userId: string) =>
    collection<Reveal>(`users/${userId}/reveals`).doc(planId),
  friendship: (oneId: string, otherId: string) =>
    collections.friendships().doc([oneId, otherId].sort().join('_')),
  plan: (planId: string) => collections.plans().doc(planId),
  deck: (planId: string) => collection<Deck>('planPlaces').doc(planId),
  member: (planId: string, userId: string) =>
    collection<Member>(`plans/${planId}/members`).doc(userId),
  invite: (planId: string, userId: string) => collections.invites().doc(`${planId}_${userId}`),
  swipes: (planId: string, userId: string) =>
    collection<SwipeLog>('swipes').doc(swipeLogId(planId, userId)),

  // No phone can read the rest.
  code: (code: string) => collection<Reservation>('codes').doc(code),
  tally: (planId: string, placeId: string) =>
    collection<Likers>(`plans/${planId}/tallies`).doc(placeId),
  told: (planId: string, userId: string) => collection<Told>(`plans/${planId}/told`).doc(userId),
  userCounter: (userId: string, name: string) =>
    collection<Counter>(`users/${userId}/counters`).doc(name),
  planCounter: (planId: string, name: string) =>
    collection<Counter>(`plans/${planId}/counters`).doc(name),
};

export function plansOf(userId: string): Query<Plan, Plan> {
  return collections.plans().where('memberIds', 'array-contains', userId);
}

export function friendshipsOf(userId: string): Query<Friendship, Friendship> {
  return collections.friendships().where('userIds', 'array-contains', userId);
}

/** `work` runs again after a conflict, so it sends nothing. It reads first, and only by id. */
export function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return getFirestore().runTransaction(work);
}

type Contents<Refs> = {
  [Index in keyof Refs]: Refs[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

/** Reads documents in one round trip. A missing one is `undefined`. */
export async function read<Refs extends DocumentReference[]>(
  tx: Transaction,
  ...refs: Refs
): Promise<Contents<Refs>> {
  const snapshots = refs.length > 0 ? await tx.getAll(...refs) : [];
  return snapshots.map((snapshot) => snapshot.data()) as Contents<Refs>;
}

/** Finds documents without fetching their fields. */
export async function find<Data extends DocumentData>(
  query: Query<Data, Data>,
): Promise<Ref<Data>[]> {
  const found = await query.select().get();
  return found.docs.map(({ ref }) => ref as Ref<Data>);
}

export async function deleteAll(query: Query): Promise<void> {
  const refs = await find(query);
  await Promise.all(refs.map((ref) => ref.delete()));
}

/** Updates those of the documents that have not been deleted since they were found. */
export async function updateExisting<Data extends DocumentData>(
  tx: Transaction,
  refs: Ref<Data>[],
  changesFor: (data: Data) => UpdateData<Data>,
): Promise<void> {
  const contents = await read(tx, ...refs);
  refs.forEach((ref, index) => {
    const data = contents[index];
    if (data) tx.update(ref, changesFor(data));
  });
}
