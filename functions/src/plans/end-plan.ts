import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import { docs, transact } from '../database';
import { readAsOrganizer, requireOpen } from './access';
import { erasePlan } from './erase-plan';

export function closePlan({ now }: Context): Callable {
  return callable('closePlan', ({ planId }, caller) =>
    transact(async (tx) => {
      const plan = await readAsOrganizer(tx, planId, caller.id);
      if (plan.status === 'closed') return null;
      requireOpen(plan);
      // Zero rather than now, so that it leaves Plans on a phone whose clock is behind.
      tx.update(docs.plan(planId), { status: 'closed', endedAt: now(), listedUntil: 0 });
      return null;
    }),
  );
}

export function deletePlan(): Callable {
  return callable('deletePlan', ({ planId }, caller) =>
    transact(async (tx) => {
      erasePlan(tx, await readAsOrganizer(tx, planId, caller.id));
      return null;
    }),
  );
}
