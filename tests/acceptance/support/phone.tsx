import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { getReactNativePersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';

import { signInWithGoogle } from '@/api/auth';
import { MomentPicker } from '@/device/moment-picker';
import { Pager } from '@/device/pager';
import { TabBar } from '@/device/tab-bar';
import { Providers } from '@/providers';

import { TOWN_CENTER } from '../../../dev/demo-town/port-alder';
import { disconnect } from '../../../dev/emulators/client';
import { connectToEmulators } from '../../../dev/emulators/connect';
import { fixedPosition } from '../../../dev/stand-ins/position';
import { recordingGateway } from '../../../dev/stand-ins/push-gateway';
import { idTokenFor } from '../../../dev/test-logins';
import { see } from './hands';
import { finishStoppingListeners, startHeartbeat } from './emulator-habits';
import { networkOf } from './network';
import { currentPath, followLink, Routes, setLaunchLink } from './routes';
import { clockIn, TOWN_ZONE } from './town';

let running = null;

async function quit() {
  if (!running) return;
  const { app, backend, stopHeartbeat } = running;
  running = null;
  stopHeartbeat();
  app.unmount();
  await finishStoppingListeners(backend);
  await disconnect(backend);
}

export const wipeStorage = () => AsyncStorage.clear();

afterEach(async () => {
  await quit();
  await wipeStorage();
  jest.clearAllMocks();
});

function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

/** A phone with the app installed. It keeps its storage and notifications from launch to launch. */
export function newPhone(login, ownServices = {}) {
  const appName = randomUUID();
  const network = networkOf(login);
  let reportConnection;

  const services = {
    getGoogleIdToken: async () => idTokenFor(login),
    position: fixedPosition(TOWN_CENTER),
    calendar: { add: jest.fn(async () => 'added') },
    push: recordingGateway(),
    clock: clockIn(TOWN_ZONE),
    formats: () => ({ uses24Hours: false, monthFirst: true, usesMiles: false }),
    watchConnection: (onChange) => {
      reportConnection = onChange;
      onChange(network.mode !== 'down');
      return () => undefined;
    },
    share: jest.fn(async () => undefined),
    applyAppearance: jest.fn(),
    contactEmail: 'hello@example.test',
    Pager,
    MomentPicker,
    TabBar,
    ...ownServices,
  };

  async function launch({ link = '/', signedIn = false } = {}) {
    await quit();
    const backend = connectToEmulators({
      appName,
      persistence: getReactNativePersistence(AsyncStorage),
    });
    if (signedIn) await signInWithGoogle(backend, idTokenFor(login));
    if (network.mode === 'down') await disableNetwork(backend.db);
    setLaunchLink(link);
    const app = render(
      <Providers backend={backend} services={services}>
        <Routes />
      </Providers>,
    );
    running = { backend, app, stopHeartbeat: startHeartbeat(backend) };
  }

  return {
    ...services,
    network,
    launch,
    quit,
    path: currentPath,
    followLink,
    goToBackground: () => setAppState('background'),
    comeToFront: () => setAppState('active'),
    goOffline: async () => {
      network.mode = 'down';
      await disableNetwork(running.backend.db);
      act(() => reportConnection(false));
    },
    goOnline: () => {
      network.mode = 'up';
      act(() => reportConnection(true));
    },
  };
}

/** The app, open on the phone of someone who has signed in before. */
export async function openApp(person, { link, ...services } = {}) {
  const phone = newPhone(person.login, services);
  await phone.launch({ signedIn: true });
  if (link) {
    await see('Join with code');
    await followLink(link);
  }
  return phone;
}

export const openLobby = (person, plan, services) =>
  openApp(person, { link: `/plans/${plan.id}`, ...services });
export const openDeck = (person, plan, services) =>
  openApp(person, { link: `/plans/${plan.id}/deck`, ...services });
