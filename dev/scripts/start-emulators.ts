import { writeFileSync } from 'node:fs';
import { z } from 'zod';

import { SECOND } from '@domain/durations';

import devConfig from '../../firebase.dev.json';
import { LOOPBACK } from '../emulators/project';
import { emulatorFlags, isDebugLine } from './emulator-setup';
import { onEachLine } from './output-lines';
import type { Supervisor } from './supervisor';

const LAN_CONFIG = 'firebase.lan.json';

const hubListingSchema = z.object({ firestore: z.object({ pid: z.int().positive() }) });

/** Opens only the three emulators that a phone talks to. */
function writeLanConfig(): string {
  const config = structuredClone(devConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) {
    config.emulators[name].host = '0.0.0.0';
  }
  writeFileSync(LAN_CONFIG, JSON.stringify(config, null, 2));
  return LAN_CONFIG;
}

/** False when the process is gone. Signal 0 only asks. */
function sendSignal(pid: number, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(pid, signal);
  } catch {
    return false;
  }
}

/** Left alone, the CLI and Firestore's Java process each keep running when the other is killed. */
async function superviseFirestore({ signal, stop }: Supervisor): Promise<void> {
  const listing = await fetch(`http://${LOOPBACK}:${devConfig.emulators.hub.port}/emulators`, {
    signal,
  });
  const { pid } = hubListingSchema.parse(await listing.json()).firestore;

  process.on('exit', () => sendSignal(pid, 'SIGTERM'));
  setInterval(() => {
    if (!sendSignal(pid, 0)) stop(new Error('The Firestore emulator stopped.'));
  }, SECOND);
}

/** Resolves when they are ready for calls. */
export async function startEmulators(supervisor: Supervisor, lan: boolean): Promise<void> {
  const flags = lan ? emulatorFlags(writeLanConfig()) : emulatorFlags();
  const cli = supervisor.start('The emulators', 'firebase', ['emulators:start', ...flags], {
    stdio: ['ignore', 'pipe', 'pipe'],
    // Out of Ctrl-C's reach: at a second signal, the CLI quits and leaves Java running.
    detached: true,
  });
  // A killed CLI leaves its function workers behind. The negative id names its process group.
  cli.on('exit', () => {
    if (cli.pid) sendSignal(-cli.pid, 'SIGTERM');
  });
  await new Promise<void>((resolve) => {
    onEachLine(cli, (line) => {
      if (!isDebugLine(line)) console.log(`[emulators] ${line}`);
      if (line.includes('All emulators ready')) resolve();
    });
  });
  await superviseFirestore(supervisor);
}
