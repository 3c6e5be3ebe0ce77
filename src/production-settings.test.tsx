import { Platform } from 'react-native';

import { readProductionSettings } from './production-settings';

test('every missing setting is named', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-settings',
    EXPO_PUBLIC_FIREBASE_APP_ID: ' ',
    EXPO_PUBLIC_CONTACT_EMAIL: 'hello@example.test',
  });

  expect(readProductionSettings).toThrow(
    `Missing settings: EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID.`,
  );
});
