import { adminDb } from '../support/admin';
import { newPerson } from '../support/people';
import { allLike, join, operation, planWith, readPlan, send, swipe } from '../support/plans';
import { readMember, readSwipes } from '../support/reading';
import { refusalOf } from '../support/refusals';

describe('the match rule', () => {
  test('a place that every member likes is the match', async () => {
    const { plan, members, maya } = await planWith(3);
    await allLike(members, plan, plan.placeIds[4]);
    expect(await readPlan(maya, plan)).toMatchObject({
      status: 'matched',
      matchedPlaceId: plan.placeIds[4],
    });
  });

  test('two likes among three members make no match', async () => {
    const { plan, maya, theo } = await planWith(3);
    await allLike([maya, theo], plan);
    expect((await readPlan(maya, plan)).status).toBe('open');
  });

  test('an organizer alone makes no match', async () => {
    const { plan, maya } = await planWith(1);
    await allLike([maya], plan);
    expect((await readPlan(maya, plan)).status).toBe('open');
  });

  test('a newcomer has to like the place too', async () => {
    const { plan, maya, theo } = await planWith(2);
    await allLike([maya], plan);
    await join(plan, await newPerson('Noor'));
    await allLike([theo], plan);
    expect((await readPlan(maya, plan)).status).toBe('open');
  });

  test('of several places that qualify at once, the earliest in the deck wins', async () => {
    const { plan, maya, theo } = await planWith(2);
    const [, second, third] = plan.placeIds;
    await swipe(maya, plan, 'like', third, second);
    await swipe(theo, plan, 'like', third, second);
    expect((await readPlan(maya, plan)).matchedPlaceId).toBe(second);
  });

  test('an undone like does not count', async () => {
    const { plan, maya, theo } = await planWith(2);
    await allLike([maya], plan);
    await swipe(maya, plan, 'undo', plan.placeIds[0]);
    await allLike([theo], plan);
    expect((await readPlan(maya, plan)).status).toBe('open');
  });

  test('a like undone within its batch never matches', async () => {
    const { plan, maya, theo } = await planWith(2);
    const [first] = plan.placeIds;
    await allLike([maya], plan);
    await send(theo, plan, [operation('like', first), operation('undo', first)]);
    expect((await readPlan(maya, plan)).status).toBe('open');
  });
});

describe('recording', () => {
  test.each([
    [1, { activityTypes: ['winery'], radiusKm: 3 }],
    [2, { activityTypes: ['nightlife'], radiusKm: 2.5 }],
    [60, {}],
  ])('a deck of %i is swiped to its end', async (swipedCount, choices) => {
    const { plan, maya } = await planWith(1, choices);
    await swipe(maya, plan, 'pass', ...plan.placeIds);
    expect(await readMember(maya, plan, maya)).toMatchObject({ swipedCount, finishedDeck: true });
  });

  test('undoing the last card takes a member off the finished list', async () => {
    const { plan, maya } = await planWith(1);
    await swipe(maya, plan, 'pass', ...plan.placeIds);
    await swipe(maya, plan, 'undo', plan.placeIds.at(-1));
    expect((await readPlan(maya, plan)).finishedIds).toEqual([]);
  });

  test('a call that stopped short of the finished list is completed by its retry', async () => {
    const { plan, maya } = await planWith(1);
    const batch = plan.placeIds.map((placeId) => operation('pass', placeId));
    await send(maya, plan, batch);
    await adminDb.doc(`plans/${plan.id}`).update({ finishedIds: [] });
    await send(maya, plan, batch);
    expect((await readPlan(maya, plan)).finishedIds).toEqual([maya.userId]);
  });

  test('an operation on a place outside the deck is dropped, and the rest are saved', async () => {
    const { plan, maya } = await planWith(1);
    await swipe(maya, plan, 'like', 'node-0', plan.placeIds[0]);
    expect(await readSwipes(maya, plan)).toMatchObject([{ placeId: plan.placeIds[0] }]);
  });

  test('a swipe on a matched plan is answered with "ended" and not saved', async () => {
    const { plan, members, maya } = await planWith(2);
    await allLike(members, plan);
    expect(await swipe(maya, plan, 'like', plan.placeIds[1])).toEqual({ result: 'ended' });
    expect(await readSwipes(maya, plan)).toHaveLength(1);
  });

  test('the deciding like, sent again, is still answered with "saved"', async () => {
    const { plan, maya, theo } = await planWith(2);
    const deciding = [operation('like', plan.placeIds[0])];
    await allLike([maya], plan);
    await send(theo, plan, deciding);
    expect(await send(theo, plan, deciding)).toEqual({ result: 'saved' });
  });

  test('an outsider gets the same answer for a real plan as for a missing one', async () => {
    const { plan } = await planWith(1);
    const noor = await newPerson('Noor');
    expect(await refusalOf(allLike([noor], plan))).toBe('not-a-member');
    expect(await refusalOf(allLike([noor], { ...plan, id: 'missing' }))).toBe('not-a-member');
  });

  test('a batch over the limit is refused', async () => {
    const { plan, maya } = await planWith(1);
    const tooMany = Array(201).fill(plan.placeIds[0]);
    expect(await refusalOf(swipe(maya, plan, 'pass', ...tooMany))).toBe('bad-input');
  });
});

describe('what other members can see', () => {
  /** Which of the documents that members read were written to, even with the same values. */
  async function touchedBy(member, plan, action) {
    const shared = {
      plan: `plans/${plan.id}`,
      deck: `planPlaces/${plan.id}`,
      progress: `plans/${plan.id}/members/${member.userId}`,
    };
    const look = () => adminDb.getAll(...Object.values(shared).map((path) => adminDb.doc(path)));
    const before = await look();
    await swipe(member, plan, action, plan.placeIds[0]);
    const after = await look();
    return Object.keys(shared).filter(
      (_name, at) => !before[at].updateTime.isEqual(after[at].updateTime),
    );
  }

  test.each(['like', 'pass'])('a %s touches only the progress count', async (action) => {
    const { plan, theo } = await planWith(2);
    expect(await touchedBy(theo, plan, action)).toEqual(['progress']);
  });

  test.each(['like', 'pass'])('a %s on a second look touches nothing', async (action) => {
    const { plan, theo } = await planWith(2);
    await swipe(theo, plan, 'pass', ...plan.placeIds);
    expect(await touchedBy(theo, plan, action)).toEqual([]);
  });
});
