import { eventually } from '../support/eventually';
import { swipe } from '../support/plans';
import { readSwipes } from '../support/reading';
import { allText, chooseSpokenAction, dragCard, see, tap } from './support/hands';
import { openApp, openDeck, openLobby } from './support/phone';
import { expectStored, townPlan } from './support/town';

async function deckInHand(choices) {
  const group = await townPlan(2, choices);
  const phone = await openDeck(group.maya, group.plan);
  await see(group.cards[0].name);
  return { ...group, phone };
}

/** Everything that Theo's lobby and deck show after Maya has done this to the first card. */
async function whatTheoSeesAfter(action) {
  const { plan, maya, theo, cards } = await townPlan(2);
  await swipe(maya, plan, action, cards[0].id);
  await openLobby(theo, plan);
  await see(`Maya (organizer), 1 of ${cards.length} swiped`);
  const lobby = allText().filter((text) => text !== plan.code);
  await tap('Start swiping');
  await see(cards[0].name);
  return [...lobby, ...allText()];
}

test("acceptance 4, private swipes: another member's like looks just like their pass", async () => {
  expect(await whatTheoSeesAfter('like')).toEqual(await whatTheoSeesAfter('pass'));
});

test.each([
  ['right', 400, true],
  ['left', -400, false],
])('dragging a card %s stores it', async (_side, distance, liked) => {
  const { plan, maya, cards } = await deckInHand();

  await dragCard(distance);

  await expectStored(maya, plan, [{ placeId: cards[0].id, liked }]);
});

test('a short drag leaves the card where it is', async () => {
  const { cards } = await deckInHand();

  await dragCard(60);

  expect(allText()).toContain(`0/${cards.length}`);
});

test('undo brings the last card back', async () => {
  const { cards } = await deckInHand();
  await tap('Like');
  await see(cards[1].name);

  await tap('Undo');

  await see(cards[0].name);
});

test('after a quick like, undo and pass, the card that was shown is stored as a pass', async () => {
  const { plan, maya, cards } = await deckInHand();

  await tap('Like');
  await tap('Undo');
  await tap('Pass');

  await expectStored(maya, plan, [{ placeId: cards[0].id, liked: false }]);
});

test('the next card shows while the last swipe is still unanswered', async () => {
  const { phone, cards } = await deckInHand();
  phone.network.mode = 'stalled';

  await tap('Like');

  expect(allText()).toContain(cards[1].name);
});

test('a screen reader can like a card', async () => {
  const { plan, maya, cards } = await deckInHand();

  await chooseSpokenAction(cards[0].name, 'Like');

  await expectStored(maya, plan, [{ placeId: cards[0].id, liked: true }]);
});

test.each([
  [1, { activityTypes: ['dessert'], radiusKm: 0.5 }],
  [2, { activityTypes: ['dessert', 'cafe'], radiusKm: 0.5 }],
  [60, { activityTypes: ['restaurant', 'bar', 'cafe', 'outdoor', 'arts'], radiusKm: 25 }],
])('a deck of %i swipes to its end', async (size, choices) => {
  const { plan, maya } = await deckInHand(choices);

  for (let swiped = 0; swiped < size; swiped += 1) await tap('Pass');

  await see("You're done — waiting on 1 friend.");
  await eventually(async () => expect(await readSwipes(maya, plan)).toHaveLength(size));
});

test('Plans shows the member count, progress and status of a plan', async () => {
  const { plan, maya, cards } = await townPlan(3);
  await swipe(maya, plan, 'pass', cards[0].id, cards[1].id);

  await openApp(maya);

  await see(`2/${cards.length}`);
  expect(allText()).toEqual(
    expect.arrayContaining(['Friday dinner', 'Any time · 3 people', 'Your turn']),
  );
});
