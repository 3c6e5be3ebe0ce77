// Runs the command in its arguments against fresh emulators, and exits as that command does.
import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { quote } from 'shell-quote';

import { buildDemoTown } from '../demo-town/build-town';
import { devFunctionsBuild, emulatorFlags, isDebugLine } from './emulator-setup';
import { localEnvironment } from './local-environment';
import { onEachLine } from './output-lines';

buildDemoTown();
buildSync(devFunctionsBuild);

const cli = spawn(
  'firebase',
  ['emulators:exec', ...emulatorFlags(), quote(process.argv.slice(2))],
  {
    stdio: ['inherit', 'pipe', 'inherit'],
    env: { ...process.env, ...localEnvironment },
  },
);
onEachLine(cli, (line) => {
  if (!isDebugLine(line)) console.log(line);
});
cli.on('error', () =>
  console.error('Could not run `firebase`. The README lists what to install first.'),
);
cli.on('close', (code) => {
  process.exitCode = code ?? 1;
});
// Ctrl-C reaches the CLI too, and it needs its output read until it has shut down.
process.on('SIGINT', () => undefined);
