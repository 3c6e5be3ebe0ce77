import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { allLike, allPassEverything, planWith, readPlan, swipe } from '../support/plans';
import { invitesOf, plansOf, readMember } from '../support/reading';
import { firstSentTo } from '../support/sends';
import { see, tap } from './support/hands';
import { confirmPlanOption } from './support/journeys';
import { openDeck, openLobby } from './support/phone';
import { expectStored, townPlan } from './support/town';

const NO_PLANS = "No plans yet. Start one or join a friend's.";
const SMALL_DECK = { radiusKm: 0.5 };

async function theoSwiping() {
  const group = await townPlan(2);
  await openDeck(group.theo, group.plan);
  await see('Like');
  return { ...group, planId: group.plan.id };
}

/** Maya has passed all three cards. Theo liked the first and passed the rest. */
async function finishedWithoutMatch() {
  const group = await townPlan(2, SMALL_DECK);
  const { plan, maya, theo } = group;
  await swipe(theo, plan, 'like', plan.placeIds[0]);
  await swipe(theo, plan, 'pass', ...plan.placeIds.slice(1));
  await allPassEverything([maya], plan);
  await openDeck(maya, plan);
  await see('No match this time');
  return group;
}

test('removing the one who held out makes the match', async () => {
  const { plan, maya, theo } = await townPlan(3);
  await allLike([maya, theo], plan);
  await openLobby(maya, plan);

  await tap('Remove Jun');
  await see(/^Their swipes go too/);
  await tap('Remove');

  await see("It's a match");
});

test('the organizer closes a plan', async () => {
  const { plan, maya } = await townPlan(2);
  await openLobby(maya, plan);

  await confirmPlanOption('Close plan');

  await see('This plan was closed');
});

test('the organizer deletes a plan for everyone', async () => {
  const { plan, maya, theo } = await townPlan(2);
  await openLobby(maya, plan);

  await confirmPlanOption('Delete plan');

  await see(NO_PLANS);
  expect(await plansOf(theo)).toEqual([]);
});

test('a member leaves a plan', async () => {
  const { plan, maya, theo } = await townPlan(2);
  await openLobby(theo, plan);

  await confirmPlanOption('Leave plan');

  await see(NO_PLANS);
  expect((await readPlan(maya, plan)).memberIds).toEqual([maya.userId]);
});

test('someone removed while swiping is told so', async () => {
  const { planId, maya, theo } = await theoSwiping();

  await maya.call('removeMember', { planId, userId: theo.userId });

  await see('You were removed from this plan');
});

test('someone whose plan is deleted while they swipe is told so', async () => {
  const { planId, maya } = await theoSwiping();

  await maya.call('deletePlan', { planId });

  await see('This plan was deleted');
});

test('someone whose plan is closed while they swipe is told so', async () => {
  const { planId, maya } = await theoSwiping();

  await maya.call('closePlan', { planId });

  await see('This plan was closed');
});

test('waiting for a third person keeps two from matching', async () => {
  const { plan, maya, members } = await townPlan(2);
  await openLobby(maya, plan);
  await tap('Wait for more people');
  await see('2 of 3 are in');

  await allLike(members, plan);

  expect((await readPlan(maya, plan)).status).toBe('open');
});

test("the QR code holds the plan's link", async () => {
  const { plan, maya } = await townPlan(1);
  await openLobby(maya, plan);

  await tap('QR code');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`yeswhere://join/${plan.code}`);
});

describe('a finished deck', () => {
  async function waitingOnJun() {
    const group = await townPlan(3, SMALL_DECK);
    const { plan, maya, theo } = group;
    for (const person of [maya, theo]) await swipe(person, plan, 'like', ...plan.placeIds);
    await openDeck(maya, plan);
    await see('Jun, 0 of 3 swiped');
    return group;
  }

  test('reminds whoever is still swiping', async () => {
    const { jun } = await waitingOnJun();

    await tap('Remind');

    expect(await firstSentTo(jun, 'nudge')).toMatchObject({ fromName: 'Maya' });
  });

  test('refuses a second reminder within the hour', async () => {
    await waitingOnJun();
    await tap('Remind');
    await see('Reminder sent.');

    await tap('Remind');

    await see('They were reminded less than an hour ago.');
  });

  test('lets the organizer go on without them', async () => {
    await waitingOnJun();

    await tap('Go on without them');
    await tap('Go on');

    await see('You both said yes');
  });
});

describe('a second look', () => {
  test('can make the match', async () => {
    await finishedWithoutMatch();
    await tap('Look again at my passes');

    await tap('Like');

    await see("It's a match");
  });

  test('does not move the progress that others see', async () => {
    const { plan, maya, theo } = await finishedWithoutMatch();
    await tap('Look again at my passes');

    await tap('Pass');
    await tap('Like');

    await expectStored(maya, plan, [{ liked: false }, { liked: true }, { liked: false }]);
    expect(await readMember(theo, plan, maya)).toMatchObject({
      swipedCount: 3,
      finishedDeck: true,
    });
  });

  test('can take back a like on its last card', async () => {
    const { plan, maya } = await finishedWithoutMatch();
    await tap('Look again at my passes');
    for (const answer of ['Pass', 'Pass', 'Like']) await tap(answer);
    await expectStored(maya, plan, [{}, {}, { liked: true }]);

    await tap('Undo');

    await expectStored(maya, plan, [{}, {}, { liked: false }]);
  });

  test('restores the pass on undo', async () => {
    const { plan, maya } = await finishedWithoutMatch();
    await tap('Look again at my passes');
    await tap('Pass');
    await tap('Like');
    await expectStored(maya, plan, [{ liked: false }, { liked: true }, { liked: false }]);

    await tap('Undo');

    await expectStored(maya, plan, [{ liked: false }, { liked: false }, { liked: false }]);
  });
});

test('New round opens a fresh lobby and invites the same people', async () => {
  const { plan, maya, theo } = await planWith(2);
  await allPassEverything([maya, theo], plan);
  const phone = await openDeck(maya, plan);

  await tap('New round');

  await see('Start swiping');
  const [invite] = await invitesOf(theo);
  expect(phone.path()).toBe(`/plans/${invite.planId}`);
});

test('New round says so when every place in range has been seen', async () => {
  await finishedWithoutMatch();

  await tap('New round');

  await see(/^You've seen every place in range/);
});
