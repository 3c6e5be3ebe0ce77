import { EUROPE, US } from '../../tests/support/formats';
import { hoursSentence, hoursWords } from './hours-words';
import { weekTable } from './week-table';

const [MONDAY, FRIDAY, SATURDAY, SUNDAY] = [0, 4, 5, 6];
const opening = (day, from, to) => ({
  opens: (day * 24 + from) * 60,
  closes: (day * 24 + to) * 60,
});

const withBreak = [opening(FRIDAY, 12, 14.5), opening(FRIDAY, 18, 23), opening(SATURDAY, 9, 15)];
const lateBar = [opening(FRIDAY, 18, 26)];
const always = [opening(MONDAY, 0, 168)];

// 15 January 2027 is a Friday.
describe('hours, judged now', () => {
  test.each([
    { hours: withBreak, at: '2027-01-15T19:00', words: 'Open until 11 PM' },
    { hours: withBreak, at: '2027-01-15T14:00', words: 'Closes soon, at 2:30 PM' },
    { hours: withBreak, at: '2027-01-15T16:00', words: 'Closed, opens 6 PM' },
    { hours: withBreak, at: '2027-01-15T23:00', words: 'Closed, opens Sat 9 AM' },
    { hours: lateBar, at: '2027-01-16T00:30', words: 'Open until 2 AM' },
    { hours: always, at: '2027-01-17T23:59', words: 'Open 24 hours' },
    { hours: [], at: '2027-01-15T12:00', words: 'Closed this week' },
  ])('at $at read "$words"', ({ hours, at, words }) => {
    expect(hoursSentence(hoursWords(hours, { at, planned: false }, US))).toBe(words);
  });

  test('say nothing when unknown', () => {
    expect(hoursWords(null, { at: '2027-01-15T12:00', planned: false }, US)).toBeNull();
  });

  test('follow a 24-hour phone', () => {
    expect(hoursWords(withBreak, { at: '2027-01-15T19:00', planned: false }, EUROPE).headline).toBe(
      'Open until 23:00',
    );
  });
});

describe("hours, judged at a plan's time", () => {
  test.each([
    { hours: withBreak, at: '2027-01-15T19:30', words: 'Open Fri 7:30 PM, until 11 PM' },
    { hours: withBreak, at: '2027-01-15T22:30', words: 'Closes 30 min after you arrive' },
    { hours: withBreak, at: '2027-01-15T16:00', words: 'Closed Fri 4 PM, opens 6 PM' },
    { hours: null, at: '2027-01-15T16:00', words: 'Hours not listed' },
  ])('at $at read "$words"', ({ hours, at, words }) => {
    expect(hoursSentence(hoursWords(hours, { at, planned: true }, US))).toBe(words);
  });

  test('find a bar that opens Friday 6 PM to 2 AM still open at 1 AM on Saturday', () => {
    const words = hoursWords(lateBar, { at: '2027-01-16T01:00', planned: true }, US);

    expect(words.headline).toBe('Closes 60 min after you arrive');
  });
});

describe("the week's table", () => {
  const linesOf = (hours) => weekTable(hours, US).map(({ lines }) => lines.join(' / '));

  test('shows both sides of a midday break', () => {
    expect(linesOf(withBreak)[FRIDAY]).toBe('12 PM – 2:30 PM / 6 PM – 11 PM');
  });

  test('keeps a late night with the day it began on', () => {
    expect(linesOf(lateBar).slice(FRIDAY, SUNDAY)).toEqual(['6 PM – 2 AM', 'Closed']);
  });

  test('shows every day of a place that never closes', () => {
    expect(linesOf(always)).toEqual(Array(7).fill('Open 24 hours'));
  });

  test("carries a long weekend over the week's end", () => {
    const lines = linesOf([opening(SATURDAY, 10, 54)]);

    expect([lines[SATURDAY], lines[SUNDAY], lines[MONDAY]]).toEqual([
      '10 AM – 12 AM',
      'Open 24 hours',
      '12 AM – 6 AM',
    ]);
  });
});
