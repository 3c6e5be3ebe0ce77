import { planInviteSchema } from '@domain/friends';

import { exhaust } from '../support/admin';
import { eventually } from '../support/eventually';
import { askToBeFriends, block, invite, invitedFriend } from '../support/friends';
import { newPerson } from '../support/people';
import { allLike, join, newPlan, planWith, readPlan } from '../support/plans';
import { invitesOf } from '../support/reading';
import { refusalOf } from '../support/refusals';
import { sentTo } from '../support/sends';

test('an invite carries the plan and who sent it', async () => {
  const { plan, noor } = await invitedFriend();
  expect(planInviteSchema.array().parse(await invitesOf(noor))).toMatchObject([
    { planTitle: plan.title, planCode: plan.code, from: { displayName: 'Maya' }, status: 'sent' },
  ]);
});

test('inviting twice notifies once', async () => {
  const { plan, maya, noor } = await invitedFriend();
  await invite(maya, plan, noor);
  expect(await sentTo(noor, 'invite')).toMatchObject([{ planCode: plan.code, fromName: 'Maya' }]);
});

test('joining settles the invite', async () => {
  const { plan, noor } = await invitedFriend();
  await join(plan, noor);
  expect(await invitesOf(noor)).toMatchObject([{ status: 'joined' }]);
  expect((await readPlan(noor, plan)).invitedIds).toEqual([]);
});

test('ignoring an invite shows only to the one who ignored it', async () => {
  const { plan, maya, noor } = await invitedFriend();
  await noor.call('ignoreInvite', { planId: plan.id });
  expect(await invitesOf(noor)).toMatchObject([{ status: 'ignored' }]);
  expect((await readPlan(maya, plan)).invitedIds).toEqual([noor.userId]);
});

test("an invite follows the plan's title", async () => {
  const { plan, maya, noor } = await invitedFriend();
  await maya.call('updatePlan', { planId: plan.id, title: 'Saturday lunch' });
  expect(await invitesOf(noor)).toMatchObject([{ planTitle: 'Saturday lunch' }]);
});

test('someone who left can be invited back', async () => {
  const { plan, maya, noor } = await invitedFriend();
  await join(plan, noor);
  await noor.call('leavePlan', { planId: plan.id });
  await invite(maya, plan, noor);
  expect(await invitesOf(noor)).toMatchObject([{ status: 'sent' }]);
});

test('someone who was removed gets no invite', async () => {
  const { plan, maya, noor } = await invitedFriend();
  await join(plan, noor);
  await maya.call('removeMember', { planId: plan.id, userId: noor.userId });
  await invite(maya, plan, noor);
  expect(await invitesOf(noor)).toEqual([]);
});

test.each([
  ['the plan is closed', ({ plan, maya }) => maya.call('closePlan', { planId: plan.id })],
  ['the plan is matched', ({ plan, members }) => allLike(members, plan)],
  ['its sender is blocked', ({ maya, noor }) => block(noor, maya)],
  ['its sender blocks the friend', ({ maya, noor }) => block(maya, noor)],
])('an invite goes away when %s', async (_event, happen) => {
  const group = await invitedFriend(2);
  await happen(group);
  await eventually(async () => expect(await invitesOf(group.noor)).toEqual([]));
});

test('someone who has not accepted a friend request cannot be invited', async () => {
  const { plan, maya } = await planWith(1);
  const noor = await newPerson('Noor');
  await askToBeFriends(maya, noor);
  expect(await refusalOf(invite(maya, plan, noor))).toBe('not-friends');
});

test('a blocked person can send no invite, and is not told why', async () => {
  const { maya, noor } = await invitedFriend();
  const next = await newPlan(maya);
  await block(noor, maya);
  expect(await refusalOf(invite(maya, next, noor))).toBe('not-friends');
});

test('an invite past the daily limit is refused', async () => {
  const { maya, noor } = await invitedFriend();
  await exhaust(maya, 'invites');
  expect(await refusalOf(invite(maya, await newPlan(maya), noor))).toBe('too-many-invites');
});
