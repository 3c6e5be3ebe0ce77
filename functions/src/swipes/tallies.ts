// A swipe reads tallies without locking them, and commits only if they are unchanged. With locks,
// members who like one place together deadlock, and each sits out a backoff of a second or more.
import {
  FieldValue,
  getFirestore,
  GrpcStatus,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { limits } from '@domain/limits';

import { docs, transact } from '../database';

/** Without `updateTime`, nobody has liked the place yet. */
export type Tally = { placeId: string; likerIds: string[]; updateTime: Timestamp | undefined };

const changedSinceRead = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS]),
});

export async function readTallies(planId: string, placeIds: string[]): Promise<Tally[]> {
  if (placeIds.length === 0) return [];
  const snapshots = await getFirestore().getAll(...placeIds.map((id) => docs.tally(planId, id)));
  return snapshots.map((snapshot) => ({
    placeId: snapshot.id,
    likerIds: snapshot.exists ? (snapshot.get('likerIds') as string[]) : [],
    updateTime: snapshot.updateTime,
  }));
}

/** Gives all who like the place now. */
export function addLike(tx: Transaction, planId: string, tally: Tally, userId: string): string[] {
  const ref = docs.tally(planId, tally.placeId);
  const likerIds = [...tally.likerIds, userId];
  if (tally.updateTime) tx.update(ref, { likerIds }, { lastUpdateTime: tally.updateTime });
  else tx.create(ref, { likerIds });
  return likerIds;
}

export function removeLikes(
  tx: Transaction,
  planId: string,
  placeIds: string[],
  userId: string,
): void {
  for (const placeId of placeIds) {
    tx.update(docs.tally(planId, placeId), { likerIds: FieldValue.arrayRemove(userId) });
  }
}

/** Starts over at once if another member's like got in first, which each of them may do. */
export async function transactOnTallies<Result>(
  work: (tx: Transaction) => Promise<Result>,
  attemptsLeft: number = limits.members.max,
): Promise<Result> {
  try {
    return await transact(work);
  } catch (error) {
    if (attemptsLeft === 1 || !changedSinceRead.safeParse(error).success) throw error;
    return transactOnTallies(work, attemptsLeft - 1);
  }
}
