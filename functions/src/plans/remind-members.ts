import { othersStillSwiping } from '@domain/plan';

import { requireProfile } from '../accounts/require-profile';
import { requireAllowance } from '../allowance';
import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import { transact } from '../database';
import { notify } from '../notifications/notify';
import { aboutPlan, fromPerson } from '../notifications/payload-parts';
import { readAsMember, requireOpen } from './access';

export function remindMembers({ push, now }: Context): Callable {
  return callable('remindMembers', async ({ planId }, caller) => {
    const { plan, sender, stillSwiping } = await transact(async (tx) => {
      const plan = await readAsMember(tx, planId, caller.id);
      requireOpen(plan);
      const sender = await requireProfile(tx, caller.id);
      const allowance = await requireAllowance(tx, {
        rate: 'reminders',
        holderId: planId,
        now: now(),
      });

      const stillSwiping = othersStillSwiping(plan, caller.id);
      if (stillSwiping.length > 0) allowance.spend();
      return { plan, sender, stillSwiping };
    });

    await notify(push, stillSwiping, { kind: 'nudge', ...aboutPlan(plan), ...fromPerson(sender) });
    return null;
  });
}
