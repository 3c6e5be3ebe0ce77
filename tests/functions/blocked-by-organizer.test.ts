import { inTurn } from '../../dev/emulators/guests';
import { befriend, block, invite } from '../support/friends';
import { newPerson } from '../support/people';
import { join, planWith } from '../support/plans';
import { invitesOf } from '../support/reading';
import { refusalOf } from '../support/refusals';

/** Maya organizes, and has blocked Noor, who is not in the plan. */
async function planAndBlocked(size = 1) {
  const group = await planWith(size);
  const noor = await newPerson('Noor');
  await block(group.maya, noor);
  return { ...group, noor };
}

test.each(['previewPlan', 'joinPlan'])('%s does not find the code', async (name) => {
  const { plan, noor } = await planAndBlocked();
  expect(await refusalOf(noor.call(name, { code: plan.code }))).toBe('code-not-found');
});

test('they do not learn that the plan has ended', async () => {
  const { plan, maya, noor } = await planAndBlocked();
  await maya.call('closePlan', { planId: plan.id });
  expect(await refusalOf(join(plan, noor))).toBe('code-not-found');
});

test('each try counts as a wrong code, so the limit gives nothing away', async () => {
  const { plan, noor } = await planAndBlocked();
  await inTurn(10, () => refusalOf(join(plan, noor)));
  expect(await refusalOf(join(plan, noor))).toBe('too-many-wrong-codes');
});

test("another member's invite does not reach them", async () => {
  const { plan, theo, noor } = await planAndBlocked(2);
  await befriend(theo, noor);
  await invite(theo, plan, noor);
  expect(await invitesOf(noor)).toEqual([]);
});

test('they cannot follow the organizer into a new round', async () => {
  const { plan, maya, theo } = await planWith(2);
  await maya.call('closePlan', { planId: plan.id });
  await block(maya, theo);
  await maya.call('startNewRound', { planId: plan.id });
  expect(await refusalOf(theo.call('startNewRound', { planId: plan.id }))).toBe('code-not-found');
});

test('the code still leads them to a plan that they are in', async () => {
  const { plan, maya, theo } = await planWith(2);
  await block(maya, theo);
  expect(await theo.call('joinPlan', { code: plan.code })).toEqual({ planId: plan.id });
});
