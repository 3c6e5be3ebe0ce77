import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '@/api/backend';
import { FUNCTIONS_REGION } from '@domain/calls';

import { emulators } from '../../firebase.dev.json';
import { LOOPBACK, PROJECT_ID } from './project';

type Options = {
  /** Each name is a separate Firebase app, with its own signed-in user. */
  appName: string;
  persistence: Persistence;
  host?: string;
};

export function connectToEmulators({ appName, persistence, host = LOOPBACK }: Options): Backend {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const db = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, emulators.firestore.port);
  connectFunctionsEmulator(functions, host, emulators.functions.port);

  const photosUrl = `http://${host}:${emulators.functions.port}/${PROJECT_ID}/${FUNCTIONS_REGION}/placePhoto`;
  return { auth, db, functions, photosUrl };
}
