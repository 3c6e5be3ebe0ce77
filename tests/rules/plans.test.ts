import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { withRules } from './support';

const as = withRules('plans', {
  'plans/dinner': {
    ownerId: 'maya',
    memberIds: ['maya', 'theo'],
    invitedIds: ['noor'],
    code: 'ABC234',
    status: 'open',
  },
  'plans/dinner/members/maya': { userId: 'maya', role: 'owner' },
  'plans/dinner/members/theo': { userId: 'theo', role: 'member' },
  'planPlaces/dinner': { places: [] },
});

const plansOf = (db, userId) => db.collection('plans').where('memberIds', 'array-contains', userId);

describe.each(['plans/dinner', 'plans/dinner/members/maya', 'planPlaces/dinner'])('%s', (path) => {
  test('a member reads it', () => assertSucceeds(as('theo').doc(path).get()));

  test('someone who is only invited does not', () => assertFails(as('noor').doc(path).get()));

  test('it is closed when signed out', () => assertFails(as(null).doc(path).get()));

  test('the organizer cannot add a field', () =>
    assertFails(as('maya').doc(path).update({ paid: true })));

  test('the organizer cannot delete it', () => assertFails(as('maya').doc(path).delete()));
});

test('a person lists their current plans', () =>
  assertSucceeds(plansOf(as('theo'), 'theo').where('listedUntil', '>', 1).get()));

test('a person pages through their past plans', () =>
  assertSucceeds(
    plansOf(as('theo'), 'theo')
      .where('endedAt', '>', 0)
      .orderBy('endedAt', 'desc')
      .startAfter(9)
      .limit(20)
      .get(),
  ));

test("a person cannot list another's plans", () => assertFails(plansOf(as('noor'), 'theo').get()));

test('plans cannot be searched by code', () =>
  assertFails(as('noor').collection('plans').where('code', '==', 'ABC234').get()));

test('decks cannot be listed', () => assertFails(as('theo').collection('planPlaces').get()));

test('a member lists the members', () =>
  assertSucceeds(as('theo').collection('plans/dinner/members').get()));

test('an outsider cannot list the members', () =>
  assertFails(as('noor').collection('plans/dinner/members').get()));

test('a group query on members is refused', () =>
  assertFails(as('theo').collectionGroup('members').get()));

test('a person cannot create a plan directly', () =>
  assertFails(
    as('noor')
      .doc('plans/own')
      .set({ ownerId: 'noor', memberIds: ['noor'] }),
  ));

test('the organizer cannot set the status', () =>
  assertFails(as('maya').doc('plans/dinner').update({ status: 'matched' })));

test('an outsider cannot add themselves to a plan', () =>
  assertFails(
    as('noor')
      .doc('plans/dinner')
      .update({ memberIds: ['maya', 'theo', 'noor'] }),
  ));

test('an outsider cannot write their own membership', () =>
  assertFails(as('noor').doc('plans/dinner/members/noor').set({ userId: 'noor', role: 'member' })));

test('a member cannot change their role', () =>
  assertFails(as('theo').doc('plans/dinner/members/theo').update({ role: 'owner' })));
