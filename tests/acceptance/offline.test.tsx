import AsyncStorage from '@react-native-async-storage/async-storage';

import { catchUp } from '@/notifications/deliver';

import { swipe } from '../support/plans';
import { readSwipes } from '../support/reading';
import { allText, see, seeNo, tap } from './support/hands';
import { openCard } from './support/journeys';
import { openDeck } from './support/phone';
import { expectStored, townPlan } from './support/town';

async function likeFirstCardOffline() {
  const group = await openCard(null);
  await group.phone.goOffline();
  await tap('Like');
  await see('1 swipe waiting to send');
  return group;
}

test('acceptance 9, offline swiping: five swipes are kept, then stored in order', async () => {
  const { phone, plan, maya, cards } = await openCard(null);
  const likes = [true, false, false, true, false];
  await phone.goOffline();

  for (const liked of likes) await tap(liked ? 'Like' : 'Pass');
  await see('5 swipes waiting to send');
  expect(await readSwipes(maya, plan)).toEqual([]);
  phone.goOnline();

  await expectStored(
    maya,
    plan,
    likes.map((liked, index) => ({ placeId: cards[index].id, liked })),
  );
});

test('a cold start with no network reaches the deck at the right card', async () => {
  const { phone, next } = await likeFirstCardOffline();

  await phone.launch();
  await tap('Friday dinner');
  await tap('Keep swiping');

  await see(next.name);
});

test('swipes outlive the app, and go out from another screen', async () => {
  const { phone, plan, maya, card } = await likeFirstCardOffline();
  await phone.launch({ link: '/settings' });
  await see('Sign out');

  phone.goOnline();

  await expectStored(maya, plan, [{ placeId: card.id, liked: true }]);
});

test("an empty answer from Firestore's cache wipes nothing that the next start needs", async () => {
  const { phone } = await likeFirstCardOffline();
  await phone.launch();
  await see("You're offline");

  await phone.launch();

  await see('Friday dinner');
  expect(allText()).not.toContain("No plans yet. Start one or join a friend's.");
});

test('a like undone while offline never matches', async () => {
  const { phone, plan, maya, theo, card } = await likeFirstCardOffline();
  await swipe(theo, plan, 'like', card.id);
  await tap('Undo');
  await tap('Pass');

  phone.goOnline();

  await expectStored(maya, plan, [{ placeId: card.id, liked: false }]);
});

test('a lost reply doubles nothing', async () => {
  const { phone, plan, maya, card, next } = await openCard(null);
  phone.network.mode = 'losing-replies';
  await tap('Like');
  await see('1 swipe waiting to send');

  phone.network.mode = 'up';
  await tap('Pass');

  await seeNo(/waiting to send/);
  await expectStored(maya, plan, [{ placeId: card.id }, { placeId: next.id }]);
});

test('swipes that waited past the end of their plan are dropped, with a word', async () => {
  const { plan, maya, theo } = await townPlan(2);
  const phone = await openDeck(theo, plan);
  await see('Like');
  await phone.goOffline();
  await tap('Like');
  await maya.call('closePlan', { planId: plan.id });

  phone.goOnline();

  await see('A plan ended before your last swipes could be sent.');
});

test('with every stored value damaged, the app loads afresh from the server', async () => {
  const { phone } = await openCard(null);
  await phone.quit();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('yeswhere/'));
  await AsyncStorage.multiSet(keys.map((key) => [key, '{"version":1,"value":[{"id"']));

  await phone.launch();

  await see('Friday dinner');
});

test("a second phone resumes at the right card from the server's copy", async () => {
  const { plan, maya, cards } = await townPlan(2);
  await swipe(maya, plan, 'pass', ...plan.placeIds.slice(0, 7));

  await openDeck(maya, plan);

  await see(cards[7].name);
});

test('the background check sends what a closed app left waiting', async () => {
  const { phone, plan, maya, card } = await likeFirstCardOffline();
  await phone.quit();
  phone.network.mode = 'up';

  await catchUp(maya.backend, phone);

  expect(await readSwipes(maya, plan)).toMatchObject([{ placeId: card.id, liked: true }]);
});
