import { distanceKm } from '@domain/geo';

import { cardsFrom, importArea, namesOf, restaurant } from '../../tests/support/areas';
import { at, node, ORIGIN, relation, way } from '../../tests/support/osm-extract';

const PARK = { leisure: 'park', name: 'Thabor' };
const SQUARE = [at(0, 0), at(0, 1), at(1, 1), at(1, 0)];
const DOOR = { 'addr:street': 'Rue Hoche', 'addr:housenumber': '12' };

async function cardWith(tags, point = ORIGIN) {
  return (await cardsFrom([restaurant('Chez Ana', point, tags)]))[0];
}

describe('geometry', () => {
  test.each([
    ['a way', way(PARK, SQUARE)],
    ['a relation', relation(PARK, [way({}, SQUARE.slice(0, 2)), way({}, SQUARE.slice(2))])],
    ['a way with missing nodes', way(PARK, [null, ...SQUARE, null])],
    ['a file out of order', relation(PARK, SQUARE.map((point) => node({}, point)).reverse())],
  ])('a park from %s lies at its middle', async (_, park) => {
    const [card] = await cardsFrom([park]);
    expect(distanceKm(card, at(0.5, 0.5))).toBeLessThan(0.005);
  });

  test('a way with none of its nodes is left out', async () => {
    const cards = await cardsFrom([way(PARK, [null, null]), restaurant('Chez Ana')]);
    expect(namesOf(cards)).toEqual(['Chez Ana']);
  });

  test('an id beyond 32 bits is kept exactly', async () => {
    const [card] = await cardsFrom([restaurant('Chez Ana', ORIGIN, {}, 13_123_456_789)]);
    expect(card.providerId).toBe('node/13123456789');
  });
});

describe('a place mapped twice', () => {
  const twice = [way({ ...PARK, wheelchair: 'yes' }, SQUARE), node(PARK, at(0.1, 0.1), 7)];

  test("appears once, under its node's id", async () => {
    expect((await cardsFrom(twice)).map(({ id }) => id)).toEqual(['node-7']);
  });

  test('keeps what either mapping knew', async () => {
    expect((await cardsFrom(twice))[0].features).toEqual(['step-free']);
  });

  test('is not two branches a street apart', async () => {
    expect(await importArea([restaurant('Ana'), restaurant('Ana', at(0.2))])).toMatch(
      /\n2 places$/,
    );
  });
});

test.each([
  { disused: 'yes' },
  { access: 'private' },
  { opening_hours: 'closed "for repairs"' },
  { opening_hours: '"Temporarily closed"' },
  { name: '  ' },
])('a place tagged %j is left out', async (tags) => {
  const cards = await cardsFrom([restaurant('Gone', ORIGIN, tags), restaurant('Chez Ana')]);
  expect(namesOf(cards)).toEqual(['Chez Ana']);
});

test.each([
  [{ amenity: 'restaurant' }, 'restaurant', null],
  [{ amenity: 'pub' }, 'bar', 'Pub'],
  [{ amenity: 'bar', cocktails: 'yes' }, 'bar', 'Cocktail bar'],
  [{ amenity: 'pub', microbrewery: 'yes' }, 'winery', 'Brewery'],
  [{ amenity: 'cafe' }, 'cafe', null],
  [{ amenity: 'ice_cream' }, 'dessert', 'Ice cream shop'],
  [{ amenity: 'nightclub' }, 'nightlife', 'Nightclub'],
  [{ natural: 'beach' }, 'outdoor', 'Beach'],
  [{ amenity: 'cinema' }, 'entertainment', 'Cinema'],
  [{ tourism: 'museum' }, 'arts', 'Museum'],
  [{ leisure: 'bowling_alley' }, 'sports', 'Bowling alley'],
  [{ shop: 'books' }, 'shopping', 'Bookshop'],
  [{ leisure: 'fitness_centre' }, 'wellness', 'Gym'],
])('%j is in the category %s, as the kind %s', async (tags, category, kind) => {
  expect(await cardsFrom([node({ name: 'Ana', ...tags })])).toMatchObject([{ category, kind }]);
});

describe('the address', () => {
  test('starts with the number in France', async () => {
    expect((await cardWith(DOOR)).address).toBe('12 Rue Hoche');
  });

  test('ends with the number in Germany', async () => {
    expect((await cardWith(DOOR, { lat: 52.52, lng: 13.4 })).address).toBe('Rue Hoche 12');
  });

  test('goes by district and block in Japan', async () => {
    const tags = { 'addr:quarter': '神南', 'addr:block_number': '19', 'addr:housenumber': '8' };
    expect((await cardWith(tags, { lat: 35.66, lng: 139.7 })).address).toBe('神南 19-8');
  });

  test('can come from contact tags', async () => {
    const tags = { 'contact:street': 'Rue Hoche', 'contact:housenumber': '3' };
    expect((await cardWith(tags)).address).toBe('3 Rue Hoche');
  });

  test.each([
    [25, 'Near 12 Rue Hoche'],
    [35, null],
  ])('of a place %i m from a door is %s', async (metres, address) => {
    const cards = await cardsFrom([restaurant('Chez Ana'), node(DOOR, at(metres / 1000))]);
    expect(cards).toMatchObject([{ address }]);
  });
});

describe('the card', () => {
  test.each([
    ['http://ana.example/menu', 'http://ana.example/menu'],
    ['www.ana.example', 'https://www.ana.example/'],
    ['https://ana.example;https://other.example', 'https://ana.example/'],
    ['javascript:alert(1)', null],
    ['ftp://ana.example', null],
    ['ana@mail.example', null],
    ['none', null],
  ])('reads the website %s as %s', async (website, expected) => {
    expect((await cardWith({ website })).website).toBe(expected);
  });

  test('takes the first of several phone numbers', async () => {
    expect((await cardWith({ phone: '+33 2 99 01; +33 2 99 02' })).phone).toBe('+33 2 99 01');
  });

  test('lists cuisines in order', async () => {
    const { cuisines } = await cardWith({ cuisine: 'Pizza; steak house' });
    expect(cuisines).toEqual(['pizza', 'steak_house']);
  });

  test('lists only the features that are known to be there', async () => {
    const tags = {
      'diet:vegan': 'only',
      'diet:vegetarian': 'no',
      outdoor_seating: 'terrace',
      wheelchair: 'limited',
    };
    expect((await cardWith(tags)).features).toEqual(['vegan', 'outdoor-seating']);
  });

  test('takes no rating, price or photo from the map', async () => {
    const card = await cardWith({ stars: '4', price: '$$', image: 'https://ana.example/a.jpg' });
    expect(card).toMatchObject({ rating: null, priceLevel: null, photoUrls: [] });
  });
});
