import { doc, setDoc } from 'firebase/firestore';

import { askToBeFriends, befriend } from '../../dev/seed/befriend';
import { newPerson } from './people';
import { planWith } from './plans';

export { askToBeFriends, befriend };

export function block(owner, { userId, login }) {
  const ref = doc(owner.backend.db, `users/${owner.userId}/blocked/${userId}`);
  return setDoc(ref, { userId, displayName: login.name, blockedAt: Date.now() });
}

export function invite(member, plan, ...friends) {
  return member.call('inviteFriends', {
    planId: plan.id,
    userIds: friends.map(({ userId }) => userId),
  });
}

/** A plan of `size` members, to which Maya has invited her friend Noor. */
export async function invitedFriend(size = 1) {
  const group = await planWith(size);
  const noor = await newPerson('Noor');
  await befriend(group.maya, noor);
  await invite(group.maya, group.plan, noor);
  return { ...group, noor };
}
