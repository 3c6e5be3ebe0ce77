import { documentsNaming } from '../support/admin';
import { newPerson } from '../support/people';
import { allLike, allPassEverything, join, planWith, readPlan, swipe } from '../support/plans';
import { readMember } from '../support/reading';
import { refusalOf } from '../support/refusals';
import { firstSentTo } from '../support/sends';

const leave = (member, plan) => member.call('leavePlan', { planId: plan.id });
const remove = (organizer, plan, { userId }) =>
  organizer.call('removeMember', { planId: plan.id, userId });
const waitFor = (organizer, plan, count) =>
  organizer.call('setWaitFor', { planId: plan.id, waitFor: count });
const goOnWithout = (organizer, plan, ...people) =>
  organizer.call('goOnWithout', { planId: plan.id, userIds: people.map(({ userId }) => userId) });

describe('leaving', () => {
  test('when the hold-out leaves, the earliest place that the rest like is the match', async () => {
    const { plan, maya, theo, jun } = await planWith(3);
    await allLike([maya, theo], plan, plan.placeIds[9]);
    await allLike([maya, theo], plan, plan.placeIds[3]);
    await leave(jun, plan);
    expect((await readPlan(maya, plan)).matchedPlaceId).toBe(plan.placeIds[3]);
  });

  test('the one member who remains gets no match', async () => {
    const { plan, maya, theo } = await planWith(2);
    await allLike([maya], plan);
    await leave(theo, plan);
    expect((await readPlan(maya, plan)).status).toBe('open');
  });

  test('likes from before leaving do not count after coming back', async () => {
    const { plan, maya, theo } = await planWith(2);
    await allLike([theo], plan);
    await leave(theo, plan);
    await join(plan, theo);
    await allLike([maya], plan);
    expect((await readPlan(maya, plan)).status).toBe('open');
  });

  test('a match stands', async () => {
    const { plan, members, maya, theo } = await planWith(2);
    await allLike(members, plan);
    await leave(theo, plan);
    expect(await readPlan(maya, plan)).toMatchObject({
      status: 'matched',
      memberIds: [maya.userId],
    });
  });

  test('a matched plan keeps nothing of someone who has left', async () => {
    const { plan, members, theo } = await planWith(2);
    await allLike(members, plan);
    await firstSentTo(theo, 'match');
    await leave(theo, plan);
    const traces = await documentsNaming(theo.userId);
    expect(traces.filter((path) => path.includes(plan.id))).toEqual([]);
  });

  test("the organizer's plan passes to the longest-standing member", async () => {
    const { plan, maya, theo, jun } = await planWith(3);
    await leave(maya, plan);
    expect((await readPlan(jun, plan)).ownerId).toBe(theo.userId);
    expect((await readMember(jun, plan, theo)).role).toBe('owner');
  });

  test('the plan goes with its last member', async () => {
    const { plan, maya } = await planWith(1);
    await swipe(maya, plan, 'like', plan.placeIds[0]);
    await leave(maya, plan);
    expect(await documentsNaming(plan.id)).toEqual([]);
  });

  test('leaving twice is no error', async () => {
    const { plan, theo } = await planWith(2);
    await leave(theo, plan);
    expect(await refusalOf(leave(theo, plan))).toBeNull();
  });
});

describe('removing', () => {
  test('removing the hold-out makes the match', async () => {
    const { plan, maya, theo, jun } = await planWith(3);
    await allLike([maya, theo], plan);
    await remove(maya, plan, jun);
    expect((await readPlan(maya, plan)).status).toBe('matched');
  });

  test('a removed member can swipe no more', async () => {
    const { plan, maya, theo } = await planWith(2);
    await remove(maya, plan, theo);
    expect(await refusalOf(allLike([theo], plan))).toBe('not-a-member');
  });

  test('the organizer cannot remove themselves', async () => {
    const { plan, maya } = await planWith(1);
    expect(await refusalOf(remove(maya, plan, maya))).toBe('bad-input');
  });
});

describe('waiting for more people', () => {
  async function twoAgreeWhileWaitingForThree() {
    const group = await planWith(2);
    await waitFor(group.maya, group.plan, 3);
    await allLike(group.members, group.plan);
    return group;
  }

  test('two early members do not end a plan meant for three', async () => {
    const { plan, maya } = await twoAgreeWhileWaitingForThree();
    expect((await readPlan(maya, plan)).status).toBe('open');
  });

  test("the third person's like makes the match", async () => {
    const { plan, maya } = await twoAgreeWhileWaitingForThree();
    const noor = await newPerson('Noor');
    await join(plan, noor);
    await allLike([noor], plan);
    expect((await readPlan(maya, plan)).status).toBe('matched');
  });

  test('lowering the number checks for a match', async () => {
    const { plan, maya } = await twoAgreeWhileWaitingForThree();
    await waitFor(maya, plan, 2);
    expect((await readPlan(maya, plan)).status).toBe('matched');
  });

  test('going on without them stops the wait', async () => {
    const { plan, maya } = await twoAgreeWhileWaitingForThree();
    await goOnWithout(maya, plan);
    expect((await readPlan(maya, plan)).status).toBe('matched');
  });

  test('a complete group does not wait for someone who has left', async () => {
    const { plan, maya, theo, jun } = await planWith(3);
    await waitFor(maya, plan, 3);
    await allLike([maya, theo], plan);
    await leave(jun, plan);
    expect((await readPlan(maya, plan)).status).toBe('matched');
  });

  test('a group that is still gathering keeps its number when someone leaves', async () => {
    const { plan, maya, jun } = await planWith(3);
    await waitFor(maya, plan, 6);
    await leave(jun, plan);
    expect((await readPlan(maya, plan)).waitFor).toBe(6);
  });
});

describe('going on without slow members', () => {
  test('only those named are removed', async () => {
    const { plan, maya, theo, jun } = await planWith(3);
    await goOnWithout(maya, plan, jun);
    expect((await readPlan(maya, plan)).memberIds).toEqual([maya.userId, theo.userId]);
  });

  test('someone who has finished in the meantime stays', async () => {
    const { plan, maya, theo } = await planWith(2);
    await allPassEverything([theo], plan);
    await goOnWithout(maya, plan, theo);
    expect((await readPlan(maya, plan)).memberIds).toContain(theo.userId);
  });
});
