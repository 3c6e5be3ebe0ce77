import { execFileSync } from 'node:child_process';

import { weekHours } from './week-hours';

const RENNES = { lat: 48.11, lng: -1.68, countryCode: 'FR', zoneName: 'Europe/Paris' };
const MONTEVIDEO = { lat: -34.9, lng: -56.19, countryCode: 'UY', zoneName: 'America/Montevideo' };
const NEW_YORK = { lat: 40.72, lng: -74, countryCode: 'US', zoneName: 'America/New_York' };
const TROMSO = { lat: 69.65, lng: 18.96, countryCode: 'NO', zoneName: 'Europe/Oslo' };
const FRIDAY = '2027-01-15T19:30';

function moment(minutes) {
  const day = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'][Math.floor(minutes / 1440) % 7];
  return `${day} ${new Date(minutes * 60_000).toISOString().slice(11, 16)}`;
}

function inWords(hours) {
  return hours.map(
    ({ opens, closes, unsure }) => `${moment(opens)} to ${moment(closes)}${unsure ? '?' : ''}`,
  );
}

async function week(value, from = FRIDAY, where = RENNES) {
  return inWords(await weekHours(value, where, from));
}

test.each([
  [
    'a midday break',
    'Mo 09:00-12:00,14:00-18:00',
    ['Mo 09:00 to Mo 12:00', 'Mo 14:00 to Mo 18:00'],
  ],
  ['a day off', 'Mo-We 09:00-17:00; Tu off', ['Mo 09:00 to Mo 17:00', 'We 09:00 to We 17:00']],
  ['AM and PM', 'Mon 9am-5pm', ['Mo 09:00 to Mo 17:00']],
  ['whole days', 'Th-Sa 00:00-24:00', ['Th 00:00 to Su 00:00']],
  ['an open end', 'Mo 12:00-14:00+', ['Mo 12:00 to Mo 14:00', 'Mo 14:00 to Tu 00:00?']],
  ['two comments', 'Mo 09:00-12:00 open "a; b", Mo 12:00-15:00 open "c"', ['Mo 09:00 to Mo 15:00']],
])('hours with %s', async (_, value, expected) => {
  expect(await week(value)).toEqual(expected);
});

test('24/7 is one opening as long as the week', async () => {
  expect(await weekHours('24/7', RENNES, FRIDAY)).toEqual([{ opens: 0, closes: 10080 }]);
});

describe('a night past midnight', () => {
  test.each([
    ['is one opening', 'Fr 18:00-02:00', ['Fr 18:00 to Sa 02:00']],
    ['can be written with hours past 24', 'Fr 18:00-26:30', ['Fr 18:00 to Sa 02:30']],
    ['runs from Sunday into Monday', 'Su 18:00-02:00', ['Su 18:00 to Mo 02:00']],
    ['runs from the seventh day into the first', 'Th 18:00-02:00', ['Th 18:00 to Fr 02:00']],
    [
      "is not cut by the next day's hours",
      'Sa 18:00-02:00; Su 12:00-15:00',
      ['Sa 18:00 to Su 02:00', 'Su 12:00 to Su 15:00'],
    ],
    ['is not cut by a day off', 'Sa 18:00-02:00; Su off', ['Sa 18:00 to Su 02:00']],
    ['does not follow a day off', 'Fr-Sa 18:00-02:00; Fr off', ['Sa 18:00 to Su 02:00']],
    [
      'ends as its own day says',
      'Fr-Sa 18:00-02:00; Sa 18:00-04:00',
      ['Fr 18:00 to Sa 02:00', 'Sa 18:00 to Su 04:00'],
    ],
  ])('%s', async (_, value, expected) => {
    expect(await week(value)).toEqual(expected);
  });

  test("reaches the first day from the season's last night", async () => {
    expect(await week('Jan Su 18:00-02:00', '2027-02-01T01:00')).toEqual(['Mo 00:00 to Mo 02:00']);
  });
});

test.each([
  ['2027-07-02T12:00', ['Sa 11:00 to Sa 16:00']],
  ['2027-01-15T12:00', []],
])('a summer place in the week of %s is open %j', async (from, expected) => {
  expect(await week('Apr-Oct: Sa 11:00-16:00', from)).toEqual(expected);
});

describe('holidays', () => {
  test('a public holiday closes a place', async () => {
    const bastilleWeek = await week('Tu-We 09:00-17:00; PH off', '2027-07-12T12:00');
    expect(bastilleWeek).toEqual(['Tu 09:00 to Tu 17:00']);
  });

  test.each([
    'Mo 09:00-17:00; PH off',
    'PH off; Mo 09:00-17:00',
    'Mo,PH 09:00-17:00',
    'Mo-Tu 09:00-17:00; Tu, PH off',
    'Mo 09:00-17:00, PH 10:00-12:00',
    'Mo 09:00-17:00; SH Mo 10:00-12:00; PH -1 day off',
  ])('in a country that the parser lacks, %s keeps its ordinary days', async (value) => {
    expect(await week(value, FRIDAY, MONTEVIDEO)).toEqual(['Mo 09:00 to Mo 17:00']);
  });

  test('public holidays count where only the school holidays are lacking', async () => {
    const christmasWeek = await week('Th-Fr 09:00-17:00; PH,SH off', '2026-12-21T12:00', NEW_YORK);
    expect(christmasWeek).toEqual(['Th 09:00 to Th 17:00']);
  });
});

test.each(['ask at the bar', '"by appointment"', 'Su off', 'Mo-Fr 10:00-6:00', ''])(
  '%j is unknown, not closed',
  async (value) => {
    expect(await weekHours(value, RENNES, FRIDAY)).toBeNull();
  },
);

test('sunset under the midnight sun is unknown', async () => {
  expect(await weekHours('sunrise-sunset', TROMSO, '2027-06-21T12:00')).toBeNull();
});

// Jest hands its tests a copy of `process.env`, so only another process can change zones.
describe.each(['UTC', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'on a server in %s',
  (TZ) => {
    function weekThere(...args) {
      const script = `require('./functions/src/places/week-hours.ts')
      .weekHours(...${JSON.stringify(args)}).then((hours) => console.log(JSON.stringify(hours)))`;
      const options = { env: { ...process.env, TZ } };
      return inWords(JSON.parse(execFileSync('node', ['-r', 'tsx/cjs', '-e', script], options)));
    }

    test.each(['2027-03-12T19:00', '2027-11-05T19:00'])(
      'a night stays the same when the clocks change in the week of %s',
      (from) => {
        expect(weekThere('Sa 20:00-02:30; Su 02:45-04:00', NEW_YORK, from)).toEqual([
          'Sa 20:00 to Su 02:30',
          'Su 02:45 to Su 04:00',
        ]);
      },
    );

    test("the sun rises and sets by the place's clock, through its change", () => {
      expect(weekThere('Sa-Su sunrise-sunset', RENNES, '2027-03-26T12:00')).toEqual([
        expect.stringMatching(/^Sa 06:5\d to Sa 19:2\d$/),
        expect.stringMatching(/^Su 07:5\d to Su 20:[23]\d$/),
      ]);
    });
  },
);
