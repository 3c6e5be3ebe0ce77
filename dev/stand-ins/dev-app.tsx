import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/device/services';
import type { Handed } from '@/providers';
import { Root } from '@/root';

import { TOWN_CENTER } from '../demo-town/port-alder';
import { chooseTestLogin, LoginSheet } from './login-sheet';
import { fixedPosition } from './position';

/** What neither Expo Go nor a browser can do for real. */
export const standIns = {
  getGoogleIdToken: chooseTestLogin,
  position: fixedPosition(TOWN_CENTER),
  calendar: {
    add: (event) => {
      console.info('Calendar event:', event);
      return Promise.resolve('added');
    },
  },
  contactEmail: 'hello@example.test',
} satisfies Partial<Services>;

export function DevApp(handed: Handed): ReactNode {
  return (
    <SafeAreaProvider>
      <Root {...handed} />
      <LoginSheet />
    </SafeAreaProvider>
  );
}
