import { block } from '../support/friends';
import { allLike, allPassEverything, planWith, readPlan } from '../support/plans';
import { invitesOf } from '../support/reading';
import { refusalOf } from '../support/refusals';
import { sentTo } from '../support/sends';

const close = (organizer, plan) => organizer.call('closePlan', { planId: plan.id });

async function newRound(member, plan) {
  const { planId } = await member.call('startNewRound', { planId: plan.id });
  return readPlan(member, { id: planId });
}

async function closedPlan(size, choices) {
  const group = await planWith(size, choices);
  await close(group.maya, group.plan);
  return group;
}

const distinctPlaces = (...rounds) => new Set(rounds.flatMap(({ placeIds }) => placeIds)).size;

test('a new round has the same settings', async () => {
  const choices = { title: 'Drinks', activityTypes: ['bar', 'cafe'], radiusKm: 5 };
  const { plan, maya } = await closedPlan(1, choices);
  expect(await newRound(maya, plan)).toMatchObject({ ...choices, centerLat: plan.centerLat });
});

test('whoever starts it organizes it', async () => {
  const { plan, theo } = await closedPlan(2);
  expect(await newRound(theo, plan)).toMatchObject({
    ownerId: theo.userId,
    memberIds: [theo.userId],
  });
});

test('it waits for as many people as the last round had', async () => {
  const { plan, maya } = await closedPlan(3);
  expect((await newRound(maya, plan)).waitFor).toBe(3);
});

test('it invites the same people, friends or not', async () => {
  const { plan, maya, theo } = await closedPlan(2);
  const round = await newRound(maya, plan);
  expect(await invitesOf(theo)).toMatchObject([{ planId: round.id, status: 'sent' }]);
  expect(await sentTo(theo, 'invite')).toMatchObject([{ planCode: round.code }]);
});

test('it invites nobody across a block, in either direction', async () => {
  const { plan, maya, theo, jun, priya } = await closedPlan(4);
  await block(theo, maya);
  await block(maya, jun);
  expect((await newRound(maya, plan)).invitedIds).toEqual([priya.userId]);
});

test.each(['first', 'second'])(
  'a third round started from the %s repeats no place',
  async (from) => {
    const { plan: first, maya } = await closedPlan(1, { radiusKm: 25 });
    const second = await newRound(maya, first);
    await close(maya, second);
    const third = await newRound(maya, { first, second }[from]);
    expect(distinctPlaces(first, second, third)).toBe(180);
  },
);

test.each([
  ['first', 'second'],
  ['second', 'first'],
])('a third round started from the %s is joined from the %s', async (startedFrom, joinedFrom) => {
  const { plan: first, maya, theo } = await closedPlan(2, { radiusKm: 25 });
  const second = await newRound(maya, first);
  await newRound(theo, first);
  await close(maya, second);
  const rounds = { first, second };
  const third = await newRound(maya, rounds[startedFrom]);
  expect((await newRound(theo, rounds[joinedFrom])).id).toBe(third.id);
});

test('it is refused once every place has been seen', async () => {
  const { plan, maya } = await closedPlan(1, { radiusKm: 0.5 });
  expect(await refusalOf(newRound(maya, plan))).toBe('no-new-places');
});

test('it is refused while someone is still swiping', async () => {
  const { plan, maya } = await planWith(2);
  await allPassEverything([maya], plan);
  expect(await refusalOf(newRound(maya, plan))).toBe('plan-still-open');
});

test.each([
  ['a match', allLike],
  ['everyone finishing without one', allPassEverything],
])('it can follow %s', async (_ending, finish) => {
  const { plan, members, maya } = await planWith(2);
  await finish(members, plan);
  const round = await newRound(maya, plan);
  expect((await readPlan(maya, plan)).nextPlanId).toBe(round.id);
});

test('two members who start one at the same moment end up in the same round', async () => {
  const { plan, maya, theo } = await closedPlan(2);
  const [hers, his] = await Promise.all([newRound(maya, plan), newRound(theo, plan)]);
  expect(hers.id).toBe(his.id);
});
