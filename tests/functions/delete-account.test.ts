import { doc, setDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { adminAuth, adminDb, documentsNaming } from '../support/admin';
import { askToBeFriends, befriend, block, invite } from '../support/friends';
import { newPerson } from '../support/people';
import { allLike, join, newPlan, planWith, readPlan } from '../support/plans';
import { profileOf, readDeck } from '../support/reading';
import { refusalOf } from '../support/refusals';
import { firstSentTo } from '../support/sends';

const deleteAccount = (person) => person.call('deleteAccount', {});

async function saveToWishlist(person, plan) {
  const { userId } = person;
  const [place] = (await readDeck(person, plan)).places;
  const item = { userId, placeId: place.id, savedAt: Date.now(), place, area: plan.area };
  await setDoc(doc(person.backend.db, `users/${userId}/wishlist/${place.id}`), item);
}

/** Someone who has left every kind of trace, under a name and picture that no other test uses. */
async function longTimeUser(mark) {
  const noor = await newPerson(mark, { picture: `https://lh3.googleusercontent.com/${mark}` });
  const { plan: matched, maya, theo } = await planWith(2);
  await befriend(noor, maya);
  await askToBeFriends(noor, theo);
  await theo.call('answerFriendRequest', { userId: noor.userId, accept: false });

  await join(matched, noor);
  await allLike([noor, maya, theo], matched);
  await firstSentTo(noor, 'match');
  await saveToWishlist(noor, matched);

  const handedOn = await newPlan(noor);
  await join(handedOn, theo);
  await allLike([noor], handedOn);
  await invite(noor, handedOn, maya);
  await noor.call('remindMembers', { planId: handedOn.id });

  const removedFrom = await newPlan(maya);
  await join(removedFrom, noor);
  await maya.call('removeMember', { planId: removedFrom.id, userId: noor.userId });

  await invite(maya, await newPlan(maya), noor);
  await newPlan(noor);
  await block(theo, noor);
  await block(noor, theo);
  return noor;
}

test("no document in the database holds a deleted person's id, name or picture", async () => {
  const mark = randomUUID().slice(0, 18);
  const noor = await longTimeUser(mark);
  expect(await documentsNaming(mark)).toContainEqual(expect.stringContaining('/members/'));

  await deleteAccount(noor);

  expect(await documentsNaming(noor.userId)).toEqual([]);
  expect(await documentsNaming(mark)).toEqual([]);
});

test('the sign-in record is deleted', async () => {
  const maya = await newPerson('Maya');
  await deleteAccount(maya);
  await expect(adminAuth.getUser(maya.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('an owned plan passes to the longest-standing member', async () => {
  const { plan, maya, theo, jun } = await planWith(3);
  await deleteAccount(maya);
  expect((await readPlan(jun, plan)).ownerId).toBe(theo.userId);
});

test('an open plan is checked for a match', async () => {
  const { plan, maya, theo, jun } = await planWith(3);
  await allLike([maya, theo], plan);
  await deleteAccount(jun);
  expect((await readPlan(maya, plan)).status).toBe('matched');
});

test('a deletion that stopped after the profile is finished by the next call', async () => {
  const { theo } = await planWith(2);
  await adminDb.doc(`codes/${(await profileOf(theo)).inviteCode}`).delete();
  await adminDb.doc(`users/${theo.userId}`).delete();
  await deleteAccount(theo);
  expect(await documentsNaming(theo.userId)).toEqual([]);
});

test('deleting twice is no error', async () => {
  const maya = await newPerson('Maya');
  await deleteAccount(maya);
  expect(await refusalOf(deleteAccount(maya))).toBeNull();
});

test("a deleted account's token cannot make a new profile", async () => {
  const maya = await newPerson('Maya');
  await deleteAccount(maya);
  const call = maya.call('createProfile', { displayName: 'Maya', useGooglePicture: false });
  expect(await refusalOf(call)).toBe('signed-out');
});
