import { doc, updateDoc } from 'firebase/firestore';

import { profileSchema, type Profile } from '@domain/profile';

import type { Reader } from './account';
import { writeNow } from './deadline';
import { documentFeed, type Feed } from './feeds';

export type ProfileChange = Partial<
  Pick<Profile, 'displayName' | 'avatarUrl' | 'pushEnabled' | 'notify'>
>;

export function profileFeed({ backend, userId }: Reader): Feed<Profile | null> {
  return documentFeed(backend, `users/${userId}`, profileSchema);
}

export function changeProfile({ backend, userId }: Reader, change: ProfileChange): Promise<void> {
  return writeNow(() => updateDoc(doc(backend.db, 'users', userId), change));
}
