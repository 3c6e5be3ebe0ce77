// `npm run dev [-- --lan --dev-client]`: the emulators with their seed, Expo and the preview.
import { context, type BuildContext } from 'esbuild';
import { parseArgs } from 'node:util';

import { emulators } from '../../firebase.dev.json';
import { buildDemoTown } from '../demo-town/build-town';
import { seed } from '../seed/seed';
import { testLogins } from '../test-logins';
import { devFunctionsBuild } from './emulator-setup';
import { localEnvironment } from './local-environment';
import { busyPorts, missingTools } from './prerequisites';
import { startEmulators } from './start-emulators';
import { expoPorts, startPhone, startPreview } from './start-expo';
import { createSupervisor, type Supervisor } from './supervisor';
import { welcome } from './welcome';

const options = {
  lan: { type: 'boolean', default: false },
  'dev-client': { type: 'boolean', default: false },
} as const;

const ports = {
  'the Auth emulator': emulators.auth.port,
  'the Firestore emulator': emulators.firestore.port,
  'the Functions emulator': emulators.functions.port,
  'the emulator hub': emulators.hub.port,
  'the emulator log': emulators.logging.port,
  Expo: expoPorts.phone,
  'the browser preview': expoPorts.preview,
};

async function startEverything(supervisor: Supervisor, functions: BuildContext): Promise<void> {
  const { lan, 'dev-client': devClient } = parseArgs({ options }).values;
  const problems = [...missingTools(process.env), ...(await busyPorts(ports))];
  if (problems.length > 0) throw new Error(problems.join('\n'));

  buildDemoTown();
  await functions.rebuild();
  await functions.watch();
  console.log('Starting the emulators...');
  await startEmulators(supervisor, lan);
  console.log('Seeding friends and plans...');
  const [openPlan] = await Promise.all([seed(testLogins), startPreview(supervisor)]);
  await startPhone(supervisor, { lan, devClient });
  console.log(welcome(openPlan, lan));
}

async function main(): Promise<void> {
  Object.assign(process.env, localEnvironment);
  const functions = await context(devFunctionsBuild);
  const supervisor = createSupervisor();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => supervisor.stop());
  startEverything(supervisor, functions).catch(supervisor.stop);

  const failure = await supervisor.finished;
  await functions.dispose();
  if (failure) console.error(failure.message);
  process.exit(failure ? 1 : 0);
}

void main();
