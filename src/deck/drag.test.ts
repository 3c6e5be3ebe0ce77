import { verdictOf } from './drag';

const WIDTH = 400;

test.each([
  ['a long drag right likes', 150, 0, 'like'],
  ['a long drag left passes', -150, 0, 'pass'],
  ['a short drag springs back', 100, 0, null],
  ['a short, quick flick counts', 60, 900, 'like'],
  ['a twitch does not count, however quick', 15, 3000, null],
  ['a card thrown back towards the middle decides nothing', 150, -3000, null],
])('%s', (_name, travel, velocity, verdict) => {
  expect(verdictOf(travel, velocity, WIDTH)).toBe(verdict);
});
