import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, Platform } from 'react-native';

import { PlaceArtwork } from '@/places/artwork/place-artwork';

import { fixedPosition } from '../../dev/stand-ins/position';
import { MONTEVIDEO } from '../support/plans';
import { allText, see, tap } from './support/hands';
import { openCard } from './support/journeys';
import { fridayAt, OSTERIA } from './support/town';

const onFriday = (clock) => ({ scheduledFor: fridayAt(clock) });

test('a screen reader hears a card as one sentence', async () => {
  await openCard(OSTERIA, onFriday('19:30'));

  await see(
    'Osteria Marea, Italian restaurant, rated 4.6 out of 5 from 212 ratings, price level 2 of 4, 450 m away, Open Fri 7:30 PM, until 11 PM, Vegetarian options, Outdoor seating, 18 Netmakers Lane.',
  );
});

test('a card without a rating or a price shows neither', async () => {
  await openCard('demo-bar-faro', { ...onFriday('19:30'), activityTypes: ['bar'] });

  const text = allText();
  expect(text.slice(text.indexOf('Bar Faro'), text.indexOf('Near 4 Signal Street'))).toEqual([
    'Bar Faro',
    'Cocktail bar · 600 m',
    'Closes 30 min after you arrive',
    'Step-free access',
  ]);
});

test("tapping a photo's side turns the carousel", async () => {
  await openCard(OSTERIA);
  await see('Photo 1 of 3');

  await tap('Next photo');

  await see('Photo 2 of 3');
});

test("the next card's photos are fetched ahead, from an address that serves them", async () => {
  const prefetch = jest.spyOn(Image, 'prefetch');
  const { next } = await openCard(OSTERIA);

  const [address] = prefetch.mock.calls.find(([uri]) => uri.endsWith(next.photoUrls[0]));

  expect((await fetch(address)).headers.get('content-type')).toBe('image/webp');
});

test('artwork takes the place of a photo that fails', async () => {
  const { card } = await openCard(OSTERIA);
  const artworkIds = () =>
    screen.UNSAFE_queryAllByType(PlaceArtwork).map(({ props }) => props.subject.id);
  const photo = screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.source.uri.endsWith(card.photoUrls[0]));
  expect(artworkIds()).not.toContain(OSTERIA);

  fireEvent(photo, 'error');

  expect(artworkIds()).toContain(OSTERIA);
});

test("the address opens the platform's maps app", async () => {
  const { card } = await openCard(OSTERIA);

  await tap('Directions to 18 Netmakers Lane');

  const start = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'https://www.google.com/maps/dir/?api=1&destination=',
  });
  expect(Linking.openURL).toHaveBeenCalledWith(`${start}${card.lat},${card.lng}`);
});

test('distance is from the phone when it is nearby', async () => {
  await openCard(OSTERIA, {}, { position: fixedPosition({ lat: 44.71, lng: -124.05 }, 'granted') });

  await see(/^Italian restaurant · (9|10)(\.\d)? km$/);
});

test.each([
  ['location is denied', fixedPosition({ lat: 44.71, lng: -124.05 }, 'denied')],
  ['the phone is far away', fixedPosition(MONTEVIDEO, 'granted')],
])("distance is from the plan's centre when %s", async (_when, position) => {
  await openCard(OSTERIA, {}, { position });

  await see('Italian restaurant · 450 m');
});

test("the details mark the plan's day in the week", async () => {
  await openCard(OSTERIA, onFriday('19:30'));

  await tap('Osteria Marea');

  await see("Friday, the plan's day: 5 PM – 11 PM");
});

test('the details call the place', async () => {
  await openCard(OSTERIA);
  await tap('Osteria Marea');

  await tap('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15415550100');
});

test("a real venue's details credit OpenStreetMap and give the data's date", async () => {
  const { card } = await openCard(null, { center: MONTEVIDEO });

  await tap(card.name);

  await see('© OpenStreetMap contributors · Data from Dec 4, 2017');
});
