import { eventually } from '../support/eventually';
import { readList, readSwipes } from '../support/reading';
import { chooseSpokenAction, openTab, see, swipeRowAway, tap } from './support/hands';
import { openCard } from './support/journeys';
import { openApp, wipeStorage } from './support/phone';
import { OSTERIA } from './support/town';

const EMPTY = 'Tap the heart on any place to save it.';

function expectOnServer(person, placeIds) {
  return eventually(async () => {
    const items = await readList(person, `users/${person.userId}/wishlist`);
    expect(items.map(({ placeId }) => placeId)).toEqual(placeIds);
  });
}

async function wishlistWithOsteria() {
  const group = await openCard(OSTERIA);
  await tap('Save to Wishlist');
  await tap('Back');
  await openTab('Wishlist');
  await see('Osteria Marea');
  await expectOnServer(group.maya, [OSTERIA]);
  return group;
}

test('acceptance 8, Wishlist: a hearted place is listed, and once swiped away stays gone after a restart', async () => {
  const { phone, maya } = await wishlistWithOsteria();

  await swipeRowAway('Osteria Marea');
  await see(EMPTY);
  await phone.launch({ link: '/wishlist' });

  await expectOnServer(maya, []);
  await see(EMPTY);
});

test('the heart is not a like', async () => {
  const { plan, maya } = await wishlistWithOsteria();

  expect((await readSwipes(maya, plan)).map(({ placeId }) => placeId)).not.toContain(OSTERIA);
});

test('a screen reader can save from the card', async () => {
  const { maya } = await openCard(OSTERIA);

  await chooseSpokenAction('Osteria Marea', 'Save to Wishlist');

  await expectOnServer(maya, [OSTERIA]);
});

test('Undo brings back a row that a screen reader removed', async () => {
  const { maya } = await wishlistWithOsteria();
  await chooseSpokenAction('Osteria Marea', 'Remove from Wishlist');
  await see(EMPTY);

  await tap('Undo');

  await see('Osteria Marea');
  await expectOnServer(maya, [OSTERIA]);
});

test("a row opens the place's details", async () => {
  await wishlistWithOsteria();

  await tap('Osteria Marea');

  await see('Opening hours');
});

test('a place saved offline survives a restart and then reaches the server', async () => {
  const { phone, maya } = await openCard(OSTERIA);
  await phone.goOffline();
  await tap('Save to Wishlist');

  await phone.launch({ link: '/wishlist' });
  await see('Osteria Marea');
  phone.goOnline();

  await expectOnServer(maya, [OSTERIA]);
});

test('a place removed offline stays removed through a restart and on the server', async () => {
  const { phone, maya } = await wishlistWithOsteria();
  await phone.goOffline();
  await swipeRowAway('Osteria Marea');
  await see(EMPTY);

  await phone.launch({ link: '/wishlist' });
  await see(EMPTY);
  phone.goOnline();

  await expectOnServer(maya, []);
});

test('the Wishlist reaches another phone', async () => {
  const { phone, maya } = await wishlistWithOsteria();
  await phone.quit();
  await wipeStorage();

  await openApp(maya, { link: '/wishlist' });

  await see('Osteria Marea');
});
