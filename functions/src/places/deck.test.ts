import { catalog, deck, importArea, namesOf, restaurant } from '../../../tests/support/areas';
import { at, node } from '../../../tests/support/osm-extract';

const FRIDAY_NIGHT = { scheduledFor: '2027-01-15T20:00' };
const LUNCH = { opening_hours: 'Mo-Su 12:00-15:00' };

const bar = (name, point, tags = {}) => node({ amenity: 'bar', name, ...tags }, point);
const names = async (...args) => namesOf((await deck(...args)).places);

function row(make, name, count, fromKm) {
  return Array.from({ length: count }, (_, n) => make(`${name} ${n}`, at(fromKm + n / 100)));
}

test('a deck holds the nearest 60, nearest first', async () => {
  const places = row(restaurant, 'Table', 70, 0);
  await importArea(places.toReversed());
  expect(await names()).toEqual(places.slice(0, 60).map(({ tags }) => tags.name));
});

test('the chosen types take turns, however many of one lie nearer', async () => {
  await importArea([...row(restaurant, 'Table', 70, 0), ...row(bar, 'Tap', 70, 2)]);
  expect((await names()).filter((name) => name.startsWith('Tap'))).toHaveLength(30);
});

test('a type that runs out leaves its turns to the others', async () => {
  await importArea([...row(restaurant, 'Table', 70, 0), ...row(bar, 'Tap', 2, 2)]);
  expect((await names()).slice(57)).toEqual(['Table 57', 'Tap 0', 'Tap 1']);
});

test('only the chosen types are dealt', async () => {
  await importArea([restaurant('Table'), bar('Tap')]);
  expect(await names({ activityTypes: ['bar'] })).toEqual(['Tap']);
});

test('only places within the radius are dealt', async () => {
  await importArea([restaurant('Inside', at(0.99)), restaurant('Outside', at(0, 1.01))]);
  expect(await names({ radiusKm: 1 })).toEqual(['Inside']);
});

test('places from an earlier round are left out', async () => {
  await importArea([restaurant('Seen', at(0), {}, 1), restaurant('New', at(1))]);
  expect(await names({}, ['node-1'])).toEqual(['New']);
});

describe('a chain', () => {
  test.each([
    ['name', restaurant('BURGER BARN', at(2))],
    ['brand', restaurant('The Barn at the station', at(2), { brand: 'Burger Barn' })],
  ])('known by its %s gives its nearest branch', async (_, farther) => {
    await importArea([farther, restaurant('Burger Barn', at(1))]);
    expect(await names()).toEqual(['Burger Barn']);
  });

  test('gives its next branch when the nearest is closed', async () => {
    await importArea([restaurant('Barn', at(1), LUNCH), restaurant('Barn', at(2), {}, 2)]);
    expect((await deck(FRIDAY_NIGHT)).places).toMatchObject([{ id: 'node-2' }]);
  });
});

describe('with a time', () => {
  test('closed places are left out before the 60 are chosen', async () => {
    const shut = row((name, point) => restaurant(name, point, LUNCH), 'Lunch', 10, 0);
    await importArea([...shut, ...row(restaurant, 'Table', 60, 1)]);
    expect(await names(FRIDAY_NIGHT)).toEqual(Array(60).fill(expect.stringMatching(/^Table/)));
  });

  test('a place with unreadable hours stays', async () => {
    await importArea([restaurant('Table', at(0), { opening_hours: 'ask Ana' })]);
    expect((await deck(FRIDAY_NIGHT)).places).toMatchObject([{ hours: null }]);
  });

  test('a bar open from Friday evening is dealt for 1 AM on Saturday', async () => {
    await importArea([bar('Tap', at(0), { opening_hours: 'Fr 18:00-02:00' })]);
    expect(await names({ scheduledFor: '2027-01-16T01:00' })).toEqual(['Tap']);
  });

  test('an empty deck counts the places in range that were closed', async () => {
    await importArea([0, 1, 9].map((km) => restaurant(`Lunch ${km}`, at(km), LUNCH)));
    expect(await deck({ ...FRIDAY_NIGHT, radiusKm: 3 })).toMatchObject({ places: [], closed: 2 });
  });

  test("moving it gives the cards that week's hours", async () => {
    await importArea([restaurant('Terrace', at(0), { opening_hours: 'Jul Mo 10:00-11:00' })]);
    const moved = await catalog().withHoursFor((await deck()).places, '2027-07-05T10:30');
    expect(moved).toMatchObject([{ name: 'Terrace', hours: [{ opens: 600, closes: 660 }] }]);
  });

  test('moving it keeps a card whose place has left the map', async () => {
    await importArea([restaurant('Gone', at(0), LUNCH)]);
    const { places } = await deck();
    await importArea([restaurant('New')]);
    expect(await catalog().withHoursFor(places, '2027-07-05T10:30')).toEqual(places);
  });
});

describe('beside another area', () => {
  const shared = restaurant('Shared', at(2), {}, 5);
  const nextDoor = [restaurant('Shared, renamed', at(2), {}, 5), restaurant('Over there', at(6))];

  beforeEach(() => importArea([restaurant('Here'), shared]));

  test('a deck draws on both, and holds a place that they share once', async () => {
    await importArea(nextDoor, '--name', 'Next door');
    expect(await names()).toEqual(['Here', 'Shared', 'Over there']);
  });

  test.each([
    ['--zone', 'Europe/London'],
    ['--currency', 'GBP'],
  ])('a deck stays at home when the other has %s %s', async (...flag) => {
    await importArea(nextDoor, '--name', 'Next door', ...flag);
    expect(await names()).toEqual(['Here', 'Shared']);
  });
});
