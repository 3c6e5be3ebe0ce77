import { Platform } from 'react-native';

import type { FirebaseSettings } from './api/connect';

type ProductionSettings = {
  firebase: FirebaseSettings;
  googleClientId: string;
  contactEmail: string;
};

/** Reads the values that `.env.example` describes, and names every one that is missing. */
export function readProductionSettings(): ProductionSettings {
  const missing: string[] = [];
  function required(name: string, value: unknown): string {
    const text = typeof value === 'string' ? value.trim() : '';
    if (!text) missing.push(`EXPO_PUBLIC_${name}`);
    return text;
  }

  // The bundler fills in only those variables that are spelled out in full.
  const settings = {
    firebase: {
      apiKey: required('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: required('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
      appId: required('FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    googleClientId:
      Platform.OS === 'ios'
        ? required('GOOGLE_IOS_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID)
        : required('GOOGLE_ANDROID_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID),
    contactEmail: required('CONTACT_EMAIL', process.env.EXPO_PUBLIC_CONTACT_EMAIL),
  };

  if (missing.length > 0)
    throw new Error(`Missing settings: ${missing.join(', ')}. See .env.example.`);
  return settings;
}
