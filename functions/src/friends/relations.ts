import type { Transaction } from 'firebase-admin/firestore';

import { docs, read, transact } from '../database';
import { refusal } from '../refusal';

/** Leaves out those who have blocked the user, and those whom the user has blocked. */
export async function withoutBlocked(
  tx: Transaction,
  userId: string,
  otherIds: string[],
): Promise<string[]> {
  const [own, theirs] = await Promise.all([
    read(tx, ...otherIds.map((otherId) => docs.block(userId, otherId))),
    read(tx, ...otherIds.map((otherId) => docs.block(otherId, userId))),
  ]);
  return otherIds.filter((_id, index) => !own[index] && !theirs[index]);
}

export async function requireFriends(
  tx: Transaction,
  userId: string,
  otherIds: string[],
): Promise<void> {
  const friendships = await read(tx, ...otherIds.map((id) => docs.friendship(userId, id)));
  const accepted = otherIds.filter((_id, index) => friendships[index]?.status === 'accepted');
  // A block counts at once, before its trigger has ended the friendship.
  const friendIds = await withoutBlocked(tx, userId, accepted);
  if (friendIds.length < otherIds.length) throw refusal('not-friends');
}

/** A declined request stays, because it is what keeps its sender from asking straight back. */
export function endFriendship(userId: string, otherId: string): Promise<void> {
  return transact(async (tx) => {
    const ref = docs.friendship(userId, otherId);
    const [friendship] = await read(tx, ref);
    if (friendship && friendship.status !== 'declined') tx.delete(ref);
  });
}
