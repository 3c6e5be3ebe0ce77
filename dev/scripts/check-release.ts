// `npm run check:release`: holds the built app and functions to what a release must be.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { emulators } from '../../firebase.dev.json';
import { dependencies } from '../../functions/package.json';
import { LOOPBACK, PROJECT_ID } from '../emulators/project';
import { testLogins } from '../test-logins';
import { localEnvironment } from './local-environment';

const devTraces = [
  PROJECT_ID,
  `${LOOPBACK}:${emulators.auth.port}`,
  `${LOOPBACK}:${emulators.functions.port}`,
  'Port Alder',
  'Osteria Marea',
  'test login',
  'example.test',
  ...Object.values(testLogins).map(({ name }) => name),
];

function exported(extension: string): string[] {
  const files = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith(extension),
  );
  assert.equal(
    files.length,
    2,
    `Expected a ${extension} file for each platform. Run \`npm run export\` first.`,
  );
  return files.map((file) => join('dist', file));
}

function checkForDevCode(): void {
  for (const file of [...exported('.hbc'), 'functions/lib/index.js']) {
    const bytes = readFileSync(file);
    assert.deepEqual(
      devTraces.filter((trace) => bytes.includes(trace)),
      [],
      `${file} holds dev material.`,
    );
  }
  for (const file of exported('.map')) {
    const { sources } = JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] };
    assert(sources.includes('/src/root.tsx'), `${file} does not list the app's sources.`);
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/dev/')),
      [],
    );
  }
  console.log('The app and the functions hold nothing from dev/.');
}

const LIST_AREAS = `require('./').listAreas.run({ auth: { uid: 'check', token: {} }, data: {} })
  .then((areas) => console.log(areas.map((area) => area.label).join(', ')))`;

/** Only this folder is uploaded, so it must work away from the rest with just its own packages. */
function checkFunctionsAlone(): void {
  const folder = mkdtempSync(join(tmpdir(), 'yeswhere-functions-'));
  try {
    for (const part of ['package.json', 'lib', 'data'])
      cpSync(join('functions', part), join(folder, part), { recursive: true });
    mkdirSync(join(folder, 'node_modules'));
    for (const name of Object.keys(dependencies))
      symlinkSync(resolve('node_modules', name), join(folder, 'node_modules', name));

    const env = { ...process.env, ...localEnvironment, GCLOUD_PROJECT: PROJECT_ID };
    const areas = execFileSync(process.execPath, ['-e', LIST_AREAS], {
      cwd: folder,
      env,
      encoding: 'utf8',
    }).trim();
    assert(areas, 'The built functions found no area.');
    console.log(`The functions load alone, and serve ${areas}.`);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

checkForDevCode();
checkFunctionsAlone();
