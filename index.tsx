import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { connectToFirebase } from '@/api/connect';
import { runInBackground } from '@/device/background-check';
import { calendar } from '@/device/calendar';
import { googleSignIn } from '@/device/google-sign-in';
import { phoneServices } from '@/device/phone-services';
import { position } from '@/device/position';
import type { Services } from '@/device/services';
import { catchUp } from '@/notifications/deliver';
import { readProductionSettings } from '@/production-settings';
import { Root } from '@/root';

const settings = readProductionSettings();
const backend = connectToFirebase(settings.firebase);
const services: Services = {
  ...phoneServices,
  getGoogleIdToken: googleSignIn(settings.googleClientId),
  position,
  calendar,
  contactEmail: settings.contactEmail,
};

runInBackground(() => catchUp(backend, services));
registerRootComponent(() => <Root backend={backend} services={services} />);
