import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { withRules } from './support';

const FRIENDSHIP = 'friendships/maya_theo';
const INVITE = 'planInvites/dinner_theo';
const as = withRules('friends', {
  [FRIENDSHIP]: { userIds: ['maya', 'theo'], requesterId: 'maya', status: 'pending' },
  [INVITE]: { planId: 'dinner', fromUserId: 'maya', toUserId: 'theo', status: 'sent' },
});

const theosFriendships = (userId) =>
  as(userId).collection('friendships').where('userIds', 'array-contains', 'theo').get();

const theosInvites = (userId) =>
  as(userId)
    .collection('planInvites')
    .where('toUserId', '==', 'theo')
    .where('status', '==', 'sent')
    .get();

test('a person lists their friendships', () => assertSucceeds(theosFriendships('theo')));

test("a person cannot list a friend's friendships", () => assertFails(theosFriendships('maya')));

test('a person lists their invites', () => assertSucceeds(theosInvites('theo')));

test("a person cannot list a friend's invites", () => assertFails(theosInvites('maya')));

test('the sender cannot see what became of an invite', () =>
  assertFails(as('maya').doc(INVITE).get()));

test('a person cannot write themselves a friendship', () =>
  assertFails(
    as('noor')
      .doc('friendships/maya_noor')
      .set({ userIds: ['maya', 'noor'], status: 'accepted' }),
  ));

test('a person cannot write an invite', () =>
  assertFails(
    as('maya').doc('planInvites/dinner_noor').set({ fromUserId: 'maya', toUserId: 'noor' }),
  ));

describe.each([FRIENDSHIP, INVITE])('%s', (path) => {
  test('a third person cannot read it', () => assertFails(as('noor').doc(path).get()));

  test('it is closed when signed out', () => assertFails(as(null).doc(path).get()));

  test('its whole collection cannot be listed', () =>
    assertFails(as('theo').doc(path).parent.get()));

  test('a group query is refused', () =>
    assertFails(as('theo').collectionGroup(path.split('/')[0]).get()));

  test.each(['maya', 'theo'])('%s cannot set its status', (userId) =>
    assertFails(as(userId).doc(path).update({ status: 'accepted' })),
  );

  test('it cannot be deleted directly', () => assertFails(as('theo').doc(path).delete()));
});
