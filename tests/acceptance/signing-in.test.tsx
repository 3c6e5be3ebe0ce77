import { idTokenFor } from '../../dev/test-logins';
import { newLogin, newPerson, signedIn } from '../support/people';
import { profileOf } from '../support/reading';
import { openTab, see, showing, tap, type } from './support/hands';
import { newPhone } from './support/phone';

const PICTURE = 'https://lh3.googleusercontent.com/a/noor';

async function reachProfileSetup(login = newLogin('Noor Haddad')) {
  const phone = newPhone(login);
  await phone.launch();
  await tap('Continue with Google');
  await see('Display name');
  return phone;
}

test('acceptance 1, empty app: a new user finds Plans, Wishlist and Past empty', async () => {
  const phone = await reachProfileSetup();
  await tap('Continue');

  await see("No plans yet. Start one or join a friend's.");
  await openTab('Wishlist');
  await see('Tap the heart on any place to save it.');
  await openTab('Past');
  await see('No past plans yet');
  expect(phone.path()).toBe('/past');
});

test('a returning user goes straight to Plans', async () => {
  const phone = newPhone((await newPerson('Maya')).login);
  await phone.launch();

  await tap('Continue with Google');

  await see('Join with code');
  expect(phone.path()).toBe('/');
});

test('a failed sign-in shows an error, and Retry signs in', async () => {
  const login = newLogin('Noor');
  const getGoogleIdToken = jest
    .fn()
    .mockRejectedValueOnce(new Error('raw'))
    .mockResolvedValue(idTokenFor(login));
  await newPhone(login, { getGoogleIdToken }).launch();

  await tap('Continue with Google');
  await see("We couldn't sign you in. Check your connection and try again.");
  await tap('Retry');

  await see('Display name');
});

test('backing out of Google says so', async () => {
  await newPhone(newLogin('Noor'), { getGoogleIdToken: async () => null }).launch();

  await tap('Continue with Google');

  await see('Sign-in was cancelled before it finished.');
});

test('a name of 31 characters is refused beside the field', async () => {
  await reachProfileSetup();

  await type('Display name', 'n'.repeat(31));
  await tap('Continue');

  await see('Use 30 characters or fewer.');
});

test('a name of 30 emoji is kept whole', async () => {
  const login = newLogin('Noor');
  await reachProfileSetup(login);

  await type('Display name', '🌮'.repeat(30));
  await tap('Continue');

  await see('Join with code');
  expect((await profileOf(await signedIn(login))).displayName).toBe('🌮'.repeat(30));
});

test('the Google picture becomes the avatar', async () => {
  const login = newLogin('Noor', { picture: PICTURE });
  await reachProfileSetup(login);

  await tap('Continue');

  await see('Join with code');
  expect((await profileOf(await signedIn(login))).avatarUrl).toBe(PICTURE);
});

test('the privacy screen opens before signing in', async () => {
  await newPhone(newLogin('Noor')).launch();

  await tap('How we keep your data');

  await see('Your swipes are never shown to anyone.');
});

test("Google's redirect on a cold start leads to sign-in, not to a missing page", async () => {
  await newPhone(newLogin('Noor')).launch({ link: 'app.yeswhere:/oauthredirect?code=abc' });

  await see('Continue with Google');
  expect(showing('That link leads nowhere')).toEqual([]);
});
