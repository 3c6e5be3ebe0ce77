import { distanceKm } from '@domain/geo';

import { catalog, importArea, restaurant } from '../../../../tests/support/areas';
import { at, node, ORIGIN, way } from '../../../../tests/support/osm-extract';

function street(name, fromKm = 0, toKm = fromKm + 0.1) {
  return way({ highway: 'residential', name }, [at(fromKm), at(toKm)]);
}

function door(name, number, km = 0) {
  return node({ 'addr:street': name, 'addr:housenumber': number }, at(km));
}

async function search(elements, query, near = ORIGIN) {
  await importArea([restaurant('Zzz'), ...elements]);
  return catalog().search(query, near);
}

async function labels(...args) {
  return (await search(...args)).map(({ label }) => label);
}

test.each([
  ['Łódź', 'lodz'],
  ['Große Straße', 'GROSSE STRASSE'],
  ['Place de la République', 'republ'],
  ['Rue Chateau', 'château'],
  ['İstiklal Caddesi', 'istiklal'],
  ['Невский проспект', 'НЕВСК'],
  ['Невский проспект', 'невский пр-т'],
  ['Зелёная улица', 'зеленая'],
  ['渋谷センター街', '渋谷'],
  ['渋谷センター街', 'せんたー'],
  ['渋谷センター街', 'ｾﾝﾀｰ'],
  ["Saint Mark's Place", 'st marks pl'],
  ["Rue d'Échange", 'echange'],
  ["Rue d'Échange", 'rue d’echange'],
  ["O'Connell Street", 'oconnell'],
  ['Bulevar General Artigas', 'bvar. artigas'],
  ['Av. Italia', 'avenida italia'],
  ['West 4th Street', 'w 4 st'],
  ['Fifth Avenue', '5th ave'],
  ['Rue Victor Hugo', 'hugo victor'],
  ['Colonia', 'calle colonia'],
  ['Sarandí', 'peatonal sarandi'],
  ['Pocitos', 'barrio pocitos'],
  ['Punta Carretas', 'pta. carretas'],
  ['21 de Setiembre', '21 de septiembre'],
])('%s is found by "%s"', async (name, query) => {
  expect(await labels([street(name), street('Other Road')], query)).toEqual([name]);
});

test.each([
  ['street', street('Thabor')],
  ['neighbourhood', node({ place: 'suburb', name: 'Thabor' })],
  ['town', node({ place: 'village', name: 'Thabor' })],
  ['venue', restaurant('Thabor')],
])('a %s is found as one', async (kind, element) => {
  expect(await search([element], 'thab')).toMatchObject([{ kind, label: 'Thabor' }]);
});

test.each(['nowhere', '.*', '((', 'hoche nowhere'])('"%s" finds nothing', async (query) => {
  expect(await labels([street('Rue Hoche')], query)).toEqual([]);
});

describe('house numbers', () => {
  const name = 'Avenida 18 de Julio';
  const numbers = ['18', '12', '12 bis', '1234', '1902,1910', '74-90', '13 к2 литЖ'];
  const avenue = [street(name), ...numbers.map((number, index) => door(name, number, index / 10))];

  test.each([
    ['18 de julio 1234', '1234'],
    ['1234 18 de julio', '1234'],
    ['18 de julio 1234 apto. 501', '1234'],
    ['1234 18 de julio, Apt #4B', '1234'],
    ['18 de julio 18', '18'],
    ['74-90 18 de julio', '74-90'],
    ['18 de julio 13 к2 литЖ', '13 к2 литЖ'],
    ['18 de julio nº 1910', '1910'],
    ['12bis av 18 de julio', '12 bis'],
    ['18 de julio 12 bis', '12 bis'],
    ['Av. 18 de Julio 1234, 11200 Testville, Some County, France', '1234'],
  ])('"%s" finds number %s', async (query, number) => {
    expect(await labels(avenue, query)).toEqual([`${number} ${name}`]);
  });

  test('a house lies where it is mapped', async () => {
    const [house] = await search(avenue, '18 de julio 1234');
    expect(distanceKm(house, at(0.3))).toBeLessThan(0.002);
  });

  test('a number that the map lacks gives its neighbour, under its own number', async () => {
    expect(await labels(avenue, '18 de julio 1240')).toEqual([`1234 ${name}`]);
  });

  test('a number with no neighbour gives the street', async () => {
    expect(await labels(avenue, '18 de julio 700')).toEqual([name]);
  });

  test('a street known only from its doors is found', async () => {
    expect(await labels([door('Rue Hoche', '3')], 'hoche')).toEqual(['Rue Hoche']);
  });
});

