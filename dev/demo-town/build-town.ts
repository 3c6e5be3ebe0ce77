import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { townFiles } from './town-files';

const WRITER = 'node_modules/.cache/demo-town/write-town.js';
const LAST_DIGEST = 'node_modules/.cache/demo-town/digest';

/** Node cannot load React Native, so the scenes are drawn by react-native-svg's build for the web. */
function bundleWriter(): void {
  buildSync({
    entryPoints: ['dev/demo-town/write-town.ts'],
    outfile: WRITER,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['module', 'main'],
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    external: ['sharp', 'opening_hours'],
  });
}

function isBuiltFrom(digest: string): boolean {
  return (
    existsSync(townFiles.area) &&
    existsSync(LAST_DIGEST) &&
    readFileSync(LAST_DIGEST, 'utf8') === digest
  );
}

/** Does nothing when neither the table nor any code that the town passes through has changed. */
export function buildDemoTown(): void {
  bundleWriter();
  const digest = createHash('sha256')
    .update(readFileSync(WRITER))
    .update(readFileSync(townFiles.table))
    .digest('hex');
  if (isBuiltFrom(digest)) return;

  console.log('Building Port Alder, the demo town...');
  execFileSync(process.execPath, [WRITER], { stdio: 'inherit' });
  writeFileSync(LAST_DIGEST, digest);
}
