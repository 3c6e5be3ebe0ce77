import { US } from '../../../tests/support/formats';
import { zone2027 } from '../../../tests/support/zones';
import { clockChangeNote, otherZoneNote, timeProblem } from './time-notes';

const zone = zone2027('America/Los_Angeles');
const area = { name: 'Port Alder', zone };
const FRIDAY_EVENING = Date.parse('2027-01-15T19:30-08:00');

test('a skipped time says what it becomes', () => {
  expect(clockChangeNote(zone, '2027-03-14T02:30', US)).toBe(
    'The clocks skip 2:30 AM that night, so the plan is at 3:30 AM.',
  );
});

test('a repeated time says which is meant', () => {
  expect(clockChangeNote(zone, '2027-11-07T01:30', US)).toBe(
    '1:30 AM comes twice that night. The plan is at the first, before the clocks go back.',
  );
});

test('a phone on the same clock gets no note', () => {
  expect(otherZoneNote(area, FRIDAY_EVENING, -480, US)).toBeNull();
});

test('a phone in a half-hour zone, a day ahead, is told its own day and time', () => {
  expect(otherZoneNote(area, FRIDAY_EVENING, 330, US)).toBe(
    "Port Alder time. That's Sat 9:00 AM for you.",
  );
});

test('a date more than a year away is refused', () => {
  expect(timeProblem(zone, '2028-01-16T19:30', FRIDAY_EVENING)).toBe(
    'Choose a date within a year from now.',
  );
});
