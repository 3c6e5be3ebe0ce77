import * as Notifications from 'expo-notifications';

import { pushGateway } from './push-gateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const match = { screen: 'match', planId: 'dinner' };
const FUTURE = Date.now() + 3_600_000;
const reminder = (id, at = FUTURE) => ({ id, at, title: 'Soon', body: '', opens: match });

let scheduled;

beforeEach(() => {
  jest.resetAllMocks();
  scheduled = [];
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.push(request),
  );
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => scheduled);
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => {
    scheduled = scheduled.filter(({ identifier }) => identifier !== id);
  });
});

function launchByTapping(data) {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

test('the channel exists by the time permission is asked', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await pushGateway.register()).toBe('granted');
});

test('nothing is shown without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await pushGateway.show(reminder('news'));

  expect(scheduled).toEqual([]);
});

test('of two overlapping changes to the reminders, the later stands', async () => {
  await Promise.all([
    pushGateway.setReminders([reminder('old')]),
    pushGateway.setReminders([reminder('new')]),
  ]);

  expect(scheduled).toMatchObject([{ identifier: 'new', trigger: { type: 'date', date: FUTURE } }]);
});

test('a reminder whose alarm is running late is left to ring', async () => {
  scheduled.push({ identifier: 'late' });

  await pushGateway.setReminders([reminder('late', Date.now() - 60_000)]);

  expect(scheduled).toEqual([{ identifier: 'late' }]);
});

test('the tap that launched the app is heard once, by the listener for its kind', () => {
  launchByTapping(match);
  const [onOtherTap, onMatch] = [jest.fn(), jest.fn()];

  pushGateway.onOtherTap(onOtherTap);
  pushGateway.onMatch(onMatch);
  pushGateway.onMatch(onMatch);

  expect([onOtherTap.mock.calls, onMatch.mock.calls]).toEqual([[], [['dinner']]]);
});
