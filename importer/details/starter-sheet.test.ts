import { readFileSync } from 'node:fs';
import { parse, unparse } from 'papaparse';

import { cardsFrom, importArea, restaurant, scratch, scratchFile } from '../../tests/support/areas';
import { ORIGIN } from '../../tests/support/osm-extract';

const ana = restaurant('Chez "Ana"; bar, café', ORIGIN, { 'addr:street': 'Rue Hoche' }, 1);

async function starterRows(place) {
  await importArea([place], '--starter-sheet', scratch('starter.csv'));
  const text = readFileSync(scratch('starter.csv'), 'utf8');
  return parse(text, { header: true, skipEmptyLines: true }).data;
}

test('the starter sheet lists ids, names and addresses', async () => {
  expect(await starterRows(ana)).toMatchObject([
    { id: 'node/1', name: 'Chez "Ana"; bar, café', address: 'Rue Hoche', rating: '' },
  ]);
});

test.each(['=1+1', '+39 Pizza', '-18°', '@Home'])('the name %s is no formula', async (name) => {
  expect(await starterRows(restaurant(name))).toMatchObject([{ name: `'${name}` }]);
});

test('a filled starter sheet is a details sheet', async () => {
  const [row] = await starterRows(ana);
  const filled = scratchFile('filled.csv', unparse([{ ...row, rating: 4 }]));
  expect(await cardsFrom([ana], '--details', filled)).toMatchObject([{ rating: 4 }]);
});

test('the starter sheet never replaces a file', async () => {
  const filled = scratchFile('starter.csv', 'id,rating\nnode/1,4');
  await expect(starterRows(ana)).rejects.toThrow('exists already');
  expect(readFileSync(filled, 'utf8')).toBe('id,rating\nnode/1,4');
});
