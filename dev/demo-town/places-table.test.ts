import { categorySchema } from '@domain/categories';
import { distanceKm } from '@domain/geo';

import { readTownPlaces } from './places-table';
import { TOWN_CENTER } from './port-alder';
import { positionOf } from './street-map';

const venues = readTownPlaces().map(({ venue }) => venue);

test.each(categorySchema.options)('a %s place lies within 3 km of the centre', (category) => {
  const near = venues.filter((venue) => distanceKm(TOWN_CENTER, venue) <= 3);

  expect(near.map((venue) => venue.category)).toContain(category);
});

test('no two places share an id', () => {
  expect(new Set(venues.map(({ providerId }) => providerId)).size).toBe(venues.length);
});

test('a place stands where its address is', () => {
  const marea = venues.find(({ name }) => name === 'Osteria Marea');

  expect(distanceKm(TOWN_CENTER, marea)).toBeCloseTo(0.45);
});

test('an address that is not on the map is refused by name', () => {
  expect(() => positionOf('9 Nowhere Road')).toThrow('"9 Nowhere Road"');
});
