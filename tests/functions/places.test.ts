import { doc, getDoc, setDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { distanceKm } from '@domain/geo';

import { MONTEVIDEO, newPlan } from '../../dev/emulators/planning';
import { adminDb } from '../support/admin';
import { eventually } from '../support/eventually';
import { newPerson } from '../support/people';

const MID_ATLANTIC = { lat: -30, lng: -30 };
const DINNER = {
  center: MONTEVIDEO,
  radiusKm: 3,
  activityTypes: ['restaurant'],
  scheduledFor: null,
};
const SOLIS = { areaId: 'montevideo', placeId: 'way-81799045' };

let maya;

beforeEach(async () => {
  maya = await newPerson('Maya');
});

const storedCopy = async (placeId) =>
  (await getDoc(doc(maya.backend.db, 'places', placeId))).data();

test('the areas include Montevideo, with its clock, date and credit', async () => {
  const areas = await maya.call('listAreas', {});
  expect(areas.find(({ label }) => label === 'Montevideo').area).toMatchObject({
    zone: { name: 'America/Montevideo', offsets: [{ minutes: -180 }] },
    dataDate: '2017-12-04',
    credit: '© OpenStreetMap contributors',
  });
});

test('Montevideo is listed at its centre', async () => {
  const areas = await maya.call('listAreas', {});
  const montevideo = areas.find(({ label }) => label === 'Montevideo');
  expect(distanceKm(montevideo, MONTEVIDEO)).toBeLessThan(1);
});

test.each([
  ['18 de julio 1234', 'Avenida 18 de Julio 1234', 'Centro, Montevideo'],
  ['av. brasil, pocitos', 'Avenida Brasil', 'Pocitos, Montevideo'],
  ['poci', 'Pocitos', 'Montevideo'],
  ['TEATRO SOLIS', 'Teatro Solís', 'Ciudad Vieja, Montevideo'],
])('a search for "%s" leads with %s', async (query, label, detail) => {
  const [first] = await maya.call('searchLocations', { query, near: MONTEVIDEO });
  expect(first).toMatchObject({ label, detail });
});

test('a position in Montevideo is named after its neighbourhood', async () => {
  const position = { lat: -34.911, lng: -56.15 };
  expect(await maya.call('describePosition', position)).toMatchObject({
    label: 'Pocitos',
    ...position,
  });
});

test('a position outside every area has no name', async () => {
  expect(await maya.call('describePosition', MID_ATLANTIC)).toBeNull();
});

test('the count is the size of the deck that a plan then gets', async () => {
  const choices = { ...DINNER, radiusKm: 0.5, activityTypes: ['cafe'] };
  const { deckSize } = await maya.call('countPlaces', choices);
  expect((await newPlan(maya, choices)).placeIds).toHaveLength(deckSize);
});

test('without a time, nothing counts as closed or unknown', async () => {
  expect(await maya.call('countPlaces', DINNER)).toEqual({
    deckSize: 60,
    unknownHours: 0,
    closed: 0,
  });
});

test('at 5 AM, the count tells the closed places from those with unknown hours', async () => {
  const count = await maya.call('countPlaces', { ...DINNER, scheduledFor: '2027-01-19T05:00' });
  expect(count).toEqual({ deckSize: 60, unknownHours: 60, closed: 9 });
});

test('counting outside every area is refused', async () => {
  await expect(maya.call('countPlaces', { ...DINNER, center: MID_ATLANTIC })).rejects.toMatchObject(
    { reason: 'outside-areas' },
  );
});

test('a place opens with its area', async () => {
  expect(await maya.call('getPlace', SOLIS)).toMatchObject({
    place: { name: 'Teatro Solís', kind: 'Theatre', rating: null },
    area: { name: 'Montevideo' },
  });
});

test('an unknown place is refused', async () => {
  await expect(maya.call('getPlace', { ...SOLIS, placeId: 'node-0' })).rejects.toMatchObject({
    reason: 'place-not-found',
  });
});

test('the server keeps a copy of a place that was opened', async () => {
  const { place } = await maya.call('getPlace', SOLIS);
  expect(await storedCopy(place.id)).toMatchObject(place);
});

test('the server keeps a copy of a place that was only saved', async () => {
  const { id, area } = await newPlan(maya, { activityTypes: ['winery'], radiusKm: 25 });
  const place = (await getDoc(doc(maya.backend.db, 'planPlaces', id))).get('places').at(-1);
  const item = { userId: maya.userId, placeId: place.id, savedAt: Date.now(), place, area };
  await setDoc(doc(maya.backend.db, 'users', maya.userId, 'wishlist', place.id), item);

  await eventually(async () =>
    expect(await storedCopy(place.id)).toMatchObject({ name: place.name }),
  );
});

test('a place that the areas no longer hold opens from its copy', async () => {
  await maya.call('getPlace', SOLIS);
  const placeId = `gone-${randomUUID()}`;
  await adminDb.doc(`places/${placeId}`).set(await storedCopy(SOLIS.placeId));

  expect((await maya.call('getPlace', { ...SOLIS, placeId })).place.name).toBe('Teatro Solís');
});
