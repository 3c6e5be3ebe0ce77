import type { Browser, Locator, Page } from 'playwright-core';

import type { TestLogin } from '../test-logins';

export const SCREENSHOTS_FOLDER = 'screenshots';

// The insets are where a status bar and a home bar would be.
const TALL = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL = { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
// Long enough for a spring, a fade or a photo to come to rest.
const SETTLING_TIME = 300;

/** One person's browser tab, dressed as a phone. */
export type Phone = {
  page: Page;
  tap: (name: string | RegExp, role?: 'button' | 'radio' | 'checkbox' | 'tab') => Promise<void>;
  type: (label: string, text: string) => Promise<void>;
  see: (text: string | RegExp) => Promise<void>;
  signIn: (login: TestLogin) => Promise<void>;
  /** Waits for the text, then saves the screen in both schemes and both sizes. */
  shoot: (name: string, onceShowing: string | RegExp) => Promise<void>;
};

let shotCount = 0;

export async function openPhone(
  browser: Browser,
  address: string,
  onError: (message: string) => void,
): Promise<Phone> {
  // New York is three hours ahead of the demo town, so the notes about zones show.
  const context = await browser.newContext({
    viewport: TALL.size,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(60_000);
  page.on('pageerror', (error) => onError(error.message));
  page.on('console', (message) => {
    // The browser itself logs every refused call, and the tour provokes some on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      onError(message.text());
  });
  // The first visit waits for the whole bundle to build.
  await page.goto(address, { timeout: 600_000 });

  const devTools = await context.newCDPSession(page);

  async function settle(): Promise<void> {
    await page.evaluate('new Promise(requestAnimationFrame)');
    await page.waitForTimeout(SETTLING_TIME);
  }

  const inFront = (locator: Locator): Locator => locator.filter({ visible: true }).last();
  const see: Phone['see'] = (text) => inFront(page.getByText(text)).waitFor();
  const tap: Phone['tap'] = (name, role = 'button') =>
    inFront(page.getByRole(role, { name, exact: true })).click();

  return {
    page,
    see,
    tap,
    type: (label, text) => inFront(page.getByRole('textbox', { name: label })).fill(text),
    signIn: async (login) => {
      await tap(/Continue with Google|Retry/);
      await tap(login.name);
    },
    shoot: async (name, onceShowing) => {
      await see(onceShowing);
      shotCount += 1;
      const file = `${String(shotCount).padStart(2, '0')}-${name}.png`;
      for (const { size, insets } of [SMALL, TALL]) {
        await page.setViewportSize(size);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await settle();
        await inFront(page.getByText(onceShowing)).scrollIntoViewIfNeeded();
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await settle();
          await page.screenshot({
            path: `${SCREENSHOTS_FOLDER}/${size.width}x${size.height}-${colorScheme}/${file}`,
          });
        }
      }
      console.log(file);
    },
  };
}
