import { cardsFrom, importArea, restaurant, scratchFile } from '../../tests/support/areas';
import { ORIGIN } from '../../tests/support/osm-extract';

const ana = restaurant('Chez Ana', ORIGIN, { opening_hours: 'Tu 09:00-10:00' }, 1);

async function cardFrom(sheet) {
  return (await cardsFrom([ana], '--details', scratchFile('details.csv', sheet)))[0];
}

test.each([
  ['commas', 'id,rating,rating_count,price\nnode/1,4.5,1200,2\n'],
  ['semicolons and decimal commas', 'id;rating;rating_count;price\nnode/1;4,5;1.200;2'],
  ['tabs', 'id\trating\trating_count\tprice\nnode/1\t4.5\t1 200\t2'],
  ['quotes', '"id","rating","rating_count","price"\n"node/1","4,5","1,200","2"'],
  [
    'Windows line ends and a byte order mark',
    '\uFEFFid,rating,rating_count,price\r\nnode/1,4.5,1200,2\r\n',
  ],
  ['any case and spacing', ' ID , Rating,Rating Count,PRICE\n Node/1 , 4.5 ,1200, 2'],
  [
    'a title and empty rows',
    'Our places, 2027\n;;;\nid;rating;rating_count;price\n\n;;;\nnode/1;4.5;1200;2',
  ],
  ['other columns in another order', 'price,notes,id,rating_count,rating\n2,nice,node/1,1200,4.5'],
  ['wide digits and an exponent', 'id,rating,rating_count,price\nnode/1,4.5E+00,１２００,２'],
  ['"n/a" and dashes', 'id,rating,rating_count,price,hours,photos\nnode/1,4.5,1200,2,N/A,-'],
  ['dollar signs', 'id,rating,rating_count,price\nnode/1,4.5,1200,$$'],
  ['euro signs', 'id,rating,rating_count,price\nnode/1,4.5,1200,€€'],
  ['two decimals everywhere', 'id,rating,rating_count,price\nnode/1,4.50,"1,200.00",2.00'],
  [
    'a link for an id',
    'id,rating,rating_count,price\nhttps://www.openstreetmap.org/node/1,4.5,1200,2',
  ],
])('a sheet with %s is read', async (_, sheet) => {
  expect(await cardFrom(sheet)).toMatchObject({ rating: 4.5, ratingCount: 1200, priceLevel: 2 });
});

test("the sheet's hours replace the map's", async () => {
  const { hours } = await cardFrom('id,hours\nnode/1,Mo 09:00-17:00');
  expect(hours).toEqual([{ opens: 540, closes: 1020 }]);
});

test("an empty cell leaves the map's hours", async () => {
  const { hours } = await cardFrom('id,rating,hours\nnode/1,4,');
  expect(hours).toEqual([{ opens: 1980, closes: 2040 }]);
});

test.each([
  ['id,rating\nnode/1,8.7', 'line 2: rating "8.7" must be a number from 1 to 5.'],
  ['id,price\nnode/1,$$$$$', 'line 2: price "$$$$$" must be 1 to 4'],
  ['id,rating,rating_count\nnode/1,4,12.5', 'line 2: rating_count "12.5" must be a whole number.'],
  ['id,rating_count\nnode/1,12', 'line 2: rating_count "12" needs a rating beside it.'],
  ['id,hours\nnode/1,whenever', 'line 2: hours "whenever" must look like'],
  ['id,hours\nnode/1,Mo-Fr 9-5', 'line 2: hours "Mo-Fr 9-5" must look like'],
  ['id,rating\n,4', 'line 2: id is missing.'],
  ['id,rating\n1,4', 'line 2: id "1" must look like node/123.'],
  ['id,rating\nnode/1,4,5', 'line 2: it has more cells than the header'],
  ['id,rating\nnode/1,"4', 'line 2: a quotation mark is not closed.'],
  ['id,rating\nnode/1,4\nnode/1,5', 'line 3: node/1 is on line 2 too.'],
  ['Title\n\nid,notes,rating\nnode/2,"two\nlines",4\nnode/1,,x', 'line 6: rating "x"'],
  ['name,rating\nChez Ana,4', 'has no header row with "id"'],
  ['id,rating,Rating\nnode/1,4,5', 'has two "rating" columns.'],
])('the sheet %j is refused with its line and cause', async (sheet, message) => {
  await expect(cardFrom(sheet)).rejects.toThrow(message);
});

test('a credit in a legacy encoding is refused, not garbled', async () => {
  const sheet = Buffer.from('id,photo_credit\nnode/1,José', 'latin1');
  await expect(cardFrom(sheet)).rejects.toThrow('line 2: it is not UTF-8');
});

test('a credit too long for a card is refused', async () => {
  const sheet = `id,photo_credit\nnode/1,${'x'.repeat(501)}`;
  await expect(cardFrom(sheet)).rejects.toThrow('must be 500 characters or fewer');
});

test('every bad row is reported at once', async () => {
  await expect(cardFrom('id,rating\nnode/1,x\nnode/2,y')).rejects.toThrow(/line 2.*\n.*line 3/);
});

test('a row about a place that has left the map is reported and does not stop the import', async () => {
  const summary = await importArea([ana], '--details', scratchFile('d.csv', 'id,rating\nnode/9,4'));
  expect(summary).toMatch(/line 2: node\/9 is not a place in this area\n\n1 places$/);
});
