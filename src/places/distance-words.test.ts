import { EUROPE, US } from '../../tests/support/formats';
import { distanceWords } from './distance-words';

test.each([
  [0, '10 m', '10 ft'],
  [0.1, '100 m', '330 ft'],
  [0.998, '1 km', '0.6 mi'],
  [12.34, '12.3 km', '7.7 mi'],
])('%f km reads "%s" or "%s"', (km, metric, imperial) => {
  expect([distanceWords(km, EUROPE), distanceWords(km, US)]).toEqual([metric, imperial]);
});
