import { signOut } from 'firebase/auth';

import { profileSchema } from '@domain/profile';

import { eventually } from '../support/eventually';
import { befriend, invitedFriend } from '../support/friends';
import { editProfile, newLogin, newPerson, signedIn } from '../support/people';
import { planWith } from '../support/plans';
import { friendshipsOf, invitesOf, profileOf, readMember } from '../support/reading';
import { refusalOf } from '../support/refusals';

const picture = 'https://lh3.googleusercontent.com/a/maya';

async function profileMadeWith(input, claims) {
  const maya = await signedIn(newLogin('Maya', claims));
  await maya.call('createProfile', { displayName: 'Maya', useGooglePicture: true, ...input });
  return profileOf(maya);
}

describe('a new profile', () => {
  test('has a code of eight unambiguous characters', async () => {
    expect(profileSchema.parse(await profileMadeWith()).inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  });

  test('is made once, however often it is asked for', async () => {
    const maya = await newPerson('Maya');
    const first = await profileOf(maya);
    await maya.call('createProfile', { displayName: 'Other', useGooglePicture: false });
    expect(await profileOf(maya)).toEqual(first);
  });

  test('takes the Google picture when asked to', async () => {
    expect((await profileMadeWith({}, { picture })).avatarUrl).toBe(picture);
  });

  test('leaves the Google picture out when asked to', async () => {
    expect((await profileMadeWith({ useGooglePicture: false }, { picture })).avatarUrl).toBeNull();
  });

  test('takes no picture from another host', async () => {
    const claims = { picture: 'https://example.test/tracker.png' };
    expect((await profileMadeWith({}, claims)).avatarUrl).toBeNull();
  });

  test('may have thirty emoji as its name', async () => {
    const displayName = '🎉'.repeat(30);
    expect(await profileMadeWith({ displayName })).toMatchObject({ displayName });
  });

  test('may not have thirty-one', async () => {
    expect(await refusalOf(profileMadeWith({ displayName: '🎉'.repeat(31) }))).toBe('bad-input');
  });

  test('is refused to a caller who is signed out', async () => {
    const maya = await signedIn(newLogin('Maya'));
    await signOut(maya.backend.auth);
    const call = maya.call('createProfile', { displayName: 'Maya', useGooglePicture: false });
    expect(await refusalOf(call)).toBe('signed-out');
  });
});

describe('a changed name', () => {
  const renamed = { displayName: 'Maya O.' };

  test("reaches the member list of the person's plans", async () => {
    const { plan, maya, theo } = await planWith(2);
    await editProfile(maya, renamed);
    await eventually(async () => expect(await readMember(theo, plan, maya)).toMatchObject(renamed));
  });

  test("reaches the person's side of a friendship", async () => {
    const [maya, theo] = [await newPerson('Maya'), await newPerson('Theo')];
    await befriend(theo, maya);
    await editProfile(maya, renamed);
    const sides = { requester: { displayName: 'Theo' }, addressee: renamed };
    await eventually(async () => expect(await friendshipsOf(theo)).toMatchObject([sides]));
  });

  test('reaches the invites that the person has sent', async () => {
    const { maya, noor } = await invitedFriend();
    await editProfile(maya, renamed);
    await eventually(async () => expect(await invitesOf(noor)).toMatchObject([{ from: renamed }]));
  });
});

test('a removed avatar leaves its copies too', async () => {
  const [maya, theo] = [await newPerson('Maya', { picture }), await newPerson('Theo')];
  await befriend(maya, theo);
  await editProfile(maya, { avatarUrl: null });
  await eventually(async () =>
    expect(await friendshipsOf(theo)).toMatchObject([{ requester: { avatarUrl: null } }]),
  );
});
