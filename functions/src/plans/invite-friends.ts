import { requireProfile } from '../accounts/require-profile';
import { requireAllowance } from '../allowance';
import { callable, type Callable } from '../callable';
import type { Context } from '../context';
import { docs, read, transact } from '../database';
import { requireFriends } from '../friends/relations';
import { without } from '../without';
import { readAsMember, requireOpen } from './access';
import { notifyInvited, storeInvites } from './invites';
import { requireRoom, shutOutOf } from './membership';

export function inviteFriends({ push, now }: Context): Callable {
  return callable('inviteFriends', async (input, caller) => {
    const sent = await transact(async (tx) => {
      const plan = await readAsMember(tx, input.planId, caller.id);
      requireOpen(plan);
      requireRoom(plan);

      const shutOutIds = await shutOutOf(tx, plan, input.userIds);
      const settledIds = [...plan.memberIds, ...plan.invitedIds, ...plan.removedIds, ...shutOutIds];
      const userIds = without([...new Set(input.userIds)], settledIds);
      if (userIds.length === 0) return null;

      const invitation = { plan, from: await requireProfile(tx, caller.id), userIds };
      await requireFriends(tx, caller.id, userIds);
      const allowance = await requireAllowance(tx, {
        rate: 'invites',
        holderId: caller.id,
        now: now(),
        uses: userIds.length,
      });

      allowance.spend();
      storeInvites(tx, invitation, now());
      tx.update(docs.plan(plan.id), { invitedIds: [...plan.invitedIds, ...userIds] });
      return invitation;
    });

    if (sent) await notifyInvited(push, sent);
    return null;
  });
}

export function ignoreInvite(): Callable {
  return callable('ignoreInvite', ({ planId }, caller) =>
    transact(async (tx) => {
      const ref = docs.invite(planId, caller.id);
      const [invite] = await read(tx, ref);
      if (invite?.status === 'sent') tx.update(ref, { status: 'ignored' });
      return null;
    }),
  );
}
