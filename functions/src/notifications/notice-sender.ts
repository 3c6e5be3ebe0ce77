import { collections, docs, read, transact } from '../database';
import type { Clock, PushSender } from '../dependencies';

/** Leaves a notice for the person's phone to show. No push vendor is involved. */
export function createNoticeSender(now: Clock): PushSender {
  return {
    send: (userId, payload) =>
      transact(async (tx) => {
        const [profile] = await read(tx, docs.profile(userId));
        if (!profile) return;
        const ref = collections.notices(userId).doc();
        tx.create(ref, { id: ref.id, payload, createdAt: now() });
      }),
  };
}
