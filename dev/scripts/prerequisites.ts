import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK } from '../emulators/project';

const tools = [
  {
    command: 'firebase',
    flag: '--version',
    remedy: 'Run `npm install --global firebase-tools@14`.',
  },
  { command: 'java', flag: '-version', remedy: 'The Firestore emulator needs Java 17 or newer.' },
];

/** A line for each tool that does not run. */
export function missingTools(env: NodeJS.ProcessEnv): string[] {
  return tools
    .filter(({ command, flag }) => spawnSync(command, [flag], { env }).status !== 0)
    .map(({ command, remedy }) => `Could not run \`${command}\`. ${remedy}`);
}

async function isFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** A line for each port that is taken. The keys say what needs each port. */
export async function busyPorts(ports: Record<string, number>): Promise<string[]> {
  const lines: string[] = [];
  for (const [user, port] of Object.entries(ports)) {
    if (await isFree(port)) continue;
    lines.push(`Port ${port} is in use, and ${user} needs it. Stop what is listening there.`);
  }
  return lines;
}
