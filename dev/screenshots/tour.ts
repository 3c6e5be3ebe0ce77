import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

import { withGuests } from '../emulators/guests';
import { testLogins } from '../test-logins';
import { firstRun, joinPlan, makePlan, swipeToMatch } from './first-plan';
import { browseAndSave, finishWithoutMatch, lookAround, makeFriends } from './group-life';
import { openPhone } from './phone';

const STAY_OFF_THE_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

/** Visits every screen of the preview at that address, and gives the errors that it logged. */
export async function tour(address: string): Promise<string[]> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
  const browser = await chromium.launch({ executablePath, args: STAY_OFF_THE_NETWORK });
  const errors = new Set<string>();

  try {
    const maya = await openPhone(browser, address, (message) => errors.add(message));
    const theo = await openPhone(browser, address, (message) => errors.add(message));
    await firstRun(maya);
    await joinPlan(theo, await makePlan(maya));
    await swipeToMatch(maya, theo);

    await withGuests(async (newGuest) => {
      const cast = {
        maya: await newGuest(testLogins.maya),
        jun: await newGuest({ ...testLogins.jun, name: 'Jun' }),
        priya: await newGuest({ ...testLogins.priya, name: 'Priya' }),
      };
      await makeFriends(maya, cast);
      await finishWithoutMatch(maya, cast);
      await browseAndSave(maya, cast);
    });
    await lookAround(maya);
  } finally {
    await browser.close();
  }
  return [...errors];
}
