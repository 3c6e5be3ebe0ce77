import { Appearance, Share } from 'react-native';

import { systemClock } from './clock';
import { watchConnection } from './connection';
import { phoneFormats } from './formats';
import { MomentPicker } from './moment-picker';
import { Pager } from './pager';
import { pushGateway } from './push-gateway';
import type { Services } from './services';
import { TabBar } from './tab-bar';

/** The services that need no settings and work in any build for a phone. */
export const phoneServices = {
  push: pushGateway,
  clock: systemClock,
  formats: phoneFormats,
  watchConnection,
  share: async (message) => {
    await Share.share({ message });
  },
  applyAppearance: (choice) =>
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
  Pager,
  MomentPicker,
  TabBar,
} satisfies Partial<Services>;
