import { doc, getDocFromServer } from 'firebase/firestore';

import type { CallAnswer } from '@domain/calls';
import { profileSchema } from '@domain/profile';

import type { Client } from '../emulators/client';

export async function askToBeFriends(
  asker: Client,
  asked: Client,
): Promise<CallAnswer<'addFriend'>> {
  const profile = await getDocFromServer(doc(asked.backend.db, 'users', asked.userId));
  return asker.call('addFriend', { code: profileSchema.parse(profile.data()).inviteCode });
}

export async function befriend(asker: Client, asked: Client): Promise<void> {
  await askToBeFriends(asker, asked);
  await asked.call('answerFriendRequest', { userId: asker.userId, accept: true });
}
