import { fireEvent } from '@testing-library/react-native';

import { distanceKm } from '@domain/geo';

import { fixedPosition } from '../../dev/stand-ins/position';
import { eventually } from '../support/eventually';
import { newPerson } from '../support/people';
import { MONTEVIDEO, planWith } from '../support/plans';
import { plansOf, readDeck } from '../support/reading';
import { see, tap, type } from './support/hands';
import { reachRadiusStep, reachTitleStep, reachTypesStep } from './support/journeys';
import { openApp } from './support/phone';

const PARIS = { lat: 48.857, lng: 2.352 };

async function saveRestaurantPlan() {
  await tap('Next');
  await tap('Restaurants');
  await tap('Next');
  await see('3 km');
  await tap('Next');
  await tap('Next');
  await tap('Create plan');
  await see('Start swiping');
}

async function slideRadiusTo(km) {
  fireEvent(await see('Radius'), 'valueChange', km);
}

test('acceptance 2, creating a plan: the lobby shows a code, and the deck lies within 3 km', async () => {
  const maya = await newPerson('Maya');
  await openApp(maya, { position: fixedPosition(MONTEVIDEO) });

  await tap('New plan');
  await tap('Use my current location');
  await see(/^Around /);
  await saveRestaurantPlan();

  const [plan] = await plansOf(maya);
  const { places } = await readDeck(maya, plan);
  expect(await see(plan.code)).toHaveTextContent(/^[A-Z2-9]{6}$/);
  expect(places).toHaveLength(60);
  expect(places.filter((place) => distanceKm(MONTEVIDEO, place) > 3)).toEqual([]);
});

test('acceptance 10, location denied: current location is disabled and an address gives the centre', async () => {
  const maya = await newPerson('Maya');
  await openApp(maya, { position: fixedPosition(PARIS, 'denied') });

  await tap('New plan');
  await see('Location is off for Yeswhere. Search for an address instead.');
  expect(await see('Use my current location')).toBeDisabled();
  await type('Search', 'avenida 18 de julio');
  await tap('Avenida 18 de Julio');
  await saveRestaurantPlan();

  const [plan] = await plansOf(maya);
  expect(plan).toMatchObject({
    locationLabel: 'Avenida 18 de Julio',
    area: { name: 'Montevideo' },
  });
});

test('a phone outside every area is told so and offered the areas', async () => {
  await openApp(await newPerson('Maya'), { position: fixedPosition(PARIS, 'granted') });

  await tap('New plan');

  await see("Yeswhere doesn't cover where you are yet. Choose an area below.");
  await see('Montevideo');
});

test('a search that finds nothing offers the areas', async () => {
  await openApp(await newPerson('Maya'));
  await tap('New plan');

  await type('Search', 'Xyzzy Boulevard');
  await see('Nothing found by that name');
  await tap('Montevideo');

  await see('Around Montevideo');
});

test('the first step needs a location', async () => {
  await openApp(await newPerson('Maya'));
  await tap('New plan');

  await tap('Next');

  await see('Choose where to look.');
});

test('the second step needs a kind of place', async () => {
  await openApp(await newPerson('Maya'));
  await reachTypesStep();

  await tap('Next');

  await see('Choose at least one kind of place.');
});

test('fewer than five places suggests a wider radius', async () => {
  await openApp(await newPerson('Maya'));
  await reachRadiusStep();

  await slideRadiusTo(0.5);

  await see('Only 3 places to swipe');
  await see('Widen the radius or add more kinds of place.');
});

test('with no places in range, no plan is made and the form says why', async () => {
  const maya = await newPerson('Maya');
  await openApp(maya);
  await reachRadiusStep('Wineries and breweries');
  await slideRadiusTo(0.5);
  await tap('Next');
  await tap('Next');

  await tap('Create plan');

  await see('No places of those kinds are in range. Widen the radius or add more kinds.');
  expect(await plansOf(maya)).toEqual([]);
});

test('Back returns to the step before, with its answer kept', async () => {
  await openApp(await newPerson('Maya'));
  await reachRadiusStep();

  await tap('Back');

  expect(await see('Restaurants')).toBeChecked();
});

test('leaving a started form asks first', async () => {
  const phone = await openApp(await newPerson('Maya'));
  await reachTypesStep();
  await tap('Back');

  await tap('Back');
  await tap('Discard');

  expect(phone.path()).toBe('/');
});

test('offline, the form shows the banner and keeps its title for when the network returns', async () => {
  const maya = await newPerson('Maya');
  const phone = await openApp(maya);
  await reachTitleStep();
  await type('Title', 'Tacos');

  await phone.goOffline();
  await tap('Create plan');
  await see("You're offline");
  await see(/We couldn't reach Yeswhere/);
  phone.goOnline();
  await tap('Create plan');

  await see('Start swiping');
  expect(await plansOf(maya)).toMatchObject([{ title: 'Tacos' }]);
});

test('saving again after a lost reply makes one plan', async () => {
  const maya = await newPerson('Maya');
  const phone = await openApp(maya);
  await reachTitleStep();

  phone.network.mode = 'losing-replies';
  await tap('Create plan');
  await see(/We couldn't reach Yeswhere/);
  phone.network.mode = 'up';
  await tap('Create plan');

  await see('Start swiping');
  expect(await plansOf(maya)).toHaveLength(1);
});

test('Back from a new lobby skips the form', async () => {
  const phone = await openApp(await newPerson('Maya'));
  await reachTitleStep();
  await tap('Create plan');
  await see('Start swiping');

  await tap('Back');

  expect(phone.path()).toBe('/');
});

test('joining a plan from a link keeps the form that was open beneath it', async () => {
  const { plan } = await planWith(1);
  const phone = await openApp(await newPerson('Theo'));
  await reachRadiusStep();
  await phone.followLink(`yeswhere://join/${plan.code}`);
  await tap('Join');
  await see('Start swiping');

  await tap('Back');

  await see('3 of 5');
});

test("a friend's link asks before it closes a started form", async () => {
  const phone = await openApp(await newPerson('Maya'));
  await reachRadiusStep();

  await phone.followLink('yeswhere://friend/ABCD2345');

  await see('Leave without saving?');
});

test('Back during a slow save keeps the form', async () => {
  const phone = await openApp(await newPerson('Maya'));
  await reachTitleStep();
  phone.network.mode = 'stalled';
  await tap('Create plan');
  await eventually(async () => expect(await see('Create plan')).toBeBusy());

  await tap('Back');

  await see('4 of 5');
});
