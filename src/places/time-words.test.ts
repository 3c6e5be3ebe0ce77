import { EUROPE, US } from '../../tests/support/formats';
import { briefMomentWords, momentWords } from './time-words';

const MONDAY_MORNING = '2027-01-11T09:00';

test.each([
  ['2027-01-11T12:30', 'Today, 12:30 PM'],
  ['2027-01-11T21:00', 'Tonight, 9:00 PM'],
  ['2027-01-12T00:15', 'Tomorrow, 12:15 AM'],
  ['2027-01-15T19:30', 'Fri, Jan 15 · 7:30 PM'],
])('%s reads "%s"', (wallTime, words) => {
  expect(momentWords(wallTime, MONDAY_MORNING, US)).toBe(words);
});

test('a phone with the day first and 24 hours gets both', () => {
  expect(momentWords('2027-01-15T19:30', MONDAY_MORNING, EUROPE)).toBe('Fri 15 Jan · 19:30');
});

test.each([
  ['2027-01-15T19:30', 'Fri 7:30 PM'],
  ['2027-01-18T19:30', 'Mon, Jan 18 · 7:30 PM'],
])('in a list, %s reads "%s"', (wallTime, words) => {
  expect(briefMomentWords(wallTime, MONDAY_MORNING, US)).toBe(words);
});