describe('corners', () => {
  const doors = [
    door('Colonia', '1000', 0),
    door('Colonia', '1200', 0.3),
    door('Colonia', '1400', 0.6),
    door('Ejido', '5', 0.61),
    door('Treinta y Tres', '7', 0.01),
    door('Rambla', '9', 3),
  ];

  test.each([
    ['colonia y ejido', 'Colonia & Ejido'],
    ['Colonia esq. Eji', 'Colonia & Ejido'],
    ['ejido & colonia, testville', 'Ejido & Colonia'],
    ['treinta y tres y colonia', 'Treinta y Tres & Colonia'],
    ['colonia y treinta y tres', 'Colonia & Treinta y Tres'],
    ['treinta y tres', 'Treinta y Tres'],
    ['colonia 1200 esq. ejido', '1200 Colonia'],
    ['colonia y', 'Colonia'],
  ])('"%s" finds %s', async (query, label) => {
    expect(await labels(doors, query)).toEqual([label]);
  });

  test('a corner lies where its streets meet', async () => {
    const [corner] = await search(doors, 'colonia y ejido');
    expect(distanceKm(corner, at(0.6))).toBeLessThan(0.002);
  });

  test('a street is found past namesakes that fit its name better', async () => {
    const namesakes = ['Paso', 'Calle', 'Camino'].map((kind) => door(`${kind} Rivera`, '1', 0.2));
    const elements = [...doors, ...namesakes, door('Avenida General Rivera', '2', 0.62)];
    expect(await labels(elements, 'rivera y ejido')).toEqual(['Avenida General Rivera & Ejido']);
  });

  test('streets that never meet give the first of them', async () => {
    expect(await labels(doors, 'colonia y rambla')).toEqual(['Colonia']);
  });
});

describe('namesakes', () => {
  const twoStreets = [
    street('Avenida Brasil'),
    node({ place: 'suburb', name: 'Centro' }),
    street('Avenida Brasil', 8),
    node({ place: 'suburb', name: 'Pocitos' }, at(8)),
  ];
  const details = async (...args) =>
    (await search(twoStreets, ...args)).map(({ detail }) => detail);

  test('far apart stay separate, with the nearer first', async () => {
    expect(await details('brasil', at(7))).toEqual(['Pocitos, Testville', 'Centro, Testville']);
  });

  test('are told apart by a neighbourhood in the query', async () => {
    expect(await details('av. brasil, poci')).toEqual(['Pocitos, Testville']);
  });

  test('that join end to end are one street', async () => {
    const pieces = [
      street('Long Road', 0, 3),
      street('Long Road', 6, 9),
      street('Long Road', 3, 6),
    ];
    expect(await labels(pieces, 'long')).toEqual(['Long Road']);
  });

  test('in two overlapping areas are found once', async () => {
    await importArea([restaurant('Table'), street('Rue Hoche')], '--name', 'Overlap');
    expect(await labels([street('Rue Hoche')], 'hoche')).toEqual(['Rue Hoche']);
  });
});

test('a neighbourhood comes before a nearer venue named after it', async () => {
  const elements = [restaurant('Pizza Pocitos'), node({ place: 'suburb', name: 'Pocitos' }, at(4))];
  expect(await labels(elements, 'pocitos')).toEqual(['Pocitos', 'Pizza Pocitos']);
});

test("a number in a neighbourhood's name is no house number", async () => {
  const elements = [door('Las Rosas', '24'), node({ place: 'suburb', name: '24 de Enero' })];
  expect(await labels(elements, 'las rosas, 24 de enero')).toEqual(['Las Rosas']);
});

test('an area is found by its name, without a position', async () => {
  expect(await search([], 'testv', null)).toMatchObject([{ kind: 'area', label: 'Testville' }]);
});

test('at most eight results come back', async () => {
  const tables = Array.from({ length: 12 }, (_, n) => restaurant(`Table ${n}`));
  expect(await search(tables, 'table')).toHaveLength(8);
});
