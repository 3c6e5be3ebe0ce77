import { distanceKm } from '@domain/geo';
import { deckSchema, memberSchema } from '@domain/plan';

import { exhaust } from '../support/admin';
import { newLogin, newPerson, signedIn } from '../support/people';
import { MONTEVIDEO, newPlan, planRequest, planWith } from '../support/plans';
import { plansOf, readDeck, readMember } from '../support/reading';
import { refusalOf } from '../support/refusals';

test('a new plan is open, waits for two, and has a code of six characters', async () => {
  const { plan } = await planWith(1);
  const code = expect.stringMatching(/^[A-HJKMNP-Z2-9]{6}$/);
  expect(plan).toMatchObject({ status: 'open', waitFor: 2, code });
});

test('its creator is its organizer', async () => {
  const { plan, maya } = await planWith(1);
  const member = memberSchema.parse(await readMember(maya, plan, maya));
  expect(member).toMatchObject({ userId: plan.ownerId, role: 'owner', swipedCount: 0 });
});

test('its deck holds sixty places within the radius', async () => {
  const { plan, maya } = await planWith(1, { radiusKm: 3 });
  const { places } = deckSchema.parse(await readDeck(maya, plan));
  expect(places.map((place) => distanceKm(MONTEVIDEO, place) <= 3)).toEqual(Array(60).fill(true));
});

test("the plan lists its deck's order", async () => {
  const { plan, maya } = await planWith(1);
  expect(plan.placeIds).toEqual((await readDeck(maya, plan)).places.map(({ id }) => id));
});

test('without coordinates, the label is looked up', async () => {
  const { plan } = await planWith(1, { center: null, locationLabel: 'Pocitos' });
  const center = { lat: plan.centerLat, lng: plan.centerLng };
  expect(distanceKm(center, { lat: -34.909, lng: -56.15 })).toBeLessThan(1);
});

test.each([
  ['location-not-found', { center: null, locationLabel: 'Zzqqxx' }],
  ['outside-areas', { center: { lat: -60, lng: -100 } }],
  ['no-places', { activityTypes: ['winery'], radiusKm: 0.5 }],
  ['bad-input', { activityTypes: [] }],
  ['bad-input', { radiusKm: 26 }],
  ['bad-input', { title: ' ' }],
])('the answer is %s for %j', async (reason, choices) => {
  expect(await refusalOf(planWith(1, choices))).toBe(reason);
});

test('a title cut short in the middle of an emoji is stored without the half', async () => {
  const { plan } = await planWith(1, { title: 'Dinner 🎉🎉'.slice(0, -1) });
  expect(plan.title).toBe('Dinner 🎉');
});

test('a double tap makes one plan', async () => {
  const maya = await newPerson('Maya');
  const request = planRequest();
  await Promise.all([maya.call('createPlan', request), maya.call('createPlan', request)]);
  expect(await plansOf(maya)).toHaveLength(1);
});

test('a retried request gets the same answer, even at the daily limit', async () => {
  const maya = await newPerson('Maya');
  const request = planRequest();
  const first = await maya.call('createPlan', request);
  await exhaust(maya, 'newPlans');
  expect(await maya.call('createPlan', request)).toEqual(first);
});

test("one person's request id does not lead to another's plan", async () => {
  const { plan } = await planWith(1, { requestId: 'same' });
  const other = await newPlan(await newPerson('Theo'), { requestId: 'same' });
  expect(other.id).not.toBe(plan.id);
});

test('someone without a profile cannot create a plan', async () => {
  expect(await refusalOf(newPlan(await signedIn(newLogin('Noor'))))).toBe('no-profile');
});
