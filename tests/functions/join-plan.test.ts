import { inTurn } from '../../dev/emulators/guests';
import { newLogin, newPerson, signedIn } from '../support/people';
import { allLike, join, planWith, readPlan, swipe } from '../support/plans';
import { readSwipes } from '../support/reading';
import { refusalOf } from '../support/refusals';

// No real code has a zero in it.
const WRONG = { code: '000000' };

async function planAndOutsider(size = 1) {
  return { ...(await planWith(size)), noor: await newPerson('Noor') };
}

test.each([
  ['in lower case', (code) => code.toLowerCase()],
  ['with spaces and a hyphen', (code) => ` ${code.slice(0, 3)} - ${code.slice(3)}`],
  ['as the whole shared message', (code) => `Join me with code ${code}: yeswhere://join/${code}`],
])('a code works %s', async (_how, write) => {
  const { plan, maya, noor } = await planAndOutsider();
  await noor.call('joinPlan', { code: write(plan.code) });
  expect((await readPlan(maya, plan)).memberIds).toEqual([maya.userId, noor.userId]);
});

test('a newcomer starts with an empty list of swipes', async () => {
  const { plan, theo } = await planWith(2);
  expect(await readSwipes(theo, plan)).toEqual([]);
});

test('a double tap makes one membership', async () => {
  const { plan, maya, noor } = await planAndOutsider();
  await Promise.all([join(plan, noor), join(plan, noor)]);
  expect((await readPlan(maya, plan)).memberIds).toEqual([maya.userId, noor.userId]);
});

test('a member who joins again keeps their swipes', async () => {
  const { plan, theo } = await planWith(2);
  await swipe(theo, plan, 'like', plan.placeIds[0]);
  await join(plan, theo);
  expect(await readSwipes(theo, plan)).toHaveLength(1);
});

test('a thirteenth person is told that the plan is full', async () => {
  const { plan, noor } = await planAndOutsider(12);
  expect(await refusalOf(join(plan, noor))).toBe('plan-full');
});

test('a member of a full plan who joins again is led to it', async () => {
  const { plan, theo } = await planWith(12);
  expect(await theo.call('joinPlan', { code: plan.code })).toEqual({ planId: plan.id });
});

test('a preview shows the plan and its people, organizer first', async () => {
  const { plan, noor } = await planAndOutsider(2);
  expect(await noor.call('previewPlan', { code: plan.code })).toMatchObject({
    title: 'Friday dinner',
    deckSize: 60,
    people: [{ displayName: 'Maya' }, { displayName: 'Theo' }],
    joinedPlanId: null,
  });
});

test("a preview shows no one's progress", async () => {
  const { plan, maya, noor } = await planAndOutsider();
  const { people } = await noor.call('previewPlan', { code: plan.code });
  expect(people).toEqual([{ userId: maya.userId, displayName: 'Maya', avatarUrl: null }]);
});

test('a preview tells a member that they are in already', async () => {
  const { plan, maya } = await planWith(1);
  expect((await maya.call('previewPlan', { code: plan.code })).joinedPlanId).toBe(plan.id);
});

test('right codes do not count as wrong ones', async () => {
  const { plan, noor } = await planAndOutsider();
  await inTurn(10, () => noor.call('previewPlan', { code: plan.code }));
  expect(await refusalOf(join(plan, noor))).toBeNull();
});

describe.each(['previewPlan', 'joinPlan'])('%s', (name) => {
  const tryCode = (person, { code }) => refusalOf(person.call(name, { code }));

  test('refuses an unknown code', async () => {
    expect(await tryCode(await newPerson('Noor'), WRONG)).toBe('code-not-found');
  });

  test('says that a closed plan has ended', async () => {
    const { plan, maya, noor } = await planAndOutsider();
    await maya.call('closePlan', { planId: plan.id });
    expect(await tryCode(noor, plan)).toBe('plan-ended');
  });

  test('says that a matched plan has ended', async () => {
    const { plan, members, noor } = await planAndOutsider(2);
    await allLike(members, plan);
    expect(await tryCode(noor, plan)).toBe('plan-ended');
  });

  test('refuses someone who was removed', async () => {
    const { plan, maya, theo } = await planWith(2);
    await maya.call('removeMember', { planId: plan.id, userId: theo.userId });
    expect(await tryCode(theo, plan)).toBe('removed');
  });

  test('refuses someone without a profile', async () => {
    const { plan } = await planWith(1);
    expect(await tryCode(await signedIn(newLogin('Noor')), plan)).toBe('no-profile');
  });

  test('refuses even the right code after ten wrong ones', async () => {
    const { plan, noor } = await planAndOutsider();
    await inTurn(10, () => tryCode(noor, WRONG));
    expect(await tryCode(noor, plan)).toBe('too-many-wrong-codes');
  });
});
