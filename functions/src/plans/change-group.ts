import { limits } from '@domain/limits';
import { othersStillSwiping } from '@domain/plan';

import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import { transact } from '../database';
import { refusal } from '../refusal';
import { readAsOrganizer, requireOpen } from './access';
import { leave, regroup } from './regroup';

export function leavePlan({ now }: Context): Callable {
  return callable('leavePlan', async ({ planId }, caller) => {
    await leave(planId, caller.id, now());
    return null;
  });
}

export function removeMember({ now }: Context): Callable {
  return callable('removeMember', ({ planId, userId }, caller) =>
    transact(async (tx) => {
      const plan = await readAsOrganizer(tx, planId, caller.id);
      if (userId === caller.id) throw refusal('bad-input');
      if (plan.memberIds.includes(userId)) await regroup(tx, plan, { removedIds: [userId] }, now());
      return null;
    }),
  );
}

export function goOnWithout({ now }: Context): Callable {
  return callable('goOnWithout', ({ planId, userIds }, caller) =>
    transact(async (tx) => {
      const plan = await readAsOrganizer(tx, planId, caller.id);
      requireOpen(plan);
      const stillSwiping = othersStillSwiping(plan, caller.id);
      const removedIds = stillSwiping.filter((id) => userIds.includes(id));
      await regroup(tx, plan, { removedIds, waitFor: limits.members.min }, now());
      return null;
    }),
  );
}

export function setWaitFor({ now }: Context): Callable {
  return callable('setWaitFor', ({ planId, waitFor }, caller) =>
    transact(async (tx) => {
      const plan = await readAsOrganizer(tx, planId, caller.id);
      requireOpen(plan);
      await regroup(tx, plan, { waitFor }, now());
      return null;
    }),
  );
}
