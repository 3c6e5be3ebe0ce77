// Goes past the rules. Only tests that run in plain Node can import this.
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { rates } from '@domain/limits';

import { PROJECT_ID } from '../../dev/emulators/project';
import { askEmulator } from './emulator-api';

const app = initializeApp();

export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);

afterAll(async () => {
  await adminDb.terminate();
  await deleteApp(app);
});

/** The paths of all documents, in any collection, that hold the text in their path or fields. */
export async function documentsNaming(text) {
  // The SDK has no way to ask for every collection at once.
  const everything = await askEmulator(PROJECT_ID, ':runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return everything
    .filter(({ document }) => JSON.stringify(document ?? {}).includes(text))
    .map(({ document }) => document.name.split('/documents/')[1]);
}

/** Has a person reach one of `rates`, without the wait. */
export function exhaust(person, rate) {
  const times = Array(rates[rate].count).fill(Date.now());
  return adminDb.doc(`users/${person.userId}/counters/${rate}`).set({ times });
}
