import '@expo/metro-runtime';
import './phone-width.css';

import { registerRootComponent } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { browserSessionPersistence } from 'firebase/auth';

import { showToast } from '@/components/toast';
import { systemClock } from '@/device/clock';
import { phoneFormats } from '@/device/formats';
import type { Services } from '@/device/services';

import { connectToEmulators } from '../emulators/connect';
import { DevApp, standIns } from '../stand-ins/dev-app';
import { recordingGateway } from '../stand-ins/push-gateway';
import { BrowserMomentPicker } from './moment-picker';
import { BrowserTabBar } from './tab-bar';

// A session for each tab, so that two tabs can be two people.
const backend = connectToEmulators({ appName: 'preview', persistence: browserSessionPersistence });

const services: Services = {
  ...standIns,
  push: recordingGateway(),
  clock: systemClock,
  formats: phoneFormats,
  // It starts online whatever the browser says, since the emulators need no network.
  watchConnection: (onChange) => {
    const watching = new AbortController();
    window.addEventListener('online', () => onChange(true), watching);
    window.addEventListener('offline', () => onChange(false), watching);
    return () => watching.abort();
  },
  share: async (message) => {
    await setStringAsync(message);
    showToast('Copied. On a phone, this opens the share sheet.');
  },
  applyAppearance: (choice) => {
    document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  },
  Pager: ({ page, children }) => children[page],
  MomentPicker: BrowserMomentPicker,
  TabBar: BrowserTabBar,
};

// Otherwise the browser drags a card's photo instead of the card.
document.addEventListener('dragstart', (event) => event.preventDefault());

registerRootComponent(() => <DevApp backend={backend} services={services} />);
