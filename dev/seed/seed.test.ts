import { where } from 'firebase/firestore';

import { newLogin, newPerson, signedIn } from '../../tests/support/people';
import { friendshipsOf, invitesOf, readList, revealsOf } from '../../tests/support/reading';
import { join, readPlan, swipe } from '../emulators/planning';
import { seed } from './seed';

const logins = {
  maya: newLogin('Maya'),
  theo: newLogin('Theo'),
  jun: newLogin('Jun'),
  priya: newLogin('Priya'),
};
let openPlan;

beforeAll(async () => {
  openPlan = await seed(logins);
});

async function planTitled(member, title) {
  const plans = await readList(
    member,
    'plans',
    where('memberIds', 'array-contains', member.userId),
  );
  return plans.find((plan) => plan.title === title);
}

test('Maya has one friend request, from Jun', async () => {
  const maya = await signedIn(logins.maya);

  const pending = (await friendshipsOf(maya)).filter(({ status }) => status === 'pending');

  expect(pending).toMatchObject([{ requester: { displayName: 'Jun' }, addresseeId: maya.userId }]);
});

test('Maya has an invite from Priya', async () => {
  const maya = await signedIn(logins.maya);

  expect(await invitesOf(maya)).toMatchObject([{ from: { displayName: 'Priya' }, status: 'sent' }]);
});

test('Maya has a past match', async () => {
  const drinks = await planTitled(await signedIn(logins.maya), 'Drinks after work');

  expect(drinks.matchedPlaceId).toBe('demo-the-lantern-room');
});

test('the past match is not revealed again', async () => {
  const maya = await signedIn(logins.maya);
  const drinks = await planTitled(maya, 'Drinks after work');

  expect(await revealsOf(maya)).toContainEqual({ planId: drinks.id, seen: true });
});

test('Maya alone matches on the third card of Friday dinner', async () => {
  const maya = await signedIn(logins.maya);
  const dinner = await planTitled(maya, 'Friday dinner');

  await swipe(maya, dinner, 'like', ...dinner.placeIds.slice(0, 3));

  expect((await readPlan(maya, dinner)).matchedPlaceId).toBe('demo-osteria-marea');
});

test('a newcomer alone matches on the third card of the open plan', async () => {
  const noor = await newPerson('Noor');
  await join(openPlan, noor);

  await swipe(noor, openPlan, 'like', ...openPlan.placeIds.slice(0, 3));

  expect((await readPlan(noor, openPlan)).matchedPlaceId).toBe(openPlan.placeIds[2]);
});
