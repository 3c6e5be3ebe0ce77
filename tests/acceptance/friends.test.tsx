import { eventually } from '../support/eventually';
import { askToBeFriends, befriend, block, invitedFriend } from '../support/friends';
import { newPerson } from '../support/people';
import { join, readPlan } from '../support/plans';
import { friendshipsOf, invitesOf, profileOf, readList } from '../support/reading';
import { openTab, see, seeNo, tabNamed, tap, type } from './support/hands';
import { openApp, openLobby } from './support/phone';
import { townPlan } from './support/town';

const codeOf = async (person) => (await profileOf(person)).inviteCode;

const twoPeople = async () => ({ maya: await newPerson('Maya'), theo: await newPerson('Theo') });

async function openFriends(person) {
  const phone = await openApp(person);
  await openTab('Friends');
  return phone;
}

async function addByCode(code) {
  await type('Add friend by code', code);
  await tap('Add');
}

async function confirmAboutTheo(label) {
  await tap('Options for Theo');
  await tap(label);
  await tap(label);
}

test("acceptance 12, adding a friend: after a request is accepted, each is on the other's list", async () => {
  const { maya, theo } = await twoPeople();
  await openFriends(maya);
  await addByCode((await codeOf(theo)).toLowerCase());
  await see('Sent requests');

  await openFriends(theo);
  await tap('Accept Maya');

  await see('Your friends');
  await see('Maya');
  await openFriends(maya);
  await see('Your friends');
  await see('Theo');
});

test('acceptance 12, adding a friend: a friend can be invited from a lobby', async () => {
  const { plan, maya } = await townPlan(1);
  const theo = await newPerson('Theo');
  await befriend(maya, theo);
  await openLobby(maya, plan);

  await tap('Invite friends');
  await tap('Invite Theo');

  await see('Invited');
  expect(await invitesOf(theo)).toMatchObject([{ planId: plan.id, status: 'sent' }]);
});

test('adding yourself has its own message', async () => {
  const maya = await newPerson('Maya');
  await openFriends(maya);

  await addByCode(await codeOf(maya));

  await see("That's your own code. Enter a friend's.");
});

test('a duplicate request has its own message', async () => {
  const { maya, theo } = await twoPeople();
  await askToBeFriends(maya, theo);
  await openFriends(maya);

  await addByCode(await codeOf(theo));

  await see("You've already sent them a request.");
});

test('an unknown friend code has its own message', async () => {
  await openFriends(await newPerson('Maya'));

  await addByCode('00000000');

  await see('Code not found.');
});

test("a friend's link fills in their code", async () => {
  const { maya, theo } = await twoPeople();
  const phone = await openApp(maya, { link: '/settings' });
  await see('Sign out');

  await phone.followLink(`yeswhere://friend/${await codeOf(theo)}`);
  await tap('Add');

  await see('Request sent to Theo.');
});

test('an incoming request puts a badge on the tab', async () => {
  const { maya, theo } = await twoPeople();
  await openApp(maya);

  await askToBeFriends(theo, maya);

  await eventually(() => expect(tabNamed('Friends').props.badgeValue).toBe('1'));
});

test('a declined request leaves the list', async () => {
  const { maya, theo } = await twoPeople();
  await askToBeFriends(theo, maya);
  await openFriends(maya);

  await tap('Decline Theo');

  await see('No friends yet');
});

test('removing a friend ends it for both', async () => {
  const { maya, theo } = await twoPeople();
  await befriend(maya, theo);
  await openFriends(maya);

  await confirmAboutTheo('Remove friend');

  await see('No friends yet');
  expect(await friendshipsOf(theo)).toEqual([]);
});

test('blocking a friend ends the friendship', async () => {
  const { maya, theo } = await twoPeople();
  await befriend(maya, theo);
  await openFriends(maya);

  await confirmAboutTheo('Block');

  await see('Unblock Theo');
  await eventually(async () => expect(await friendshipsOf(theo)).toEqual([]));
});

test('unblocking removes the block', async () => {
  const { maya, theo } = await twoPeople();
  await block(maya, theo);
  await openFriends(maya);

  await tap('Unblock Theo');

  await eventually(async () =>
    expect(await readList(maya, `users/${maya.userId}/blocked`)).toEqual([]),
  );
});

describe('an invite', () => {
  test('is a card on Plans that leads through the preview into the plan', async () => {
    const { noor } = await invitedFriend();
    await openApp(noor);

    await tap('View invite to Friday dinner');
    await tap('Join');

    await see('Noor (you)');
  });

  test('can be ignored', async () => {
    const { noor } = await invitedFriend();
    await openApp(noor);
    await tap('View invite to Friday dinner');

    await tap('Ignore invite');

    await see("No plans yet. Start one or join a friend's.");
  });

  test('goes away when the plan ends', async () => {
    const { plan, maya, noor } = await invitedFriend();
    await openApp(noor);
    await see('Maya invited you');

    await maya.call('closePlan', { planId: plan.id });

    await seeNo('Maya invited you');
  });

  test('shows as joined in the picker once it is taken up', async () => {
    const { plan, maya, noor } = await invitedFriend();
    await openLobby(maya, plan);
    await tap('Invite friends');

    await join(plan, noor);

    await see('Joined');
  });

  test('can be waited for', async () => {
    const { plan, maya } = await invitedFriend(2);
    await openLobby(maya, plan);
    await tap('Invite friends');

    await tap('Wait for all 3 before matching');

    await see('No match until 3 people have joined.');
    expect((await readPlan(maya, plan)).waitFor).toBe(3);
  });
});
