import type { BuildOptions } from 'esbuild';

import { PROJECT_ID } from '../emulators/project';
import { dependencies } from '../functions/package.json';

export const devFunctionsBuild: BuildOptions = {
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
};

/** The functions SDK logs one of these at every call, and they bury the lines worth reading. */
export function isDebugLine(line: string): boolean {
  return line.includes('"severity":"DEBUG"');
}

export function emulatorFlags(configFile = 'firebase.dev.json'): string[] {
  return [
    `--config=${configFile}`,
    `--project=${PROJECT_ID}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
  ];
}
