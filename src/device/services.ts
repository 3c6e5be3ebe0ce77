import { createContext, use, type ComponentType } from 'react';

import type { AppearanceChoice } from '@/theme/appearance';

import type { CalendarService } from './calendar';
import type { Clock } from './clock';
import type { WatchConnection } from './connection';
import type { Formats } from './formats';
import type { GetGoogleIdToken } from './google-sign-in';
import type { MomentPickerProps } from './moment-picker';
import type { PagerProps } from './pager';
import type { PositionService } from './position';
import type { PushGateway } from './push-gateway';
import type { TabBarProps } from './tab-bar';

/** What an entry point hands to the app: everything that differs from one device to another. */
export type Services = {
  getGoogleIdToken: GetGoogleIdToken;
  position: PositionService;
  calendar: CalendarService;
  push: PushGateway;
  clock: Clock;
  formats: () => Formats;
  watchConnection: WatchConnection;
  share: (message: string) => Promise<void>;
  /** Makes the system's own controls follow the app's light or dark. */
  applyAppearance: (choice: AppearanceChoice) => void;
  contactEmail: string;
  Pager: ComponentType<PagerProps>;
  MomentPicker: ComponentType<MomentPickerProps>;
  TabBar: ComponentType<TabBarProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point must hand services to <Root>.');
  return services;
}
