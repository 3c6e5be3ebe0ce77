import { DAY, HOUR, MINUTE } from '@domain/durations';

import { inTurn } from '../../dev/emulators/guests';
import { planRequest } from '../../dev/emulators/planning';
import { serverInProcess } from '../support/in-process';
import { refusalOf } from '../support/refusals';

const { clock, newPerson, planForTwo } = serverInProcess({ startsAt: '2027-01-11T00:00Z' });

/** What `attempt` is told a moment before the wait is over, and then as it ends. */
async function answersAround(wait, attempt) {
  clock.now += wait - 1;
  const early = await refusalOf(attempt());
  clock.now += 1;
  return [early, await refusalOf(attempt())];
}

test('ten wrong codes lock a person out for ten minutes', async () => {
  const maya = await newPerson('Maya');
  const guess = () => maya.call('joinPlan', { code: '000000' });
  expect(await inTurn(10, () => refusalOf(guess()))).toEqual(Array(10).fill('code-not-found'));
  expect(await answersAround(10 * MINUTE, guess)).toEqual([
    'too-many-wrong-codes',
    'code-not-found',
  ]);
});

test('guesses made at the same moment all count', async () => {
  const maya = await newPerson('Maya');
  const guess = () => refusalOf(maya.call('joinPlan', { code: '000000' }));
  await inTurn(9, guess);
  const answers = await Promise.all([guess(), guess()]);
  expect(answers.sort()).toEqual(['code-not-found', 'too-many-wrong-codes']);
});

test('a person can start thirty plans a day', async () => {
  const maya = await newPerson('Maya');
  const create = () => maya.call('createPlan', planRequest({ activityTypes: ['winery'] }));
  await inTurn(30, create);
  expect(await answersAround(DAY, create)).toEqual(['too-many-plans', null]);
});

test('a person can send thirty friend requests a day, withdrawn ones included', async () => {
  const [maya, theo] = [await newPerson('Maya'), await newPerson('Theo')];
  const askAndWithdraw = async () => {
    await maya.call('addFriend', { code: theo.inviteCode });
    await maya.call('removeFriend', { userId: theo.userId });
  };
  await inTurn(30, askAndWithdraw);
  expect(await answersAround(DAY, askAndWithdraw)).toEqual(['too-many-requests', null]);
});

test('a declined request can be sent again after thirty days', async () => {
  const [maya, theo] = [await newPerson('Maya'), await newPerson('Theo')];
  const ask = () => maya.call('addFriend', { code: theo.inviteCode });
  await ask();
  await theo.call('answerFriendRequest', { userId: maya.userId, accept: false });
  expect(await answersAround(30 * DAY, ask)).toEqual(['already-requested', null]);
});

test("a plan's members can be reminded once an hour", async () => {
  const { plan, maya } = await planForTwo();
  const remind = () => maya.call('remindMembers', { planId: plan.id });
  await remind();
  expect(await answersAround(HOUR, remind)).toEqual(['reminded-recently', null]);
});

describe('after twenty date changes', () => {
  const LATEST = '2027-02-20T19:30';
  let update;

  beforeEach(async () => {
    const { plan, maya } = await planForTwo({ activityTypes: ['winery'] });
    update = (changes) => maya.call('updatePlan', { planId: plan.id, ...changes });
    for (let minute = 11; minute <= 30; minute += 1) {
      await update({ scheduledFor: `2027-02-20T19:${minute}` });
    }
  });

  test('the next has to wait a day', async () => {
    const clear = () => update({ scheduledFor: null });
    expect(await answersAround(DAY, clear)).toEqual(['too-many-date-changes', null]);
  });

  test('the title can still be changed', async () => {
    expect(await refusalOf(update({ title: 'Tasting', scheduledFor: LATEST }))).toBeNull();
  });
});
