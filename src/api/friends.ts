import { collection, deleteDoc, doc, query, setDoc, where } from 'firebase/firestore';

import {
  blockSchema,
  friendshipSchema,
  planInviteSchema,
  type Block,
  type Friendship,
  type PlanInvite,
} from '@domain/friends';

import type { Reader } from './account';
import { writeNow } from './deadline';
import { listFeed, type Feed } from './feeds';

export function friendshipsFeed({ backend, userId }: Reader): Feed<Friendship[]> {
  const own = query(
    collection(backend.db, 'friendships'),
    where('userIds', 'array-contains', userId),
  );
  return listFeed('friendships', own, friendshipSchema);
}

export function invitesFeed({ backend, userId }: Reader): Feed<PlanInvite[]> {
  const waiting = query(
    collection(backend.db, 'planInvites'),
    where('toUserId', '==', userId),
    where('status', '==', 'sent'),
  );
  return listFeed('invites', waiting, planInviteSchema);
}

export function blocksFeed({ backend, userId }: Reader): Feed<Block[]> {
  return listFeed('blocked', collection(backend.db, 'users', userId, 'blocked'), blockSchema);
}

export function addBlock({ backend, userId }: Reader, block: Block): Promise<void> {
  return writeNow(() => setDoc(doc(backend.db, 'users', userId, 'blocked', block.userId), block));
}

export function removeBlock({ backend, userId }: Reader, blockedId: string): Promise<void> {
  return writeNow(() => deleteDoc(doc(backend.db, 'users', userId, 'blocked', blockedId)));
}
