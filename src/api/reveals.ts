import { collection, doc, query, setDoc, where } from 'firebase/firestore';

import { revealSchema, type Reveal } from '@domain/plan';

import type { Reader } from './account';
import { listFeed, type Feed } from './feeds';

export function unseenRevealsFeed({ backend, userId }: Reader): Feed<Reveal[]> {
  const reveals = collection(backend.db, 'users', userId, 'reveals');
  return listFeed('unseen-reveals', query(reveals, where('seen', '==', false)), revealSchema);
}

export function markRevealSeen({ backend, userId }: Reader, planId: string): Promise<void> {
  const reveal: Reveal = { planId, seen: true };
  return setDoc(doc(backend.db, 'users', userId, 'reveals', planId), reveal);
}
