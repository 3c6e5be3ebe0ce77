import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

import { LOOPBACK } from '../emulators/project';
import { expoPorts, startPreview } from '../scripts/start-expo';
import { createSupervisor } from '../scripts/supervisor';
import { openPhone, type Phone } from './phone';

const STAY_OFF_THE_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

function chromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

/** Serves the preview and lets `work` open it in Chromium. It fails if the app logs an error. */
export async function withPreview(
  build: 'development' | 'production',
  work: (newPhone: () => Promise<Phone>) => Promise<void>,
): Promise<void> {
  // This stops Expo watching files, or every saved screenshot would refresh the app.
  process.env.CI = '1';
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: STAY_OFF_THE_NETWORK,
  });
  const supervisor = createSupervisor();
  const errors = new Set<string>();

  try {
    await startPreview(supervisor, build === 'production' ? ['--no-dev'] : []);
    await work(() =>
      openPhone(browser, `http://${LOOPBACK}:${expoPorts.preview}`, (message) =>
        errors.add(message),
      ),
    );
  } finally {
    await browser.close();
    supervisor.stop();
    await supervisor.finished;
  }
  if (errors.size > 0) throw new Error(`The app logged errors:\n${[...errors].join('\n')}`);
}
