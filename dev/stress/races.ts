import assert from 'node:assert';

import type { CallAnswer } from '@domain/calls';
import type { Plan } from '@domain/plan';

import { docs } from '../../functions/src/database';
import { inTurn, type Guest } from '../emulators/guests';
import { allLike, join, operation, readPlan, send, swipe } from '../emulators/planning';
import type { Race } from './run-race';

type SwipeAnswer = CallAnswer<'recordSwipe'> | string;

function countSaved(answers: SwipeAnswer[]): number {
  return answers.filter((answer) => typeof answer !== 'string' && answer.result === 'saved').length;
}

async function assertMatch(member: Guest, plan: Plan, placeId: string): Promise<void> {
  assert.strictEqual((await readPlan(member, plan)).matchedPlaceId, placeId);
}

async function assertSwipes(member: Guest, plan: Plan, ...expected: string[]): Promise<void> {
  const entries = (await docs.swipes(plan.id, member.userId).get()).data()?.entries ?? [];
  const stored = entries.map(({ liked, placeId }) => `${liked ? 'like' : 'pass'} ${placeId}`);
  assert.strictEqual(stored.sort().join(), expected.sort().join());
}

export const races: Race[] = [
  {
    name: 'two last likes make exactly one match',
    async run({ plan, here, maya, theo, jun, atOnce }) {
      await allLike([maya], plan, here);
      await atOnce(
        () => swipe(theo, plan, 'like', here),
        () => swipe(jun, plan, 'like', here),
      );
      await assertMatch(maya, plan, here);
    },
  },
  {
    name: 'twelve last likes make exactly one match',
    async run({ plan, here, maya, theo, jun, newGuest, atOnce }) {
      const guests = await inTurn(9, () => newGuest());
      await join(plan, ...guests);
      await atOnce(
        ...[maya, theo, jun, ...guests].map((each) => () => swipe(each, plan, 'like', here)),
      );
      await assertMatch(maya, plan, here);
    },
  },
  {
    name: 'members who finish together are all listed as finished',
    async run({ plan, maya, theo, jun, atOnce }) {
      await atOnce(
        ...[maya, theo, jun].map((each) => () => swipe(each, plan, 'pass', ...plan.placeIds)),
      );
      assert.strictEqual((await readPlan(maya, plan)).finishedIds.length, 3);
    },
  },
  {
    name: 'two places completing at once make exactly one match',
    async run({ plan, here, there, maya, theo, jun, atOnce }) {
      await allLike([maya, jun], plan, here);
      await allLike([maya, theo], plan, there);
      const answers = await atOnce(
        () => swipe(theo, plan, 'like', here),
        () => swipe(jun, plan, 'like', there),
      );
      assert.strictEqual(countSaved(answers), 1);
    },
  },
  {
    name: 'a last like against a join gives a match or a newcomer, never both',
    async run({ plan, here, maya, theo, jun, newGuest, atOnce }) {
      const noor = await newGuest();
      await allLike([maya, theo], plan, here);
      await atOnce(
        () => allLike([jun], plan, here),
        () => join(plan, noor),
      );
      const { status, memberIds } = await readPlan(maya, plan);
      assert.strictEqual(status, memberIds.includes(noor.userId) ? 'open' : 'matched');
    },
  },
  {
    name: 'a like against the hold-out leaving makes the match',
    async run({ plan, here, maya, theo, jun, atOnce }) {
      await allLike([maya], plan, here);
      await atOnce<unknown>(
        () => swipe(theo, plan, 'like', here),
        () => jun.call('leavePlan', { planId: plan.id }),
      );
      await assertMatch(maya, plan, here);
    },
  },
  {
    name: "a like against the liker's removal leaves nothing of the like",
    async run({ plan, here, maya, jun, atOnce }) {
      await allLike([maya], plan, here);
      await atOnce<unknown>(
        () => swipe(jun, plan, 'like', here),
        () => maya.call('removeMember', { planId: plan.id, userId: jun.userId }),
      );
      await assertSwipes(jun, plan);
    },
  },
  {
    name: 'of a last like and a close, only one takes effect',
    async run({ plan, here, maya, theo, jun, atOnce }) {
      await allLike([maya, theo], plan, here);
      const [, closing] = await atOnce<unknown>(
        () => swipe(jun, plan, 'like', here),
        () => maya.call('closePlan', { planId: plan.id }),
      );
      const { status } = await readPlan(maya, plan);
      assert.strictEqual(status, closing === 'plan-ended' ? 'matched' : 'closed');
    },
  },
  {
    name: 'a last like against an undo matches only if the undo came too late',
    async run({ plan, here, maya, theo, jun, atOnce }) {
      await allLike([maya, theo], plan, here);
      const answers = await atOnce(
        () => swipe(jun, plan, 'like', here),
        () => swipe(theo, plan, 'undo', here),
      );
      const { status } = await readPlan(maya, plan);
      assert.strictEqual(status, countSaved(answers) === 2 ? 'open' : 'matched');
    },
  },
  {
    name: 'a batch sent twice at once is stored once',
    async run({ plan, here, there, maya, atOnce }) {
      const batch = [operation('like', here), operation('pass', there)];
      await atOnce(
        () => send(maya, plan, batch),
        () => send(maya, plan, batch),
      );
      await assertSwipes(maya, plan, `like ${here}`, `pass ${there}`);
    },
  },
  {
    name: 'an old batch after a newer one does not bring an undone like back',
    async run({ plan, here, maya, theo, jun }) {
      await allLike([theo, jun], plan, here);
      const old = [operation('like', here)];
      await send(maya, plan, [...old, operation('undo', here)]);
      await send(maya, plan, old);
      await assertSwipes(maya, plan);
    },
  },
  {
    name: 'one person on two phones loses no swipe and counts once',
    async run({ plan, here, there, maya, theo, newGuest, atOnce }) {
      const tablet = await newGuest(maya.login);
      await allLike([theo], plan, here);
      await atOnce(
        () => swipe(maya, plan, 'like', here),
        () => swipe(tablet, plan, 'like', here, there),
      );
      await assertSwipes(maya, plan, `like ${here}`, `like ${there}`);
    },
  },
];
