// Runs the command in its arguments against fresh emulators, and exits as that command does.
import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { quote } from 'shell-quote';

import { buildDemoTown } from '../demo-town/build-town';
import { devFunctionsBuild, emulatorFlags } from './emulator-setup';
import { localEnvironment } from './local-environment';

buildDemoTown();
buildSync(devFunctionsBuild);

const { status, error } = spawnSync(
  'firebase',
  ['emulators:exec', ...emulatorFlags(), quote(process.argv.slice(2))],
  { stdio: 'inherit', env: { ...process.env, ...localEnvironment } },
);
if (error) console.error('Could not run `firebase`. The README lists what to install first.');
process.exitCode = status ?? 1;
