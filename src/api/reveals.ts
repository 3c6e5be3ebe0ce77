import { collection, doc, query, setDoc, where } from 'firebase/firestore';

import { revealSchema, type Reveal } from '@domain/plan';

import type { Reader } from './account';
import { listFeed, type Feed } from './feeds';

export function unseenRevealsFeed({ backend, userId }: Reader): Feed<Reveal[]> {
  const reveals = collection(backend.db, 'users', userId, 'reveals');
  return listFeed('unseen-reveals', query(reveals, where('seen', '==', false)), revealSchema);
}

/** A write that fails leaves the reveal in the feed above, whose listener then writes it again. */
export function markRevealSeen({ backend, userId }: Reader, planId: string): void {
  const reveal: Reveal = { planId, seen: true };
  setDoc(doc(backend.db, 'users', userId, 'reveals', planId), reveal).catch(() => undefined);
}
