import { spawnSync } from 'node:child_process';

import { restaurant, scratch, scratchFile } from '../tests/support/areas';
import { at, encodeExtract } from '../tests/support/osm-extract';

const extract = encodeExtract([restaurant('Chez Ana'), restaurant('Le Quai', at(1))]);

function runCommand(content, out = scratch('areas')) {
  const flags = [scratchFile('town.osm.pbf', content), '--name', 'Town', '--out', out];
  return spawnSync('npm', ['run', '-s', 'places:import', '--', ...flags], { encoding: 'utf8' });
}

test('the command ends with the number of places', () => {
  expect(runCommand(extract)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/\n2 places\n$/),
  });
});

test('a truncated file gets one line and a failing exit', () => {
  expect(runCommand(extract.subarray(0, -5))).toMatchObject({
    status: 1,
    stderr: `${scratch('town.osm.pbf')} is cut short or damaged. Download it again.\n`,
  });
});

test('a folder that cannot be written gets one line and a failing exit', () => {
  expect(runCommand(extract, scratchFile('taken', ''))).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^.*taken.*\n$/),
  });
});
