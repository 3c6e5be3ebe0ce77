import { hoursStatusAt, MINUTES_IN_WEEK } from './hours';

const [MONDAY, FRIDAY, SUNDAY] = [0, 4, 6];

function on(day, fromHour, toHour) {
  return { opens: (day * 24 + fromHour) * 60, closes: (day * 24 + toHour) * 60 };
}

const open = (minutesToClose) => ({ state: 'open', minutesToClose });
const closed = (minutesToOpen) => ({ state: 'closed', minutesToOpen });
const withBreak = [on(MONDAY, 9, 12), on(MONDAY, 14, 18)];
const maybe = { ...on(MONDAY, 9, 12), unsure: true };

// 11 January 2027 is a Monday.
test.each([
  ['open at the minute it opens', withBreak, '2027-01-11T09:00', open(180)],
  ['closed at the minute it closes', withBreak, '2027-01-11T12:00', closed(120)],
  ['closed until next week after its last opening', withBreak, '2027-01-17T09:00', closed(1440)],
  [
    'open at 1 AM on Saturday from Friday night',
    [on(FRIDAY, 18, 26)],
    '2027-01-16T01:00',
    open(60),
  ],
  ['open at 1 AM on Monday from Sunday night', [on(SUNDAY, 18, 26)], '2027-01-11T01:00', open(60)],
  ['closed with no opening ahead in an empty week', [], '2027-01-11T09:00', closed(null)],
  [
    'always open with a week-long opening',
    [{ opens: 0, closes: MINUTES_IN_WEEK }],
    '2027-01-11T09:00',
    { state: 'always-open' },
  ],
  ['unknown without hours', null, '2027-01-11T09:00', { state: 'unknown' }],
  ['unknown during an unsure opening', [maybe], '2027-01-11T10:00', { state: 'unknown' }],
  [
    'not promised to open at an unsure opening',
    [maybe, on(MONDAY, 14, 18)],
    '2027-01-11T08:00',
    closed(360),
  ],
])('a place is %s', (_, hours, wallTime, status) => {
  expect(hoursStatusAt(hours, wallTime)).toEqual(status);
});
