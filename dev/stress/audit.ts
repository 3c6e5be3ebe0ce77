import assert from 'node:assert';

import type { Plan } from '@domain/plan';
import type { SwipeLog } from '@domain/swipes';

import { docs, read, transact } from '../../functions/src/database';

const sorted = (ids: string[]): string => [...ids].sort().join();

function likersOf(placeId: string, logs: SwipeLog[]): string[] {
  return logs
    .filter(({ entries }) => entries.some((entry) => entry.placeId === placeId && entry.liked))
    .map(({ userId }) => userId);
}

/** Holds everything stored for a plan against its members' own swipes, and gives the plan. */
export function audit(planId: string): Promise<Plan> {
  return transact(async (tx) => {
    const [plan] = await read(tx, docs.plan(planId));
    assert(plan, 'The plan is gone.');
    const { memberIds, placeIds } = plan;
    const stored = await read(tx, ...memberIds.map((id) => docs.swipes(planId, id)));
    const members = await read(tx, ...memberIds.map((id) => docs.member(planId, id)));
    const tallies = await read(tx, ...placeIds.map((id) => docs.tally(planId, id)));

    const logs = stored.map((log, index) => {
      assert(log, 'A member has no list of swipes.');
      assert.strictEqual(members[index]?.swipedCount, log.entries.length, 'Progress is wrong.');
      const finished = log.entries.length === placeIds.length;
      assert.strictEqual(plan.finishedIds.includes(log.userId), finished, 'finishedIds is wrong.');
      return log;
    });
    placeIds.forEach((id, index) => {
      const tally = sorted(tallies[index]?.likerIds ?? []);
      assert.strictEqual(tally, sorted(likersOf(id, logs)), 'A tally is wrong.');
    });

    const unanimous = placeIds.filter((id) => likersOf(id, logs).length === memberIds.length);
    const expected = memberIds.length >= plan.waitFor ? sorted(unanimous) : '';
    assert.strictEqual(plan.matchedPlaceId ?? '', expected, 'A match is missed, doubled or false.');
    return plan;
  });
}
