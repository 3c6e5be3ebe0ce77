import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@domain/calls';

import type { Backend } from './backend';

export type FirebaseSettings = { apiKey: string; projectId: string; appId: string };

export function connectToFirebase(settings: FirebaseSettings): Backend {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    photosUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net/placePhoto`,
  };
}
