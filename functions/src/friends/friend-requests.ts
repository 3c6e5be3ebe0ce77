import type { Transaction } from 'firebase-admin/firestore';

import { DAY } from '@domain/durations';
import type { Friendship } from '@domain/friends';
import { limits } from '@domain/limits';
import { personOf, type Person } from '@domain/profile';

import { requireProfile } from '../accounts/require-profile';
import { requireAllowance } from '../allowance';
import { callable, type Callable } from '../callable';
import { lookUpCode } from '../codes';
import type { Context } from '../context';
import { docs, read, transact } from '../database';
import { notify } from '../notifications/notify';
import { fromPerson } from '../notifications/payload-parts';
import { refusal } from '../refusal';
import { endFriendship } from './relations';

function mayAskAgain({ status, createdAt }: Friendship, now: number): boolean {
  return status === 'declined' && now >= createdAt + limits.daysBeforeAskingAgain * DAY;
}

async function ask(
  tx: Transaction,
  requester: Person,
  addressee: Person,
  now: number,
): Promise<'pending' | 'accepted'> {
  const { userId: requesterId } = requester;
  const { userId: addresseeId } = addressee;
  const ref = docs.friendship(requesterId, addresseeId);
  const [earlier, block] = await read(tx, ref, docs.block(requesterId, addresseeId));

  if (block) throw refusal('you-blocked-them');
  if (earlier?.status === 'accepted') throw refusal('already-friends');
  if (earlier?.requesterId === requesterId && !mayAskAgain(earlier, now)) {
    throw refusal('already-requested');
  }
  // They asked first.
  if (earlier?.status === 'pending') {
    tx.update(ref, { status: 'accepted' });
    return 'accepted';
  }

  const allowance = await requireAllowance(tx, {
    rate: 'friendRequests',
    holderId: requesterId,
    now,
  });
  allowance.spend();
  tx.set(ref, {
    id: ref.id,
    requesterId,
    addresseeId,
    userIds: [requesterId, addresseeId],
    requester,
    addressee,
    status: 'pending',
    createdAt: now,
  });
  return 'pending';
}

export function addFriend({ push, now }: Context): Callable {
  return callable('addFriend', async ({ code }, caller) => {
    const otherId = await lookUpCode({ kind: 'friend', code, userId: caller.id, now: now() });
    if (otherId === caller.id) throw refusal('own-code');

    const { sender, displayName, status } = await transact(async (tx) => {
      const sender = await requireProfile(tx, caller.id);
      const [other] = await read(tx, docs.profile(otherId));
      if (!other) throw refusal('code-not-found');
      const status = await ask(tx, sender, personOf(other), now());
      return { sender, displayName: other.displayName, status };
    });

    const kind = status === 'accepted' ? 'friend-accepted' : 'friend-request';
    await notify(push, [otherId], { kind, ...fromPerson(sender) });
    return { displayName, status };
  });
}

export function answerFriendRequest({ push }: Context): Callable {
  return callable('answerFriendRequest', async ({ userId, accept }, caller) => {
    const status = accept ? 'accepted' : 'declined';
    const answered = await transact(async (tx) => {
      const ref = docs.friendship(caller.id, userId);
      const [request] = await read(tx, ref);
      if (request?.addresseeId !== caller.id) throw refusal('request-gone');
      if (request.status === status) return null;
      if (request.status !== 'pending') throw refusal('request-gone');
      tx.update(ref, { status });
      return request;
    });

    if (answered && accept) {
      await notify(push, [userId], { kind: 'friend-accepted', ...fromPerson(answered.addressee) });
    }
    return null;
  });
}

export function removeFriend(): Callable {
  return callable('removeFriend', async ({ userId }, caller) => {
    await endFriendship(caller.id, userId);
    return null;
  });
}
