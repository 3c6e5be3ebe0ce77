import type { Plan } from '@domain/plan';

import { LOOPBACK } from '../emulators/project';
import { testLogins } from '../test-logins';
import { expoPorts } from './start-expo';

export function welcome(openPlan: Plan, lan: boolean): string {
  const phone = lan
    ? 'scan the QR code. Anyone on this network can reach the emulators.'
    : 'press i or a for a simulator. For a real phone: npm run dev -- --lan';
  return `
Yeswhere is running. Ctrl-C stops all of it.

  Browser preview  http://${LOOPBACK}:${expoPorts.preview}
  Phone            ${phone}

  Sign in as ${testLogins.maya.name} and swipe in "Friday dinner": a match is a few cards away.
  For a first run, sign in as ${testLogins.noor.name} and join "${openPlan.title}" with ${openPlan.code}.
`;
}
