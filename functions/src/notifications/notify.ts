import { payloadTopics, type Payload } from '@domain/notices';
import { wantsToHear } from '@domain/profile';

import { docs } from '../database';
import type { PushSender } from '../dependencies';

/** Sends to each of the people whose settings allow this kind of notification. */
export async function notify(push: PushSender, userIds: string[], payload: Payload): Promise<void> {
  const topic = payloadTopics[payload.kind];
  await Promise.all(
    userIds.map(async (userId) => {
      const profile = (await docs.profile(userId).get()).data();
      if (profile && wantsToHear(profile, topic)) await push.send(userId, payload);
    }),
  );
}
