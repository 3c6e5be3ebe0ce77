import { catalog, deck, importArea, restaurant, scratchFile } from '../../../tests/support/areas';
import { at, node, ORIGIN } from '../../../tests/support/osm-extract';

const downtown = Array.from({ length: 120 }, (_, n) => restaurant(`Table ${n}`, at(n / 500)));

describe('an area with a stray feature far away', () => {
  beforeEach(() => importArea([...downtown, restaurant('Ferry kiosk', at(40, 40))]));

  test.each([
    ['the ground between', at(20, 20)],
    ['the stray', at(40, 40)],
  ])('does not cover %s', (_, point) => {
    expect(catalog().describe(point)).toBeNull();
  });

  test('deals no deck around the stray', async () => {
    expect(await deck({ center: at(40, 40) })).toBeNull();
  });

  test('does not offer the stray as a centre', async () => {
    expect(await catalog().search('ferry kiosk', null)).toEqual([]);
  });

  test('is listed at its busy centre', () => {
    expect(catalog().centers()).toMatchObject([
      { label: 'Testville', detail: 'France', lat: expect.closeTo(ORIGIN.lat), lng: ORIGIN.lng },
    ]);
  });
});

describe('a position', () => {
  const city = node({ place: 'city', name: 'Rennes' }, at(5));

  test.each([
    ['neighbourhood', [city, node({ place: 'suburb', name: 'Thabor' }, at(1))], 'Thabor'],
    ['town', [city, node({ place: 'suburb', name: 'Far off' }, at(4))], 'Rennes'],
    ['area', [], 'Testville'],
  ])('is named after its %s, and stays where it is', async (kind, localities, label) => {
    await importArea([restaurant('Table'), ...localities]);
    expect(catalog().describe(at(0.1))).toMatchObject({ kind, label, ...at(0.1) });
  });

  test('belongs to the city rather than to a small town that is nearer', async () => {
    const small = node({ place: 'city', name: 'Cesson', population: '15000' }, at(-2.5));
    await importArea([restaurant('Table'), city, small]);
    expect(catalog().describe(ORIGIN).label).toBe('Rennes');
  });

  test('in two areas belongs to the one that knows more around it', async () => {
    await importArea([restaurant('Edge')], '--name', 'Aside');
    await importArea(downtown);
    expect(catalog().describe(ORIGIN).area.id).toBe('testville');
  });
});

test("the current week starts on today's date by the place's clock", async () => {
  await importArea([restaurant('Table', ORIGIN, { opening_hours: 'Jan Su 10:00-11:00' }, 1)]);
  const inFebruaryThere = catalog(Date.parse('2027-01-31T23:30:00Z'));
  const { place } = await inFebruaryThere.currentCard(inFebruaryThere.find('testville', 'node-1'));
  expect(place.hours).toEqual([]);
});

describe('loading', () => {
  beforeEach(() => importArea([restaurant('Table')]));

  test('an area of an unknown format names the fix', () => {
    scratchFile('areas/testville/area.json', '{"format":2}');
    expect(() => catalog().centers()).toThrow(/has area format 2, .* import the area again/);
  });

  test('nothing is read until places are asked for', () => {
    scratchFile('areas/testville/area.json', 'unreadable');
    expect(() => catalog()).not.toThrow();
  });

  test('a deck reads no venues of an area out of its reach', async () => {
    await importArea([restaurant('Far', at(100))], '--name', 'Far');
    scratchFile('areas/far/venues.json.gz', 'unreadable');
    expect((await deck()).places).toHaveLength(1);
  });
});
