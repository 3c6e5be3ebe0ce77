// Runs the installed expo-calendar itself. Only the native module beneath it is stood in for.
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('../../node_modules/expo-calendar/src/ExpoCalendar', () => {
  class ExpoCalendar {
    async createEvent(details) {
      this.events.push(details);
      return {};
    }
  }
  const unused = class {};
  return {
    requestCalendarPermissions: jest.fn(),
    ExpoCalendar,
    ExpoCalendarEvent: unused,
    ExpoCalendarAttendee: unused,
    ExpoCalendarReminder: unused,
  };
});

const native = jest.requireMock('../../node_modules/expo-calendar/src/ExpoCalendar');

const event = {
  title: 'Osteria Marea',
  location: '18 Netmakers Lane',
  notes: '',
  startDate: new Date('2027-01-16T03:30:00Z'),
  endDate: new Date('2027-01-16T05:30:00Z'),
  timeZone: 'America/Los_Angeles',
};

/** The last calendar is the default one on iOS. */
function phoneWith(kinds, granted = true) {
  const calendars = kinds.map((kind) => ({ ...kind, events: [] }));
  native.requestCalendarPermissions.mockResolvedValue({ granted });
  native.getCalendars = async () => calendars;
  native.getDefaultCalendarSync = () => calendars.at(-1);
  return calendars;
}

const HOLIDAYS = { allowsModifications: false, isPrimary: true };
const SHARED = { allowsModifications: true, isPrimary: false };
const OWN = { allowsModifications: true, isPrimary: true };

test("the event goes into the person's main calendar", async () => {
  const calendars = phoneWith([HOLIDAYS, SHARED, OWN]);

  await calendar.add(event);

  expect(calendars.map(({ events }) => events)).toMatchObject([
    [],
    [],
    [
      {
        title: 'Osteria Marea',
        startDate: '2027-01-16T03:30:00.000Z',
        timeZone: 'America/Los_Angeles',
      },
    ],
  ]);
});

test('it asks for write-only access', async () => {
  phoneWith([OWN]);

  await calendar.add(event);

  expect(native.requestCalendarPermissions).toHaveBeenLastCalledWith(true);
});

test('a refusal is reported as denied', async () => {
  phoneWith([OWN], false);

  expect(await calendar.add(event)).toBe('denied');
});

if (Platform.OS === 'android') {
  test('a phone with only read-only calendars has none to add to', async () => {
    phoneWith([HOLIDAYS]);

    expect(await calendar.add(event)).toBe('no-calendar');
  });
}
