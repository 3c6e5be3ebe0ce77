import * as Notifications from 'expo-notifications';

import {
  destinationSchema,
  tapListeners,
  type Destination,
  type Message,
  type Reminder,
  type TapListeners,
} from './messages';
import { permissionOf, type Permission } from './permission';

export type PushGateway = TapListeners & {
  permission: () => Promise<Permission>;
  /** Prepares this phone for notifications, asking permission if the system still allows that. */
  register: () => Promise<Permission>;
  show: (message: Message) => Promise<void>;
  /** Replaces every reminder that is scheduled. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
  dismissAll: () => Promise<void>;
};

const CHANNEL_ID = 'plans';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

// Android shows neither the permission prompt nor a heads-up until a channel exists.
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Plans and friends',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule(
  message: Message,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: message.id,
    content: { title: message.title, body: message.body, data: message.opens, sound: true },
    trigger,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    const holds = reminders.some(({ id }) => id === identifier);
    if (!holds) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // One that is due has either shown or, as Android's alarms can, is running late. Both stay as they are.
  for (const reminder of reminders.filter(({ at }) => at > Date.now())) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await schedule(reminder, { type, date: reminder.at, channelId: CHANNEL_ID });
  }
}

/** A handled tap is cleared, so that it is heard once. */
function onTap(handle: (destination: Destination) => boolean): () => void {
  function hear(response: Notifications.NotificationResponse | null): void {
    const { data: destination } = destinationSchema.safeParse(
      response?.notification.request.content.data,
    );
    if (destination && handle(destination)) Notifications.clearLastNotificationResponse();
  }
  hear(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
}

// Replacements take turns, or an earlier one could bring back what a later one cancelled.
let lastReplacement = Promise.resolve();

export const pushGateway: PushGateway = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  register: async () => {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  ...tapListeners(onTap),
  show: (message) => schedule(message, { channelId: CHANNEL_ID }),
  setReminders: (reminders) => {
    const replace = (): Promise<void> => replaceReminders(reminders);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
