import {
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';

export type CalendarEvent = {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
};

export type CalendarOutcome = 'added' | 'denied' | 'no-calendar';

export type CalendarService = { add: (event: CalendarEvent) => Promise<CalendarOutcome> };

const WRITE_ONLY = true;

async function calendarToWrite(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  // Android has no default calendar.
  const writable = (await getCalendars()).filter((candidate) => candidate.allowsModifications);
  return writable.find((candidate) => candidate.isPrimary) ?? writable[0];
}

export const calendar: CalendarService = {
  add: async (event) => {
    const { granted } = await requestCalendarPermissions(WRITE_ONLY);
    if (!granted) return 'denied';
    const target = await calendarToWrite();
    if (!target) return 'no-calendar';
    await target.createEvent(event);
    return 'added';
  },
};
