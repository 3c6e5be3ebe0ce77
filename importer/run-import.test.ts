import { readdirSync, readFileSync } from 'node:fs';

import {
  cardsFrom,
  catalog,
  deck,
  importArea,
  importFile,
  namesOf,
  restaurant,
  scratch,
  scratchFile,
} from '../tests/support/areas';
import { at, encodeExtract, node } from '../tests/support/osm-extract';
import { runImport } from './run-import';

const ana = restaurant('Chez Ana');
const whole = encodeExtract([ana]);
const importedArea = () => catalog().centers()[0].area;

describe('options', () => {
  test('--help shows the usage', async () => {
    expect(await runImport(['--help'])).toContain('Usage: npm run places:import');
  });

  test.each([
    [[], 'Name an .osm.pbf file'],
    [['a.pbf'], '--name: Name the area'],
    [['a.pbf', '--name', 'Las', 'Palmas'], 'Put quotes around a name'],
    [['a.pbf', '--name', 'A', '--colour'], "Unknown option '--colour'"],
    [['a.pbf', '--name', 'A', '--zone', 'Mars/Olympus'], '--zone: Give a time zone'],
    [['a.pbf', '--name', 'A', '--currency', 'euro'], '--currency: Give a code'],
    [['a.pbf', '--name', 'A'], 'a.pbf does not exist.'],
    [['.', '--name', 'A'], '. is not a file.'],
  ])('%j is refused with "%s"', async (args, message) => {
    await expect(runImport(args)).rejects.toThrow(message);
  });
});

describe('the area', () => {
  test.each([
    [{ lat: 35.66, lng: 139.7 }, 'Asia/Tokyo', '¥'],
    [{ lat: 28.12, lng: -15.43 }, 'Atlantic/Canary', '€'],
    [{ lat: 51.51, lng: -0.13 }, 'Europe/London', '£'],
    [{ lat: 21.31, lng: -157.86 }, 'Pacific/Honolulu', '$'],
  ])('at %j takes the zone %s and the sign %s', async (point, name, currencySign) => {
    await importArea([restaurant('Ana', point)]);
    expect(importedArea()).toMatchObject({ zone: { name }, currencySign });
  });

  test('takes the zone and currency that the operator names', async () => {
    await importArea([ana], '--zone', 'europe/london', '--currency', 'gbp');
    expect(importedArea()).toMatchObject({ zone: { name: 'Europe/London' }, currencySign: '£' });
  });

  test("carries the extract's date and credit", async () => {
    await importFile(scratchFile('dated.osm.pbf', encodeExtract([ana], '2026-07-28T20:21:00Z')));
    expect(importedArea()).toMatchObject({
      dataDate: '2026-07-28',
      credit: '© OpenStreetMap contributors',
    });
  });

  test.each([
    ['São Paulo', 'sao-paulo'],
    ['Łódź', 'lodz'],
    ['Санкт-Петербург', 'sankt-peterburg'],
    ['東京', 'dongjing'],
    ['../Up there', 'up-there'],
    ['???', expect.stringMatching(/^area-[0-9a-f]{8}$/)],
  ])('named %s gets a valid id', async (name, id) => {
    await importArea([ana], '--name', name);
    expect(importedArea()).toMatchObject({ id, name });
  });
});

describe('importing again', () => {
  const badFiles = [
    ['empty', '', 'is empty.'],
    ['XML', '<?xml version="1.0"?><osm></osm>', 'is not an OpenStreetMap extract'],
    ['truncated', whole.subarray(0, -9), 'is cut short or damaged.'],
    ['damaged', Buffer.from(whole).fill(7, whole.length - 20), 'is cut short or damaged.'],
    ['placeless', encodeExtract([node({ amenity: 'bench' })]), 'holds no named place'],
  ];

  beforeEach(() => importArea([ana]));

  test.each(badFiles)('from a file that is %s names the fault', async (_, content, message) => {
    await expect(importFile(scratchFile('bad.osm.pbf', content))).rejects.toThrow(message);
  });

  test.each(badFiles)('from a file that is %s leaves the area whole', async (_, content) => {
    await importFile(scratchFile('bad.osm.pbf', content)).catch(() => {});
    expect(namesOf((await deck()).places)).toEqual(['Chez Ana']);
  });

  test('with a bad sheet leaves the old area and nothing else', async () => {
    const sheet = scratchFile('details.csv', 'id,rating\nnode/1,great');
    await importArea([restaurant('Le Quai')], '--details', sheet).catch(() => {});
    expect(readdirSync(scratch('areas'))).toEqual(['testville']);
    expect(namesOf((await deck()).places)).toEqual(['Chez Ana']);
  });

  test('keeps the ids of places', async () => {
    const cards = await cardsFrom([restaurant('Le Quai', at(1)), ana]);
    expect(cards.find(({ name }) => name === 'Chez Ana').id).toBe(`node-${ana.id}`);
  });

  test('drops the places that the new extract lacks', async () => {
    expect(namesOf(await cardsFrom([restaurant('Le Quai')]))).toEqual(['Le Quai']);
  });

  test("never deletes a file of the operator's that lies in the area's folder", async () => {
    const notes = scratchFile('areas/testville/notes.txt', 'mine');
    await expect(importArea([ana])).rejects.toThrow('which holds notes.txt');
    expect(readFileSync(notes, 'utf8')).toBe('mine');
  });
});

test.each([/Restaurants +2\n/, /hours +50%\n/, /an address +0%\n/, /no name +1\n/, /private +1\n/])(
  'the summary has the row %s',
  async (row) => {
    const summary = await importArea([
      ana,
      restaurant('Le Quai', at(1), { opening_hours: '24/7' }),
      restaurant('Staff canteen', at(2), { access: 'private' }),
      node({ amenity: 'bar' }),
    ]);
    expect(summary).toMatch(row);
  },
);
