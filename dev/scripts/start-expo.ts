import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@domain/durations';

import { LOOPBACK } from '../emulators/project';
import { onEachLine } from './output-lines';
import type { Supervisor } from './supervisor';

export const expoPorts = { phone: 8081, preview: 8082 };

function expoArguments(project: keyof typeof expoPorts, ...flags: string[]): string[] {
  const port = String(expoPorts[project]);
  return [require.resolve('expo/bin/cli'), 'start', `dev/${project}`, '--port', port, ...flags];
}

async function untilServing(port: number, signal: AbortSignal): Promise<void> {
  const ask = (): Promise<Response | null> =>
    fetch(`http://${LOOPBACK}:${port}/status`).catch(() => null);
  while (!(await ask())?.ok) await sleep(SECOND, undefined, { signal });
}

export async function startPreview(
  { start, signal }: Supervisor,
  flags: string[] = [],
): Promise<void> {
  const preview = start(
    'The browser preview',
    process.execPath,
    expoArguments('preview', '--localhost', ...flags),
    { stdio: ['ignore', 'pipe', 'pipe'] },
  );
  onEachLine(preview, (line) => console.log(`[preview] ${line}`));
  await untilServing(expoPorts.preview, signal);
}

/** This one gets the terminal, for its QR code and its keys. */
export async function startPhone(
  { start, signal }: Supervisor,
  { lan, devClient }: { lan: boolean; devClient: boolean },
): Promise<void> {
  const flags = [lan ? '--lan' : '--localhost', devClient ? '--dev-client' : '--go'];
  start('Expo', process.execPath, expoArguments('phone', ...flags), { stdio: 'inherit' });
  await untilServing(expoPorts.phone, signal);
}
