import { documentsNaming } from '../support/admin';
import { invitedFriend } from '../support/friends';
import { allLike, planWith, readPlan } from '../support/plans';
import { refusalOf } from '../support/refusals';
import { firstSentTo } from '../support/sends';

/** A notice belongs to the person it was sent to, whose phone deletes it. */
async function remainsOf(plan) {
  return (await documentsNaming(plan.id)).filter((path) => !path.includes('/notices/'));
}

test('a closed plan moves from Plans to Past', async () => {
  const { plan, maya } = await planWith(1);
  await maya.call('closePlan', { planId: plan.id });
  expect(await readPlan(maya, plan)).toMatchObject({
    status: 'closed',
    endedAt: expect.any(Number),
    listedUntil: 0,
  });
});

test('closing twice is no error', async () => {
  const { plan, maya } = await planWith(1);
  await maya.call('closePlan', { planId: plan.id });
  expect(await refusalOf(maya.call('closePlan', { planId: plan.id }))).toBeNull();
});

test('a matched plan cannot be closed', async () => {
  const { plan, members, maya } = await planWith(2);
  await allLike(members, plan);
  expect(await refusalOf(maya.call('closePlan', { planId: plan.id }))).toBe('plan-ended');
});

test('deleting an open plan leaves nothing of it', async () => {
  const { plan, maya, theo } = await invitedFriend(2);
  await allLike([theo], plan);
  await maya.call('remindMembers', { planId: plan.id });
  await maya.call('deletePlan', { planId: plan.id });
  expect(await remainsOf(plan)).toEqual([]);
});

test('deleting a matched plan leaves nothing of it', async () => {
  const { plan, members, maya } = await planWith(2);
  await allLike(members, plan);
  await firstSentTo(maya, 'match');
  await maya.call('deletePlan', { planId: plan.id });
  expect(await remainsOf(plan)).toEqual([]);
});
