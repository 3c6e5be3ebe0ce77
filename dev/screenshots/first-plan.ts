// Maya and Theo go from their first launch to a match, each through the screens alone.
import { testLogins } from '../test-logins';
import type { Phone } from '../browser/phone';

export async function firstRun(maya: Phone): Promise<void> {
  await maya.shoot('sign-in', 'Continue with Google');
  await maya.tap('Continue with Google');
  await maya.tap('Dismiss');
  await maya.shoot('sign-in-failed', 'Retry');
  await maya.signIn(testLogins.maya);
  await maya.shoot('profile-setup', 'Display name');
  await maya.tap('Continue');
  await maya.shoot('plans-empty', 'No plans yet');
  await maya.tap(/Friends/, 'tab');
  await maya.shoot('friends-empty', 'No friends yet');
  await maya.tap(/Wishlist/, 'tab');
  await maya.shoot('wishlist-empty', 'Tap the heart');
  await maya.tap(/Past/, 'tab');
  await maya.shoot('past-empty', 'No past plans yet');
  await maya.tap(/Plans/, 'tab');
}

/** Gives the new plan's code. */
export async function makePlan(maya: Phone): Promise<string> {
  await maya.tap('New plan');
  await maya.shoot('create-where', 'Montevideo');
  await maya.type('Search', 'Atlantis Boulevard');
  await maya.shoot('create-nothing-found', 'Nothing found');
  await maya.type('Search', 'pocitos');
  await maya.shoot('create-search', 'OpenStreetMap');
  await maya.type('Search', '');
  await maya.tap('Use my current location');
  await maya.shoot('create-where-chosen', 'Around Old Harbour');
  await maya.tap('Next');
  await maya.tap('Restaurants', 'checkbox');
  await maya.tap('Bars', 'checkbox');
  await maya.shoot('create-types', 'places to swipe');
  await maya.tap('Next');
  await maya.shoot('create-radius', 'How far');
  await maya.tap('Next');
  await maya.shoot('create-any-time', 'Pick a date and time');
  await maya.tap('Tomorrow', 'radio');
  await maya.shoot('create-when', 'open then');
  await maya.tap('Next');
  await maya.shoot('create-title', 'open then');
  await maya.type('Title', 'Harbour dinner');
  await maya.tap('Create plan');
  await maya.shoot('lobby-alone', 'Maya (you)');
  const code = await maya.page.getByText(/^[A-Z2-9]{6}$/).innerText();
  await maya.tap('QR code');
  await maya.shoot('lobby-qr', 'Scan to join');
  await maya.tap('Done');
  return code;
}

export async function joinPlan(theo: Phone, code: string): Promise<void> {
  await theo.signIn(testLogins.theo);
  await theo.tap('Continue');
  await theo.tap('Join with code');
  await theo.type('Plan code', 'ZZZZZZ');
  await theo.tap('Find plan');
  await theo.shoot('join-wrong-code', 'Code not found.');
  await theo.type('Plan code', code.toLowerCase());
  await theo.tap('Find plan');
  await theo.shoot('join-preview', 'Organized by Maya');
  await theo.tap('Join');
  await theo.see('Theo (you)');
}

/** Passes until the named place is on top. */
export async function passUntil(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('button', { name: 'Like' }).waitFor();
  while ((await phone.page.getByRole('button', { name }).count()) === 0) await phone.tap('Pass');
}

export async function swipeToMatch(maya: Phone, theo: Phone): Promise<void> {
  await maya.tap('Start swiping');
  await passUntil(maya, 'Osteria Marea');
  await maya.shoot('deck-full-card', 'Osteria Marea');
  await maya.tap(/^Osteria Marea/);
  await maya.shoot('place-details', 'Details');
  await maya.shoot('place-hours', 'Sunday');
  await maya.tap('Back');

  await maya.page.mouse.move(90, 200);
  await maya.page.mouse.down();
  await maya.page.mouse.move(210, 200, { steps: 8 });
  await maya.shoot('deck-dragging', 'Harbour dinner');
  await maya.page.mouse.move(300, 200, { steps: 4 });
  await maya.page.mouse.up();

  await passUntil(maya, 'Bar Faro');
  await maya.shoot('deck-little-data', 'Bar Faro');
  await maya.page.evaluate("dispatchEvent(new Event('offline'))");
  await maya.tap('Pass');
  await maya.shoot('deck-offline', '1 swipe waiting to send');
  await maya.page.evaluate("dispatchEvent(new Event('online'))");

  await theo.tap('Start swiping');
  await passUntil(theo, 'Osteria Marea');
  await theo.tap('Like');
  await theo.see("It's a match");
  await maya.shoot('match', "It's a match");
  await maya.tap('Change time');
  await maya.page.locator('input[type=time]').fill('09:00');
  await maya.shoot('match-new-time', 'would be closed then');
  await maya.tap('Back');
  await maya.shoot('discard', 'Leave without saving?');
  await maya.tap('Discard');
  await maya.tap('View plan');
  await maya.shoot('plan-matched', 'New round');
  await maya.tap('Back');
}
