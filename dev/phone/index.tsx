import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { phoneServices } from '@/device/phone-services';

import { connectToEmulators } from '../emulators/connect';
import { DevApp, standIns } from '../stand-ins/dev-app';

const backend = connectToEmulators({
  appName: 'phone',
  persistence: getReactNativePersistence(AsyncStorage),
  // The emulators run on the computer that serves this bundle.
  host: Constants.expoConfig?.hostUri?.split(':')[0],
});
const services = { ...phoneServices, ...standIns };

registerRootComponent(() => <DevApp backend={backend} services={services} />);
