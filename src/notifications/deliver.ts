import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Reader } from '@/api/account';
import { restoredUserId } from '@/api/auth';
import type { Backend } from '@/api/backend';
import { readOnce } from '@/api/deadline';
import { deleteNotice, noticesFeed } from '@/api/notices';
import { listedPlansFeed } from '@/api/plans';
import { profileFeed } from '@/api/profile';
import { openSavedData } from '@/api/saved-data';
import type { Services } from '@/device/services';
import { sendStoredSwipes } from '@/swipes/stored-swipes';
import type { Notice } from '@domain/notices';

import { noticeWords } from './notice-words';
import { remindersFor } from './reminders';

/** If the deletion is lost, the notice is shown again under the same id, replacing itself. */
export async function deliverNotice(
  reader: Reader,
  { push, formats }: Services,
  notice: Notice,
): Promise<void> {
  await push.show({ id: notice.id, ...noticeWords(notice.payload, formats()) });
  await deleteNotice(reader, notice.id);
}

/** What the system's background check does while the app is closed. */
export async function catchUp(backend: Backend, services: Services): Promise<void> {
  const userId = await restoredUserId(backend);
  if (!userId) return;
  await sendStoredSwipes(backend, await openSavedData(AsyncStorage, userId, console.warn));

  const reader = { backend, userId };
  const now = services.clock.now();

  const [profile, plans, notices] = await Promise.all([
    readOnce(profileFeed(reader)),
    readOnce(listedPlansFeed(reader, now)),
    readOnce(noticesFeed(reader)),
  ]);
  await Promise.all(notices.map((notice) => deliverNotice(reader, services, notice)));
  await services.push.setReminders(
    profile ? remindersFor(plans, profile, now, services.formats()) : [],
  );
}
