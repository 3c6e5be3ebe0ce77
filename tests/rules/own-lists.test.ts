import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { withRules } from './support';
import { item } from './wishlist-item';

const block = (userId) => ({ userId, displayName: 'Someone', blockedAt: 1 });
const seen = (planId) => ({ planId, seen: true });

const as = withRules('own-lists', {
  'users/maya': { id: 'maya' },
  'users/theo': { id: 'theo' },
  'users/maya/wishlist/old': item('old'),
  'users/maya/blocked/old': block('old'),
  'users/maya/reveals/old': { planId: 'old', seen: false },
  'users/maya/notices/old': { id: 'old' },
});

const add = (list, data) => as('maya').doc(`users/maya/${list}/new`).set(data);

describe.each(['wishlist', 'blocked', 'reveals', 'notices'])('reading %s', (list) => {
  const path = `users/maya/${list}`;

  test('its owner lists it', () => assertSucceeds(as('maya').collection(path).get()));

  test('nobody else lists it', () => assertFails(as('theo').collection(path).get()));

  test('nobody else gets an entry', () => assertFails(as('theo').doc(`${path}/old`).get()));

  test('it is closed when signed out', () => assertFails(as(null).collection(path).get()));

  test('a group query is refused', () => assertFails(as('maya').collectionGroup(list).get()));
});

describe.each([
  ['wishlist', item],
  ['blocked', block],
  ['reveals', seen],
])('writing to %s', (list, entry) => {
  test('its owner adds an entry', () => assertSucceeds(add(list, entry('new'))));

  test('its owner writes over an entry', () =>
    assertSucceeds(as('maya').doc(`users/maya/${list}/old`).set(entry('old'))));

  test('nobody else adds one', () =>
    assertFails(as('theo').doc(`users/maya/${list}/new`).set(entry('new'))));

  test('an account without a profile adds none', () =>
    assertFails(as('noor').doc(`users/noor/${list}/new`).set(entry('new', 'noor'))));

  test('an entry goes under its own id', () => assertFails(add(list, entry('other'))));

  test('an unknown field is refused', () =>
    assertFails(add(list, { ...entry('new'), paid: true })));
});

describe.each(['wishlist', 'blocked', 'notices'])('deleting from %s', (list) => {
  const path = `users/maya/${list}/old`;

  test('its owner deletes an entry', () => assertSucceeds(as('maya').doc(path).delete()));

  test('nobody else does', () => assertFails(as('theo').doc(path).delete()));
});

test.each([{ displayName: 'x'.repeat(31) }, { blockedAt: null }])(
  'a block with %j is refused',
  (fault) => assertFails(add('blocked', { ...block('new'), ...fault })),
);

test('a person cannot block themselves', () =>
  assertFails(as('maya').doc('users/maya/blocked/maya').set(block('maya'))));

test('a reveal cannot be marked unseen', () =>
  assertFails(add('reveals', { planId: 'new', seen: false })));

test('a person cannot write their own notice', () => assertFails(add('notices', { id: 'new' })));
