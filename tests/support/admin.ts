// Goes past the rules. Only tests that run in plain Node can import this.
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/emulators/project';

const app = initializeApp({ projectId: PROJECT_ID });

export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);

afterAll(async () => {
  await adminDb.terminate();
  await deleteApp(app);
});
