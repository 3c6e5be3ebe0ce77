import type { Transaction } from 'firebase-admin/firestore';

import { personOf, type Person } from '@domain/profile';

import { docs, read } from '../database';
import { refusal } from '../refusal';

/** A deleted account's token works until it expires, so being signed in is not enough. */
export async function requireProfile(tx: Transaction, userId: string): Promise<Person> {
  const [profile] = await read(tx, docs.profile(userId));
  if (!profile) throw refusal('no-profile');
  return personOf(profile);
}
