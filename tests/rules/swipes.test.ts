import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getCountFromServer } from 'firebase/firestore';

import { withRules } from './support';

const serverOnly = {
  'plans/dinner/tallies/node-1': { likerIds: ['theo'] },
  'plans/dinner/told/maya': { keys: ['match'] },
  'plans/dinner/counters/reminders': { times: [1] },
  'users/maya/counters/wrongPlanCodes': { times: [1] },
  'codes/ABC234': { targetId: 'dinner' },
  'unheardOf/maya': { userId: 'maya' },
};
const as = withRules('swipes', {
  'users/maya': { id: 'maya' },
  'plans/dinner': { ownerId: 'maya', memberIds: ['maya', 'theo'] },
  'swipes/dinner_theo': { planId: 'dinner', userId: 'theo', entries: [] },
  ...serverOnly,
});

const theosSwipes = (userId) => as(userId).doc('swipes/dinner_theo');

test('a member reads their own swipes', () => assertSucceeds(theosSwipes('theo').get()));

test("the organizer cannot read a member's swipes", () => assertFails(theosSwipes('maya').get()));

test('swipes cannot be read signed out', () => assertFails(theosSwipes(null).get()));

test("a plan's swipes cannot be listed", () =>
  assertFails(as('maya').collection('swipes').where('planId', '==', 'dinner').get()));

test.each(['swipes', 'plans/dinner/tallies'])('%s cannot be counted', (path) =>
  assertFails(getCountFromServer(collection(as('maya'), path))),
);

test.each(['swipes', 'tallies'])('a group query on %s is refused', (name) =>
  assertFails(as('maya').collectionGroup(name).get()),
);

test('a member cannot edit their swipes directly', () =>
  assertFails(theosSwipes('theo').update({ entries: [{ placeId: 'node-1', liked: true }] })));

test('a member cannot delete their swipes directly', () =>
  assertFails(theosSwipes('theo').delete()));

test('an outsider cannot start swipes of their own', () =>
  assertFails(
    as('noor').doc('swipes/dinner_noor').set({ planId: 'dinner', userId: 'noor', entries: [] }),
  ));

describe.each(Object.keys(serverOnly))('%s', (path) => {
  test('nobody reads it', () => assertFails(as('maya').doc(path).get()));

  test('nobody lists its collection', () => assertFails(as('maya').doc(path).parent.get()));

  test('nobody writes it', () => assertFails(as('maya').doc(path).set({})));
});
