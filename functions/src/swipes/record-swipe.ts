import { FieldValue } from 'firebase-admin/firestore';

import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import { docs, read, transact } from '../database';
import { refusal } from '../refusal';
import { judgeBatch } from './judge-batch';

export function recordSwipe({ now }: Context): Callable {
  return callable('recordSwipe', ({ planId, operations }, caller) =>
    transact(async (tx) => {
      // Only a place liked in this batch can match, so one round trip fetches all that is needed.
      const likedIds = [
        ...new Set(operations.filter(({ action }) => action === 'like').map((op) => op.placeId)),
      ];
      const [plan, log, ...tallies] = await read(
        tx,
        docs.plan(planId),
        docs.swipes(planId, caller.id),
        ...likedIds.map((placeId) => docs.tally(planId, placeId)),
      );
      if (!plan || !log) throw refusal('not-a-member');
      // The reply to this batch was lost. It was saved, even if the plan has ended since.
      if (operations.every(({ id }) => log.operationIds.includes(id))) return { result: 'saved' };
      if (plan.status !== 'open') return { result: 'ended' };

      const likes = new Map(likedIds.map((id, index) => [id, tallies[index]?.likerIds ?? []]));
      const outcome = judgeBatch({ plan, log, likes }, operations, now());

      tx.set(docs.swipes(planId, caller.id), outcome.log);
      for (const [placeId, likerIds] of outcome.gained) {
        tx.set(docs.tally(planId, placeId), { likerIds });
      }
      for (const placeId of outcome.lost) {
        tx.update(docs.tally(planId, placeId), { likerIds: FieldValue.arrayRemove(caller.id) });
      }
      if (outcome.progress) tx.update(docs.member(planId, caller.id), outcome.progress);
      if (outcome.planChanges) tx.update(docs.plan(planId), outcome.planChanges);
      return { result: 'saved' };
    }),
  );
}
