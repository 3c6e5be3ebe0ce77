import { zone2027 } from '../../../tests/support/zones';
import { calendarEvent } from './match-words';

const place = { name: 'Bar Faro', address: null, lat: 1, lng: 2 };

test.each([
  ['America/Montevideo', '2027-01-15T23:30:00-03:00', '2027-01-16T00:00-03:00'],
  ['Asia/Kolkata', '2027-01-15T18:10:42+05:30', '2027-01-15T19:00+05:30'],
  ['America/New_York', '2027-01-15T18:00:00-05:00', '2027-01-15T19:00-05:00'],
  ['America/New_York', '2027-03-14T01:30:00-05:00', '2027-03-14T03:00-04:00'],
])('without a date, an event in %s at %s starts at the next full hour', (zone, now, start) => {
  const plan = { title: 'Drinks', scheduledAt: null, area: { name: 'Town', zone: zone2027(zone) } };

  expect(calendarEvent(plan, place, Date.parse(now)).startDate).toEqual(new Date(start));
});
