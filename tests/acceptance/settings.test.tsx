import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { TabBar } from '@/device/tab-bar';

import { fixedPosition } from '../../dev/stand-ins/position';
import { idTokenFor } from '../../dev/test-logins';
import { eventually } from '../support/eventually';
import { newPerson } from '../support/people';
import { MONTEVIDEO, readPlan } from '../support/plans';
import { plansOf, profileOf } from '../support/reading';
import { see, switchOff, tap, type } from './support/hands';
import { openCard, signOut } from './support/journeys';
import { openApp } from './support/phone';
import { townPlan } from './support/town';

const link = '/settings';

const expectProfile = (person, fields) =>
  eventually(async () => expect(await profileOf(person)).toMatchObject(fields));

test('a new name is saved', async () => {
  const maya = await newPerson('Maya');
  await openApp(maya, { link });
  await tap('Edit');

  await type('Display name', '  Майя  ');
  await tap('Save');

  await see('Sign out');
  await expectProfile(maya, { displayName: 'Майя' });
});

test('the avatar can be switched off', async () => {
  const maya = await newPerson('Maya', { picture: 'https://lh3.googleusercontent.com/a/maya' });
  await openApp(maya, { link });
  await tap('Edit');

  await switchOff('Use my Google picture');
  await tap('Save');

  await expectProfile(maya, { avatarUrl: null });
});

test('a notification toggle reaches the server', async () => {
  const maya = await newPerson('Maya');
  await openApp(maya, { link });

  await switchOff('Invites and friends');

  await expectProfile(maya, { notify: { matches: true, social: false, reminders: true } });
});

test("a denied permission is shown, with a way to the system's settings", async () => {
  await openApp(await newPerson('Maya'), { link, position: fixedPosition(MONTEVIDEO, 'denied') });

  await tap('Not allowed');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('Dark stays chosen after a restart', async () => {
  const phone = await openApp(await newPerson('Maya'), { link });
  await tap('Dark');

  await phone.launch({ link });

  expect(await see('Appearance')).toHaveStyle({ color: '#E7EAE8' });
});

test('signing out deletes nothing on the server', async () => {
  const { maya } = await townPlan(2);
  await openApp(maya);

  await signOut();

  expect(await plansOf(maya)).toHaveLength(1);
});

test('signing out leaves nothing of the person in storage', async () => {
  const { maya } = await openCard(null);
  await tap('Back');

  await signOut();

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(maya.userId);
});

test('the next person on the phone sees none of the plans of the last', async () => {
  const { maya } = await townPlan(2);
  const noor = await newPerson('Noor');
  await openApp(maya, { getGoogleIdToken: async () => idTokenFor(noor.login) });
  await see('Friday dinner');
  await signOut();

  await tap('Continue with Google');

  await see("No plans yet. Start one or join a friend's.");
});

test('signing out warns of unsent changes', async () => {
  const { phone } = await openCard(null);
  await phone.goOffline();
  await tap('Save to Wishlist');
  await tap('Like');
  await tap('Back');
  await tap('Settings');

  await tap('Sign out');

  await see(/^You have 2 unsent changes/);
});

test('deleting the account ends at sign-in and hands its plan on', async () => {
  const { plan, maya, theo } = await townPlan(2);
  const phone = await openApp(maya, { link });

  await tap('Delete account');
  await tap('Delete my account');

  await see('Your account has been deleted.');
  await eventually(() => expect(phone.path()).toBe('/sign-in'));
  expect(await readPlan(theo, plan)).toMatchObject({
    ownerId: theo.userId,
    memberIds: [theo.userId],
  });
});

test('an account deleted on another phone is signed out on this one', async () => {
  const maya = await newPerson('Maya');
  await openApp(maya);
  await see('Join with code');

  await maya.call('deleteAccount', {});

  await see('Continue with Google');
});

test('an unexpected error shows the recovery screen, and Try again recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const BrokenTabBar = jest.fn(() => {
    throw new Error('Unexpected');
  });
  await openApp(await newPerson('Maya'), { TabBar: BrokenTabBar });
  await see('Something went wrong');

  BrokenTabBar.mockImplementation(TabBar);
  await tap('Try again');

  await see('Join with code');
});

test('an account deleted while this phone was off is erased from it at the next launch', async () => {
  const { phone, maya } = await openCard(null);
  await phone.quit();
  await maya.call('deleteAccount', {});

  await phone.launch();

  await see('Continue with Google');
  await eventually(async () =>
    expect(String(await AsyncStorage.getAllKeys())).not.toContain(maya.userId),
  );
});
