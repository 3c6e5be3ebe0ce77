import { FieldValue } from 'firebase-admin/firestore';

import type { Payload } from '@domain/notices';

import { docs, read, transact } from '../database';
import type { PushSender } from '../dependencies';
import { notify } from '../notifications/notify';

type News = {
  /** The same for every delivery of the same news. */
  key: string;
  userIds: string[];
  payload: Payload & { planId: string };
};

/** Marks the members as told, and gives those who had not been. */
function claim({ key, userIds, payload: { planId } }: News): Promise<string[]> {
  return transact(async (tx) => {
    const refs = userIds.map((userId) => docs.told(planId, userId));
    const [plan, ...told] = await read(tx, docs.plan(planId), ...refs);
    const untold = userIds.filter(
      (userId, index) => plan?.memberIds.includes(userId) && !told[index]?.keys.includes(key),
    );
    for (const userId of untold) {
      tx.set(docs.told(planId, userId), { keys: FieldValue.arrayUnion(key) }, { merge: true });
    }
    return untold;
  });
}

/** Tells each member once, however often the trigger is delivered. */
export async function announce(push: PushSender, news: News): Promise<void> {
  const { key, payload } = news;
  const sends = (await claim(news)).map(async (userId) => {
    try {
      await notify(push, [userId], payload);
    } catch (error) {
      // Lets the trigger's retry tell this member.
      await docs.told(payload.planId, userId).update({ keys: FieldValue.arrayRemove(key) });
      throw error;
    }
  });
  // A function loses its CPU once it fails, so every send ends before any failure is thrown.
  await Promise.allSettled(sends);
  await Promise.all(sends);
}
