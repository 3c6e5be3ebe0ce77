import { zone2027 } from '../tests/support/zones';
import { resolveWallTime, wallTimeAt } from './zone';

const newYork = zone2027('America/New_York');

test.each([
  ['America/New_York', '2027-01-15T19:30', '2027-01-16T00:30Z'],
  ['America/New_York', '2027-07-15T19:30', '2027-07-15T23:30Z'],
  ['Asia/Kolkata', '2027-01-15T19:30', '2027-01-15T14:00Z'],
  ['Australia/Adelaide', '2027-01-15T19:30', '2027-01-15T09:00Z'],
  ['Pacific/Kiritimati', '2027-01-15T00:10', '2027-01-14T10:10Z'],
])('in %s, %s is %s', (name, wallTime, utc) => {
  expect(resolveWallTime(zone2027(name), wallTime)).toEqual({
    instant: Date.parse(utc),
    clockChange: null,
  });
});

test('a time that the clocks skip moves forward with them', () => {
  expect(resolveWallTime(newYork, '2027-03-14T02:30')).toEqual({
    instant: Date.parse('2027-03-14T03:30-04:00'),
    clockChange: 'skipped',
  });
});

test('a time that the clocks repeat means the first', () => {
  expect(resolveWallTime(newYork, '2027-11-07T01:30')).toEqual({
    instant: Date.parse('2027-11-07T01:30-04:00'),
    clockChange: 'repeated',
  });
});

test('a half-hour zone changes its clocks on the exact minute', () => {
  const stJohns = zone2027('America/St_Johns');
  const shown = ['2027-03-14T05:29Z', '2027-03-14T05:30Z'].map((utc) =>
    wallTimeAt(stJohns, Date.parse(utc)),
  );

  expect(shown).toEqual(['2027-03-14T01:59', '2027-03-14T03:00']);
});
