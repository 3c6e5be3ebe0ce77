import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, updateDoc } from 'firebase/firestore';

import { displayNameSchema } from '@domain/profile';

import { withRules } from './support';

const PICTURE = 'https://lh3.googleusercontent.com/a/maya-today';
const notify = { matches: true, social: true, reminders: true };
const profile = {
  id: 'maya',
  displayName: 'Maya',
  avatarUrl: 'https://lh3.googleusercontent.com/a/maya-last-year',
  inviteCode: 'ABCD2345',
  pushEnabled: true,
  notify,
  createdAt: 1,
};
const as = withRules('profiles', { 'users/maya': profile });

const edit = (changes, claims) => updateDoc(doc(as('maya', claims), 'users/maya'), changes);

test('a person reads their own profile', () => assertSucceeds(as('maya').doc('users/maya').get()));

test('a newcomer can learn that they have no profile', () =>
  assertSucceeds(as('noor').doc('users/noor').get()));

test("a person cannot read another's profile", () =>
  assertFails(as('theo').doc('users/maya').get()));

test('a profile cannot be read signed out', () => assertFails(as(null).doc('users/maya').get()));

test('profiles cannot be searched by invite code', () =>
  assertFails(as('theo').collection('users').where('inviteCode', '==', 'ABCD2345').get()));

test('a person cannot create their own profile', () =>
  assertFails(
    as('noor')
      .doc('users/noor')
      .set({ ...profile, id: 'noor' }),
  ));

test('a person cannot delete their own profile', () =>
  assertFails(as('maya').doc('users/maya').delete()));

test("a person cannot edit another's profile", () =>
  assertFails(as('theo').doc('users/maya').update({ displayName: 'Theo' })));

test.each([
  { displayName: 'Maya O.' },
  { avatarUrl: null },
  { pushEnabled: false },
  { 'notify.social': false },
])('the owner may change %j', (changes) => assertSucceeds(edit(changes)));

test.each([
  { id: 'theo' },
  { inviteCode: 'MAYAMAYA' },
  { createdAt: 2 },
  { role: 'admin' },
  { paid: true },
  { displayName: 7 },
  { pushEnabled: 'yes' },
  { 'notify.social': 1 },
  { 'notify.offers': true },
  { notify: { matches: true } },
])('the owner may not change %j', (changes) => assertFails(edit(changes)));

test.each(['displayName', 'avatarUrl', 'pushEnabled', 'notify'])(
  'the owner may not drop %s',
  (field) => assertFails(edit({ [field]: deleteField() })),
);

describe('an avatar', () => {
  test("may be the account's Google picture", () =>
    assertSucceeds(edit({ avatarUrl: PICTURE }, { picture: PICTURE })));

  test("may not be another account's Google picture", () =>
    assertFails(edit({ avatarUrl: `${PICTURE}-theo` }, { picture: PICTURE })));

  test('may not be on another host, whatever the token says', () => {
    const picture = 'https://lh3.googleusercontent.com.example.test/a';
    return assertFails(edit({ avatarUrl: picture }, { picture }));
  });
});

describe('the rule and the schema agree on a name', () => {
  const letters = ['a', 'é', '語', '🎉'];

  test.each(['M', 'نور حداد', '👩‍👩‍👧 Okafors', ...letters.map((letter) => letter.repeat(30))])(
    'both accept %j',
    async (displayName) => {
      expect(displayNameSchema.safeParse(displayName).data).toBe(displayName);
      await assertSucceeds(edit({ displayName }));
    },
  );

  test.each([
    '',
    ' ',
    ' Maya',
    'Maya\nO.',
    'Maya  O.',
    ...letters.map((letter) => letter.repeat(31)),
  ])('neither lets %j through', async (displayName) => {
    expect(displayNameSchema.safeParse(displayName).data).not.toBe(displayName);
    await assertFails(edit({ displayName }));
  });
});
