import { distanceKm } from './geo';

test.each([
  ['a point and itself', { lat: 48, lng: 2 }, { lat: 48, lng: 2 }, 0],
  ['Paris and London', { lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 }, 343.6],
  ['two sides of the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.2],
  ['two meridians at 60° north', { lat: 60, lng: 30 }, { lat: 60, lng: 31 }, 55.6],
  ['opposite ends of the Earth', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20015.1],
])('the distance between %s', (_, from, to, km) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 1);
});
