import { doc, setDoc } from 'firebase/firestore';

import { profileOf } from './reading';

export async function askToBeFriends(requester, addressee) {
  return requester.call('addFriend', { code: (await profileOf(addressee)).inviteCode });
}

export async function befriend(requester, addressee) {
  await askToBeFriends(requester, addressee);
  await addressee.call('answerFriendRequest', { userId: requester.userId, accept: true });
}

export function block(owner, { userId, login }) {
  const ref = doc(owner.backend.db, `users/${owner.userId}/blocked/${userId}`);
  return setDoc(ref, { userId, displayName: login.name, blockedAt: Date.now() });
}
