import { chooseScene } from './choose-scene';
import { Burger } from './scenes/dishes/burger';
import { Pizza } from './scenes/dishes/pizza';
import { PizzaOven } from './scenes/dishes/pizza-oven';
import { PizzaSlice } from './scenes/dishes/pizza-slice';
import { Sushi } from './scenes/dishes/sushi';
import { Bowling } from './scenes/games/bowling';
import { Spa } from './scenes/wellness/spa';

const ids = Array.from({ length: 60 }, (_, index) => `node-${4_200_000 + index}`);

/** The scenes that sixty such places get between them. */
function scenesOf(known) {
  const subject = { category: 'restaurant', kind: null, cuisines: [], ...known };
  return new Set(ids.map((id) => chooseScene({ ...subject, id })));
}

test('a pizza place gets pizza', () => {
  expect(scenesOf({ cuisines: ['pizza'] })).toEqual(new Set([Pizza, PizzaSlice, PizzaOven]));
});

test('the first cuisine that has a scene decides', () => {
  expect(scenesOf({ cuisines: ['regional', 'sushi', 'pizza'] })).toEqual(new Set([Sushi]));
});

test('a cuisine counts for more than a kind', () => {
  expect(scenesOf({ kind: 'Fast food', cuisines: ['burger'] })).toEqual(new Set([Burger]));
});

test('a kind counts for more than a category', () => {
  expect(scenesOf({ category: 'sports', kind: 'Bowling alley' })).toEqual(new Set([Bowling]));
});

test('a kind without a scene goes by its category', () => {
  expect(scenesOf({ category: 'wellness', kind: 'Salt cave' })).toEqual(new Set([Spa]));
});

test('a cuisine named like a built-in property is just unknown', () => {
  expect(scenesOf({ cuisines: ['constructor'] })).toEqual(scenesOf({}));
});

test('a brewery that serves burgers is not drawn as a burger', () => {
  expect(scenesOf({ category: 'winery', cuisines: ['burger'] })).not.toContain(Burger);
});

test('a restaurant of unknown cuisine is not drawn as sushi', () => {
  expect(scenesOf({})).not.toContain(Sushi);
});

test.each([
  ['restaurant', 10],
  ['bar', 6],
  ['cafe', 5],
])('sixty places of the %s category share at least %i scenes', (category, least) => {
  expect(scenesOf({ category }).size).toBeGreaterThanOrEqual(least);
});
